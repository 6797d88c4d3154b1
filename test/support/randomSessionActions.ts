import * as fc from 'fast-check';
import type { Collections } from '../../src/models/collections';
import { getRunEditorSource } from '../../src/models/queries/runEditorQueries';
import { getOpenSessions } from '../../src/models/queries/sessionQueries';
import { RATING_KEYS } from '../../src/models/ratings';
import { getRecord } from '../../src/models/records';
import type { Run } from '../../src/models/run';
import type { Session } from '../../src/models/session';
import type { SetupValues } from '../../src/models/setup';
import { defineAction, defineRecordAction } from './actionDefinition';
import type { LoadedStore } from './loadedStore';
import {
    applyFieldEdits,
    fieldEditsArbitrary,
    notesArbitrary,
    type FieldEdit,
} from './recordArbitraries';

export function selectEditableRuns({ runs, sessions }: Collections): Run[] {
    return runs.filter(({ sessionId }) => getRecord(sessions, sessionId).state === 'open');
}

function createRunValues(
    store: LoadedStore,
    session: Session,
    edits: FieldEdit[],
    runId?: string,
): SetupValues {
    const { fields, prefilledSetup } = getRunEditorSource(store.getCollections(), session, runId);
    return applyFieldEdits(fields, prefilledSetup, edits);
}

export const startSessionAction = defineRecordAction(
    'startSession',
    ({ conditions }) => conditions.filter(({ baselineSetupId }) => baselineSetupId !== null),
    fc.constant(null),
    ({ actions, services }, { id: conditionId }) =>
        actions.startSession({ sessionId: services.generateId(), conditionId }),
);

export const addRunAction = defineRecordAction(
    'addRun',
    getOpenSessions,
    fieldEditsArbitrary,
    (store, session, edits) =>
        store.actions.addRun({
            sessionId: session.id,
            values: createRunValues(store, session, edits),
        }),
);

export const addRunToNewSessionAction = defineRecordAction(
    'addRunToNewSession',
    ({ sessions }) => sessions.filter(({ state }) => state === 'closed'),
    fieldEditsArbitrary,
    (store, session, edits) =>
        store.actions.addRunToNewSession({
            closedSessionId: session.id,
            sessionId: store.services.generateId(),
            values: createRunValues(store, session, edits),
        }),
);

export const saveRunDraftAction = defineRecordAction(
    'saveRunDraft',
    getOpenSessions,
    fieldEditsArbitrary,
    (store, session, edits) =>
        store.actions.saveRunDraft({
            sessionId: session.id,
            values: createRunValues(store, session, edits),
        }),
);

export const editRunAction = defineRecordAction(
    'editRun',
    selectEditableRuns,
    fieldEditsArbitrary,
    (store, { id: runId, sessionId }, edits) => {
        const session = getRecord(store.getCollections().sessions, sessionId);
        const values = createRunValues(store, session, edits, runId);
        return store.actions.editRun({ runId, values });
    },
);

export const rateRunAction = defineRecordAction(
    'rateRun',
    ({ runs }) => runs,
    fc.tuple(fc.constantFrom(...RATING_KEYS), fc.option(fc.integer({ min: 1, max: 5 }))),
    ({ actions }, { id: runId }, [key, value]) => actions.rateRun({ runId, key, value }),
);

export const setRunImpressionAction = defineRecordAction(
    'setRunImpression',
    selectEditableRuns,
    notesArbitrary,
    ({ actions }, { id: runId }, impression) => actions.setRunImpression({ runId, impression }),
);

/** Simulates a return to the foreground after `hourCount` hours. */
export const advanceClockAction = defineAction(
    'advanceClock',
    fc.constantFrom(1, 2, 12, 23, 24, 200),
    ({ actions, services }, hourCount) => {
        services.clock.advanceHours(hourCount);
        return actions.checkSessionTimeouts();
    },
);
