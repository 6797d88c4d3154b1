import { addDays } from 'date-fns/addDays';
import { createSetupValues, NotebookBuilder } from '../../dev/sample/notebookBuilder';
import { createSampleCollections } from '../../dev/sample/sampleCollections';
import { DRY_ROCKY_BASELINE } from '../../dev/sample/trailBike';
import { getOpenSessions } from '../../src/models/queries/sessionQueries';

export const TRAIL_BIKE = /^Trail 29 Last run/;
export const HARDTAIL = /^Winter hardtail/;
export const COIL_BIKE = /^Park bike/;
export const LONG_BIKE = /^Long-travel/;
export const BARE_BIKE = /^New build/;

export function createEmptyCollections(now: Date) {
    return new NotebookBuilder(now).collections;
}

/** One bike with a name and nothing else. */
export function createBareBikeCollections(now: Date) {
    const builder = new NotebookBuilder(now);
    builder.addBike({ name: 'New build' });
    return builder.collections;
}

export function createDraftCollections(now: Date) {
    const collections = createSampleCollections(now);
    const values = createSetupValues({ ...DRY_ROCKY_BASELINE, 'fork.LSC': 9 });
    return { ...collections, runDraft: { sessionId: getOpenSessions(collections)[0].id, values } };
}

export function createTimedOutDraftCollections(now: Date) {
    return createDraftCollections(addDays(now, -2));
}
