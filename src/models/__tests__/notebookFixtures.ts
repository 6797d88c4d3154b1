import {
    createComponentSpec,
    createSetupValues,
    NotebookBuilder,
    type FieldValues,
} from '../../../dev/sample/notebookBuilder';
import type { PressureUnit } from '../../utils/pressure';
import type { Adjuster } from '../adjuster';
import type { BikeSpec } from '../bike';
import type { ComponentSpec } from '../component';
import { saveBike, type BikeInput } from '../operations/bikeOperations';
import { saveCondition, type ConditionInput } from '../operations/conditionOperations';
import { getSetupFields, getSuspension } from '../queries/bikeQueries';
import {
    getRunDetails,
    getSessionRunDetails,
    summarizeRunChanges,
    type RunDetails,
} from '../queries/runQueries';
import { getRecord } from '../records';
import type { Setup, SetupValues } from '../setup';
import { createSetupFields, type SetupField } from '../setupFields';

export const FORK_SPEC = createComponentSpec(
    { model: 'Fox 36', travelMm: 150 },
    { HSC: 8, LSC: 12, HSR: 8, LSR: 16 },
);
export const SHOCK_SPEC = createComponentSpec(
    { model: 'Fox Float X', travelMm: 140, strokeMm: 60 },
    { LSC: 12, HSR: 8, HBO: 5 },
);
export const BIKE_SPEC: BikeSpec = {
    name: 'Trail 29',
    wheelSize: '29',
    notes: '',
    fork: FORK_SPEC,
    shock: SHOCK_SPEC,
};

const BASELINE_VALUES = {
    pressureFront: 87,
    'fork.LSC': 8,
    'fork.LSR': 6,
    pressureRear: 185,
    'shock.HSR': 4,
    tokensRear: 1,
};

/** Returns the values of the initial baseline with `changes` applied. */
export function createValues(changes: FieldValues = {}): SetupValues {
    return createSetupValues({ ...BASELINE_VALUES, ...changes });
}

export function updateAdjuster(
    spec: ComponentSpec,
    key: string,
    updates: Partial<Adjuster>,
): ComponentSpec {
    const adjusters = spec.adjusters.map((adjuster) =>
        adjuster.key === key ? { ...adjuster, ...updates } : adjuster,
    );
    return { ...spec, adjusters };
}

/** One bike with the condition "Dry rocky", its baseline, and an open session without runs. */
export class NotebookFixture extends NotebookBuilder {
    readonly bikeId: string;
    readonly conditionId: string;
    readonly sessionId: string;

    constructor(now = new Date('2027-01-09T09:41:00')) {
        super(now);
        this.bikeId = this.addBike(BIKE_SPEC);
        this.conditionId = this.addCondition(this.bikeId, 'Dry rocky', BASELINE_VALUES);
        this.sessionId = this.startSession(this.conditionId);
    }

    editBike(updates: Partial<BikeInput>): void {
        this.applyOperation(saveBike, {
            ...BIKE_SPEC,
            bikeId: this.bikeId,
            shouldAddToTimeline: true,
            ...updates,
        });
    }

    editCondition(updates: Partial<ConditionInput>): void {
        this.applyOperation(saveCondition, {
            ...getRecord(this.collections.conditions, this.conditionId),
            conditionId: this.conditionId,
            values: createValues(),
            shouldAddToTimeline: true,
            ...updates,
        });
    }

    /** Returns the new bike's id and the id of its open session. */
    addHardtail(): { bikeId: string; sessionId: string } {
        const bikeId = this.addBike({ name: 'Hardtail', fork: FORK_SPEC, shock: null });
        const conditionId = this.addCondition(bikeId, 'Pump track', { pressureFront: 95 });
        return { bikeId, sessionId: this.startSession(conditionId) };
    }

    getBaseline(conditionId = this.conditionId): Setup {
        const { conditions, setups } = this.collections;
        return getRecord(setups, getRecord(conditions, conditionId).baselineSetupId!);
    }

    getFields(): SetupField[] {
        return getSetupFields(this.collections, this.bikeId);
    }

    getRunDetails(runId: string): RunDetails {
        return getRunDetails(this.collections, getRecord(this.collections.runs, runId));
    }

    getRunLabels(sessionId = this.sessionId): string[] {
        return getSessionRunDetails(this.collections, sessionId).map(summarizeRunChanges);
    }
}

export function createField(fieldKey: string, pressureUnit: PressureUnit = 'psi'): SetupField {
    const { collections, bikeId } = new NotebookFixture();
    const fields = createSetupFields(getSuspension(collections, bikeId), pressureUnit);
    return fields.find(({ key }) => key === fieldKey)!;
}

/** For `toThrow`: matches a RuleViolationError by its `userMessage`. */
export function matchRuleViolation(userMessagePattern: RegExp): Error {
    return expect.objectContaining({
        name: 'RuleViolationError',
        userMessage: expect.stringMatching(userMessagePattern),
    });
}
