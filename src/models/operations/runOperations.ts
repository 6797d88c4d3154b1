import type { CollectionChanges, Collections } from '../collections';
import { getSetupFields } from '../queries/bikeQueries';
import { getPreviousSetup } from '../queries/runQueries';
import { getNextRunIndex, getSessionRuns } from '../queries/sessionQueries';
import { getRestartSetup } from '../queries/setupQueries';
import { getRecord, removeRecord, upsertRecord } from '../records';
import type { Run } from '../run';
import { runDraftSchema, type RunDraft } from '../runDraft';
import { setupValuesSchema, type Setup, type SetupValues } from '../setup';
import { areSetupsEqual, getChangedFields } from '../setupChanges';
import { removeSetups } from './cascades';
import type { OperationContext } from './operation';
import { copySetup, createSetup } from './recordFactories';
import { openSession, requireOpenSession } from './sessionOperations';

interface NewRunInput {
    sessionId: string;
    values: SetupValues;
}

export function saveRunDraft(
    { sessions }: Collections,
    { sessionId, values }: RunDraft,
): CollectionChanges {
    return {
        runDraft: runDraftSchema.parse({ sessionId: getRecord(sessions, sessionId).id, values }),
    };
}

/** Removes the run draft if it belongs to the session. */
export function discardRunDraft({ runDraft }: Collections, sessionId: string): CollectionChanges {
    return runDraft?.sessionId === sessionId ? { runDraft: null } : {};
}

export function addRun(
    collections: Collections,
    { sessionId, values }: NewRunInput,
    context: OperationContext,
): CollectionChanges {
    const session = requireOpenSession(collections, sessionId);
    const { bikeId } = session;
    const index = getNextRunIndex(collections, sessionId);
    const setup = createSetup(collections, { bikeId, values, baselineConditionId: null }, context);
    const previousSetup = getPreviousSetup(collections, session, index);
    const run: Run = {
        id: context.generateId(),
        sessionId,
        index,
        setupId: setup.id,
        changedFields: getChangedFields(getSetupFields(collections, bikeId), previousSetup, setup),
        ratings: null,
        impression: '',
        photoUri: null,
        ridden: false,
        createdAt: context.now.toISOString(),
    };
    return {
        ...discardRunDraft(collections, sessionId),
        setups: collections.setups.concat(setup),
        runs: collections.runs.concat(run),
    };
}

/** Saves `values` as run 1 of a new session on the condition of `closedSessionId`. */
export function addRunToNewSession(
    collections: Collections,
    { closedSessionId, sessionId, values }: NewRunInput & { closedSessionId: string },
    context: OperationContext,
): CollectionChanges {
    const closedSession = getRecord(collections.sessions, closedSessionId);
    const { conditionId } = closedSession;
    const sourceSetup = getRestartSetup(collections, closedSession);
    const sessionChanges = openSession(
        collections,
        { sessionId, conditionId, sourceSetup },
        context,
    );
    return {
        ...sessionChanges,
        ...addRun({ ...collections, ...sessionChanges }, { sessionId, values }, context),
        ...discardRunDraft(collections, closedSessionId),
    };
}

/** Returns all runs, with the one after `run` compared against `previousSetup`. */
function recomputeFollowingRun(collections: Collections, run: Run, previousSetup: Setup): Run[] {
    const followingRun = getSessionRuns(collections, run.sessionId).find(
        ({ index }) => index > run.index,
    );
    if (!followingRun) {
        return collections.runs;
    }
    const changedFields = getChangedFields(
        getSetupFields(collections, previousSetup.bikeId),
        previousSetup,
        getRecord(collections.setups, followingRun.setupId),
    );
    return upsertRecord(collections.runs, { ...followingRun, changedFields });
}

export function editRun(
    collections: Collections,
    { runId, values }: { runId: string; values: SetupValues },
    context: OperationContext,
): CollectionChanges {
    const run = getRecord(collections.runs, runId);
    const session = requireOpenSession(collections, run.sessionId);
    const { bikeId } = session;
    const fields = getSetupFields(collections, bikeId);
    const replacedSetup = getRecord(collections.setups, run.setupId);
    if (areSetupsEqual(fields, replacedSetup, values)) {
        return {};
    }
    // A copy, because the run was ridden on the parts that were fitted when it was added.
    const setup = copySetup(
        { ...replacedSetup, ...setupValuesSchema.parse(values) },
        null,
        context,
    );
    const changedFields = getChangedFields(
        fields,
        getPreviousSetup(collections, session, run.index),
        setup,
    );
    const { setups, sagReadings } = removeSetups(collections, new Set([run.setupId]));
    const runs = recomputeFollowingRun(collections, run, setup);
    return {
        sagReadings,
        setups: [...setups, setup],
        runs: upsertRecord(runs, { ...run, setupId: setup.id, changedFields }),
    };
}

export function deleteRun(collections: Collections, runId: string): CollectionChanges {
    const run = getRecord(collections.runs, runId);
    const session = requireOpenSession(collections, run.sessionId);
    const previousSetup = getPreviousSetup(collections, session, run.index);
    return {
        ...removeSetups(collections, new Set([run.setupId])),
        runs: removeRecord(recomputeFollowingRun(collections, run, previousSetup), runId),
    };
}
