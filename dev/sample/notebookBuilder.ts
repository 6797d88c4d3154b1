import { addMinutes } from 'date-fns/addMinutes';
import { createStandardAdjusters } from '../../src/models/adjuster';
import type { BikeSpec } from '../../src/models/bike';
import { NEW_BIKE_SPEC } from '../../src/models/bikeForm';
import { EMPTY_COLLECTIONS, type Collections } from '../../src/models/collections';
import type { ComponentSpec } from '../../src/models/component';
import { saveBike } from '../../src/models/operations/bikeOperations';
import { saveCondition } from '../../src/models/operations/conditionOperations';
import type { Operation, OperationContext } from '../../src/models/operations/operation';
import { updatePrefs } from '../../src/models/operations/prefsOperations';
import { createChangeEvent } from '../../src/models/operations/recordFactories';
import { rateRun, setRunImpression } from '../../src/models/operations/runFeedbackOperations';
import { addRun } from '../../src/models/operations/runOperations';
import { addSagReading } from '../../src/models/operations/sagOperations';
import { startSession } from '../../src/models/operations/sessionOperations';
import { getSuspension } from '../../src/models/queries/bikeQueries';
import { getPreviousSetup } from '../../src/models/queries/runQueries';
import { RATING_KEYS, type Ratings } from '../../src/models/ratings';
import { getRecord } from '../../src/models/records';
import type { ServiceEvent } from '../../src/models/serviceEvent';
import { EMPTY_SETUP_VALUES, setFieldValue, type SetupValues } from '../../src/models/setup';

const MINUTES_BETWEEN_RUNS = 24;

/** Setup values by field key, for example `{ pressureFront: 87, 'fork.LSC': 8 }`. */
export type FieldValues = Record<string, number | null>;

interface RunFeedback extends Ratings {
    impression?: string;
}

export function createSetupValues(
    fieldValues: FieldValues,
    base = EMPTY_SETUP_VALUES,
): SetupValues {
    return Object.entries(fieldValues).reduce(
        (values, [key, value]) => setFieldValue(values, key, value),
        base,
    );
}

/** Enables the adjusters in `maxClicksByKey`. A key that is not standard becomes a custom label. */
export function createComponentSpec(
    spec: Partial<ComponentSpec>,
    maxClicksByKey: Record<string, number>,
): ComponentSpec {
    const adjusterByKey = new Map(
        createStandardAdjusters().map((adjuster) => [
            adjuster.key,
            { ...adjuster, isEnabled: false },
        ]),
    );
    for (const [key, maxClicks] of Object.entries(maxClicksByKey)) {
        adjusterByKey.set(key, {
            key,
            label: adjusterByKey.get(key)?.label ?? key,
            maxClicks,
            isEnabled: true,
        });
    }
    return { ...NEW_BIKE_SPEC.fork, adjusters: [...adjusterByKey.values()], ...spec };
}

function createSampleIdGenerator(): () => string {
    let idCount = 0;
    return () => {
        idCount += 1;
        return `sample-${idCount}`;
    };
}

/** Builds data for the preview and the tests through the app's own operations. */
export class NotebookBuilder {
    collections: Collections = EMPTY_COLLECTIONS;
    /** The time of the next operation. */
    now: Date;
    private readonly generateId: () => string;

    constructor(now: Date, generateId = createSampleIdGenerator()) {
        this.now = now;
        this.generateId = generateId;
        this.applyOperation(updatePrefs, { isDisclaimerAccepted: true });
    }

    applyOperation<Input>(operation: Operation<Input>, input: NoInfer<Input>): void {
        this.collections = {
            ...this.collections,
            ...operation(this.collections, input, this.createContext()),
        };
    }

    addBike(spec: Partial<BikeSpec> & { name: string }): string {
        const bikeId = this.generateId();
        this.applyOperation(saveBike, {
            ...NEW_BIKE_SPEC,
            ...spec,
            bikeId,
            shouldAddToTimeline: false,
        });
        return bikeId;
    }

    addCondition(bikeId: string, name: string, baseline: FieldValues, notes = ''): string {
        const conditionId = this.generateId();
        const values = createSetupValues(baseline);
        this.applyOperation(saveCondition, {
            conditionId,
            bikeId,
            name,
            notes,
            values,
            shouldAddToTimeline: false,
        });
        return conditionId;
    }

    startSession(conditionId: string): string {
        const sessionId = this.generateId();
        this.applyOperation(startSession, { sessionId, conditionId });
        return sessionId;
    }

    /** Adds a run that differs from the previous one by `changes`, then advances `now`. */
    addRun(
        sessionId: string,
        changes: FieldValues = {},
        { impression, ...ratings }: RunFeedback = {},
    ): string {
        const session = getRecord(this.collections.sessions, sessionId);
        const values = createSetupValues(
            changes,
            getPreviousSetup(this.collections, session, Infinity),
        );
        this.applyOperation(addRun, { sessionId, values });
        const runId = this.collections.runs.at(-1)?.id ?? '';
        for (const key of RATING_KEYS.filter((ratingKey) => ratingKey in ratings)) {
            this.applyOperation(rateRun, { runId, key, value: ratings[key] ?? null });
        }
        if (impression) {
            this.applyOperation(setRunImpression, { runId, impression });
        }
        this.now = addMinutes(this.now, MINUTES_BETWEEN_RUNS);
        return runId;
    }

    /** Uses the bike's travel and stroke, which must be set. */
    addSagReading(
        bikeId: string,
        frontMeasuredMm: number,
        rearMeasuredMm: number | null,
        setupId: string | null = null,
    ): void {
        const { fork, shock } = getSuspension(this.collections, bikeId);
        const front = { measuredMm: frontMeasuredMm, travelMm: fork.travelMm ?? NaN };
        const rear =
            rearMeasuredMm === null
                ? null
                : { measuredMm: rearMeasuredMm, travelMm: shock?.strokeMm ?? NaN };
        this.applyOperation(addSagReading, { bikeId, setupId, front, rear });
    }

    addEvent(event: Pick<ServiceEvent, 'bikeId' | 'type' | 'component' | 'description'>): void {
        const serviceEvents = [
            ...this.collections.serviceEvents,
            createChangeEvent(event, this.createContext()),
        ];
        this.collections = { ...this.collections, serviceEvents };
    }

    private createContext(): OperationContext {
        return { now: this.now, generateId: this.generateId };
    }
}
