import { joinParts } from '../../utils/text';
import type { Collections } from '../collections';
import type { Condition } from '../condition';
import { getRecord } from '../records';
import { isMultiChange, type Run } from '../run';
import type { Session } from '../session';
import { describeFormerParts, haveSameParts, type Setup } from '../setup';
import {
    formatChangeLabel,
    getSetupChanges,
    hasSingleChange,
    isChangeFlagged,
    type FieldChange,
} from '../setupChanges';
import { FLAGGED_VALUE_NOTE } from '../setupFields';
import { getSetupFields, getSuspension } from './bikeQueries';
import { getSessionRuns } from './sessionQueries';

/** A run with its related records and derived labels. */
export interface RunDetails {
    run: Run;
    session: Session;
    condition: Condition;
    setup: Setup;
    changes: FieldChange[];
    /** Shown instead of change labels when `changes` is empty. */
    unchangedLabel: 'Baseline' | 'Repeat' | 'Part swap';
    /** True for a multi-change run that differs from the session's initial setup in one field. */
    isOneChangeFromBaseline: boolean;
    formerPartsNote: string | null;
}

export function findPreviousRun(
    collections: Collections,
    sessionId: string,
    runIndex: number,
): Run | null {
    return getSessionRuns(collections, sessionId).findLast((run) => run.index < runIndex) ?? null;
}

/** Returns the setup that the run at `runIndex` is compared with. */
export function getPreviousSetup(
    collections: Collections,
    session: Session,
    runIndex: number,
): Setup {
    const previousRun = findPreviousRun(collections, session.id, runIndex);
    return getRecord(collections.setups, previousRun?.setupId ?? session.initialSetupId);
}

export function getRunDetails(collections: Collections, run: Run): RunDetails {
    const session = getRecord(collections.sessions, run.sessionId);
    const setup = getRecord(collections.setups, run.setupId);
    const initialSetup = getRecord(collections.setups, session.initialSetupId);
    const previousSetup = getPreviousSetup(collections, session, run.index);
    const fields = getSetupFields(collections, session.bikeId);
    const repeatLabel = haveSameParts(previousSetup, setup) ? 'Repeat' : 'Part swap';
    return {
        run,
        session,
        condition: getRecord(collections.conditions, session.conditionId),
        setup,
        changes: getSetupChanges(fields, previousSetup, setup),
        unchangedLabel: previousSetup === initialSetup ? 'Baseline' : repeatLabel,
        isOneChangeFromBaseline: isMultiChange(run) && hasSingleChange(fields, initialSetup, setup),
        formerPartsNote: describeFormerParts(setup, getSuspension(collections, session.bikeId)),
    };
}

/** In ascending order of `index`. */
export function getSessionRunDetails(collections: Collections, sessionId: string): RunDetails[] {
    return getSessionRuns(collections, sessionId).map((run) => getRunDetails(collections, run));
}

/** The run's change labels as one line of text, with a note if a value is flagged. */
export function summarizeRunChanges({ changes, unchangedLabel }: RunDetails): string {
    const labels = changes.map(formatChangeLabel).join(', ') || unchangedLabel;
    return joinParts([labels, changes.some(isChangeFlagged) && FLAGGED_VALUE_NOTE]);
}
