import { getBracketedFields } from '../bracket';
import type { Collections } from '../collections';
import { findRecord, getRecord } from '../records';
import type { Run } from '../run';
import type { Session } from '../session';
import type { Setup } from '../setup';
import { filterVisibleFields, type SetupField } from '../setupFields';
import { getSetupFields } from './bikeQueries';
import { findPreviousRun, getPreviousSetup } from './runQueries';
import { getNextRunIndex, getSessionRuns } from './sessionQueries';
import { getRestartSetup } from './setupQueries';

/** The position that the edited values will be saved at. */
export interface RunPosition {
    runIndex: number;
    previousRun: Run | null;
    previousSetup: Setup;
    sessionInitialSetup: Setup;
}

export interface RunEditorSource {
    fields: SetupField[];
    /** The edited run's setup, or for a new run the previous one. */
    prefilledSetup: Setup;
    lastChangedField: SetupField | null;
    position: RunPosition;
}

function getRunPosition(collections: Collections, session: Session, runIndex: number): RunPosition {
    // Values from a closed session are saved as run 1 of a new one.
    if (session.state === 'closed') {
        const restartSetup = getRestartSetup(collections, session);
        return {
            runIndex: 1,
            previousRun: null,
            previousSetup: restartSetup,
            sessionInitialSetup: restartSetup,
        };
    }
    return {
        runIndex,
        previousRun: findPreviousRun(collections, session.id, runIndex),
        previousSetup: getPreviousSetup(collections, session, runIndex),
        sessionInitialSetup: getRecord(collections.setups, session.initialSetupId),
    };
}

export function getRunEditorSource(
    collections: Collections,
    session: Session,
    editedRunId?: string,
): RunEditorSource {
    const editedRun = findRecord(collections.runs, editedRunId);
    const editedSetup = findRecord(collections.setups, editedRun?.setupId);
    const runIndex = editedRun?.index ?? getNextRunIndex(collections, session.id);
    const fields = filterVisibleFields(
        getSetupFields(collections, session.bikeId),
        editedSetup ? [editedSetup] : [],
    );
    const runsSoFar = getSessionRuns(collections, session.id).filter(
        ({ index }) => index <= runIndex,
    );
    return {
        fields,
        prefilledSetup: editedSetup ?? getPreviousSetup(collections, session, runIndex),
        lastChangedField: getBracketedFields(fields, runsSoFar)[0] ?? null,
        position: getRunPosition(collections, session, runIndex),
    };
}
