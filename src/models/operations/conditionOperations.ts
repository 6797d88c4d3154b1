import type { CollectionChanges, Collections } from '../collections';
import { conditionSchema, type Condition } from '../condition';
import { getSetupFields } from '../queries/bikeQueries';
import { getConditionSessions } from '../queries/sessionQueries';
import { collectIds, findRecord, removeRecord, upsertRecord } from '../records';
import { EMPTY_SETUP_VALUES, type SetupValues } from '../setup';
import { areSetupsEqual, formatValueChange, getTokenChanges } from '../setupChanges';
import { removeSessions, removeSetups } from './cascades';
import type { OperationContext } from './operation';
import { createChangeEvent, createSetup } from './recordFactories';

export interface ConditionInput extends Pick<Condition, 'bikeId' | 'name' | 'notes'> {
    conditionId: string;
    /** The baseline. If every value is unset, the condition has none. */
    values: SetupValues;
    shouldAddToTimeline: boolean;
}

export function saveCondition(
    collections: Collections,
    input: ConditionInput,
    context: OperationContext,
): CollectionChanges {
    const { conditionId, bikeId, name, notes, values } = input;
    const { conditions, setups, serviceEvents } = collections;
    const baselineSetupId = findRecord(conditions, conditionId)?.baselineSetupId ?? null;
    const condition = conditionSchema.parse({
        id: conditionId,
        bikeId,
        name,
        notes,
        baselineSetupId,
    } satisfies Condition);

    const fields = getSetupFields(collections, bikeId).filter(({ isActive }) => isActive);
    const previousValues = findRecord(setups, baselineSetupId) ?? EMPTY_SETUP_VALUES;
    if (areSetupsEqual(fields, previousValues, values)) {
        return { conditions: upsertRecord(conditions, condition) };
    }
    if (areSetupsEqual(fields, EMPTY_SETUP_VALUES, values)) {
        return { conditions: upsertRecord(conditions, { ...condition, baselineSetupId: null }) };
    }

    const baseline = createSetup(
        collections,
        { bikeId, values, baselineConditionId: conditionId },
        context,
    );
    const tokenChanges = input.shouldAddToTimeline
        ? getTokenChanges(fields, previousValues, values)
        : [];
    const events = tokenChanges.map((change) => {
        const description = `Tokens ${formatValueChange(change)} in the ${condition.name} baseline.`;
        return createChangeEvent(
            { bikeId, type: 'tokenChange', component: change.field.end, description },
            context,
        );
    });
    return {
        conditions: upsertRecord(conditions, { ...condition, baselineSetupId: baseline.id }),
        setups: [...setups, baseline],
        serviceEvents: [...serviceEvents, ...events],
    };
}

/** Deletes the condition with its sessions, their runs, and its current and former baselines. */
export function deleteCondition(collections: Collections, conditionId: string): CollectionChanges {
    const sessions = getConditionSessions(collections, conditionId);
    const baselines = collections.setups.filter(
        (setup) => setup.baselineConditionId === conditionId,
    );
    const sessionChanges = removeSessions(collections, sessions);
    return {
        ...sessionChanges,
        ...removeSetups({ ...collections, ...sessionChanges }, collectIds(baselines)),
        conditions: removeRecord(collections.conditions, conditionId),
    };
}
