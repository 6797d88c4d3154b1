import * as fc from 'fast-check';
import type { ComponentSpec } from '../../src/models/component';
import { canRemoveShock } from '../../src/models/operations/bikeOperations';
import { getSetupFields, getSuspension } from '../../src/models/queries/bikeQueries';
import {
    findBaseline,
    getCurrentSetups,
    getSavedSetups,
} from '../../src/models/queries/setupQueries';
import { EMPTY_SETUP_VALUES } from '../../src/models/setup';
import { defineAction, defineRecordAction } from './actionDefinition';
import {
    applyFieldEdits,
    bikeSpecArbitrary,
    fieldEditsArbitrary,
    nameArbitrary,
    notesArbitrary,
    sagMeasurementArbitrary,
} from './recordArbitraries';

/** Adds the saved adjusters that `spec` lacks, because removing one that has values is refused. */
function keepSavedAdjusters(spec: ComponentSpec, saved: ComponentSpec | null): ComponentSpec {
    const missingAdjusters = saved?.adjusters.slice(spec.adjusters.length) ?? [];
    return { ...spec, adjusters: [...spec.adjusters, ...missingAdjusters] };
}

function limitMaxClicks(spec: ComponentSpec, limit: number): ComponentSpec {
    const adjusters = spec.adjusters.map((adjuster) => ({
        ...adjuster,
        maxClicks: Math.min(adjuster.maxClicks, limit),
    }));
    return { ...spec, adjusters };
}

export const addBikeAction = defineAction(
    'addBike',
    bikeSpecArbitrary,
    ({ actions, services }, spec) =>
        actions.saveBike({ ...spec, bikeId: services.generateId(), shouldAddToTimeline: true }),
);

export const editBikeAction = defineRecordAction(
    'editBike',
    ({ bikes }) => bikes,
    fc.tuple(bikeSpecArbitrary, fc.boolean()),
    ({ actions, getCollections }, { id: bikeId }, [spec, shouldAddToTimeline]) => {
        const saved = getSuspension(getCollections(), bikeId);
        const shock = spec.shock ?? (canRemoveShock(getCollections(), bikeId) ? null : saved.shock);
        return actions.saveBike({
            ...spec,
            bikeId,
            fork: keepSavedAdjusters(spec.fork, saved.fork),
            shock: shock && keepSavedAdjusters(shock, saved.shock),
            shouldAddToTimeline,
        });
    },
);

export const lowerMaxClicksAction = defineRecordAction(
    'lowerMaxClicks',
    ({ bikes }) => bikes,
    fc.integer({ min: 1, max: 10 }),
    ({ actions, getCollections }, bike, limit) => {
        const { fork, shock } = getSuspension(getCollections(), bike.id);
        return actions.saveBike({
            ...bike,
            bikeId: bike.id,
            fork: limitMaxClicks(fork, limit),
            shock: shock && limitMaxClicks(shock, limit),
            shouldAddToTimeline: true,
        });
    },
);

export const addConditionAction = defineRecordAction(
    'addCondition',
    ({ bikes }) => bikes,
    fc.tuple(nameArbitrary, notesArbitrary, fieldEditsArbitrary),
    ({ actions, services, getCollections }, { id: bikeId }, [name, notes, edits]) => {
        const fields = getSetupFields(getCollections(), bikeId);
        const values = applyFieldEdits(fields, EMPTY_SETUP_VALUES, [
            { fieldIndex: 0, rangePct: 20 },
            ...edits,
        ]);
        const conditionId = services.generateId();
        return actions.saveCondition({
            conditionId,
            bikeId,
            name,
            notes,
            values,
            shouldAddToTimeline: true,
        });
    },
);

export const editBaselineAction = defineRecordAction(
    'editBaseline',
    ({ conditions }) => conditions,
    fc.tuple(fieldEditsArbitrary, fc.boolean()),
    ({ actions, getCollections }, condition, [edits, shouldAddToTimeline]) => {
        const fields = getSetupFields(getCollections(), condition.bikeId);
        const baseline = findBaseline(getCollections(), condition) ?? EMPTY_SETUP_VALUES;
        const values = applyFieldEdits(fields, baseline, edits);
        return actions.saveCondition({
            ...condition,
            conditionId: condition.id,
            values,
            shouldAddToTimeline,
        });
    },
);

export const setBaselineAction = defineRecordAction(
    'setBaseline',
    ({ conditions }) => conditions,
    fc.nat(50),
    ({ actions, getCollections }, { id: conditionId, bikeId }, setupIndex) => {
        const setups = getSavedSetups(getCollections(), bikeId);
        const setup = setups[setupIndex % setups.length];
        return setup && actions.setBaseline({ conditionId, setupId: setup.id });
    },
);

export const addSagReadingAction = defineRecordAction(
    'addSagReading',
    ({ bikes }) => bikes,
    fc.tuple(sagMeasurementArbitrary, sagMeasurementArbitrary, fc.nat(4)),
    ({ actions, getCollections }, { id: bikeId }, [front, rear, setupIndex]) =>
        actions.addSagReading({
            bikeId,
            setupId: getCurrentSetups(getCollections(), bikeId)[setupIndex]?.id ?? null,
            front,
            rear: getSuspension(getCollections(), bikeId).shock && rear,
        }),
);
