import type { CollectionChanges, Collections } from '../collections';
import type { Condition } from '../condition';
import { findConditionUsingSetup } from '../queries/setupQueries';
import { getRecord, upsertRecord } from '../records';
import { RuleViolationError } from '../ruleViolationError';
import { removeSetups } from './cascades';
import type { OperationContext } from './operation';
import { copySetup } from './recordFactories';

export interface BaselineInput {
    conditionId: string;
    setupId: string;
}

function linkBaseline(
    { conditions }: Collections,
    conditionId: string,
    baselineSetupId: string | null,
): CollectionChanges {
    return {
        conditions: upsertRecord(conditions, {
            ...getRecord(conditions, conditionId),
            baselineSetupId,
        }),
    };
}

/** Copies the setup unless it is a former baseline of the condition, so that none is shared. */
export function setBaseline(
    collections: Collections,
    { conditionId, setupId }: BaselineInput,
    context: OperationContext,
): CollectionChanges {
    const source = getRecord(collections.setups, setupId);
    if (source.bikeId !== getRecord(collections.conditions, conditionId).bikeId) {
        throw new Error(
            `Setup belongs to another bike: setupId=${setupId}, conditionId=${conditionId}`,
        );
    }
    if (source.baselineConditionId === conditionId) {
        return linkBaseline(collections, conditionId, setupId);
    }
    const baseline = copySetup(source, conditionId, context);
    return {
        ...linkBaseline(collections, conditionId, baseline.id),
        setups: [...collections.setups, baseline],
    };
}

export function clearBaseline(collections: Collections, conditionId: string): CollectionChanges {
    return linkBaseline(collections, conditionId, null);
}

export function promoteRun(
    collections: Collections,
    runId: string,
    context: OperationContext,
): CollectionChanges {
    const { sessionId, setupId } = getRecord(collections.runs, runId);
    const { conditionId } = getRecord(collections.sessions, sessionId);
    return setBaseline(collections, { conditionId, setupId }, context);
}

export function describeBlockedDelete(condition: Condition): string {
    return `This setup is the baseline for ${condition.name}. Pick another baseline or clear it before you delete the setup.`;
}

export function deleteSavedSetup(collections: Collections, setupId: string): CollectionChanges {
    if (getRecord(collections.setups, setupId).baselineConditionId === null) {
        throw new Error(`Setup is not a current or former baseline: setupId=${setupId}`);
    }
    const condition = findConditionUsingSetup(collections, setupId);
    if (condition) {
        throw new RuleViolationError(
            `Setup is a current baseline: setupId=${setupId}, conditionId=${condition.id}`,
            describeBlockedDelete(condition),
        );
    }
    return removeSetups(collections, new Set([setupId]));
}
