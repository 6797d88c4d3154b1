import type { Bike } from './bike';
import type { Component } from './component';
import type { Condition } from './condition';
import { DEFAULT_PREFS, type Prefs } from './prefs';
import type { Run } from './run';
import type { RunDraft } from './runDraft';
import type { SagReading } from './sag';
import type { ServiceEvent } from './serviceEvent';
import type { Session } from './session';
import type { Setup } from './setup';

export interface RecordCollections {
    bikes: Bike[];
    components: Component[];
    conditions: Condition[];
    setups: Setup[];
    sagReadings: SagReading[];
    sessions: Session[];
    runs: Run[];
    serviceEvents: ServiceEvent[];
}

/** All stored data. It is never mutated: lookups are cached by array identity. */
export interface Collections extends RecordCollections {
    prefs: Prefs;
    runDraft: RunDraft | null;
}

/** The new content of each changed collection. */
export type CollectionChanges = Partial<Collections>;

export const EMPTY_COLLECTIONS: Collections = {
    bikes: [],
    components: [],
    conditions: [],
    setups: [],
    sagReadings: [],
    sessions: [],
    runs: [],
    serviceEvents: [],
    prefs: DEFAULT_PREFS,
    runDraft: null,
};
