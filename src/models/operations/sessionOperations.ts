import type { CollectionChanges, Collections } from '../collections';
import { getOpenSessions, getSessionRuns } from '../queries/sessionQueries';
import { findBaseline } from '../queries/setupQueries';
import { collectIds, getRecord } from '../records';
import { RuleViolationError } from '../ruleViolationError';
import { hasSessionTimedOut, type Session } from '../session';
import type { Setup } from '../setup';
import { removeSessions } from './cascades';
import type { OperationContext } from './operation';
import { copySetup } from './recordFactories';

interface SessionInput {
    sessionId: string;
    conditionId: string;
}

function closeSessions({ sessions }: Collections, closingSessions: readonly Session[]): Session[] {
    const closingIds = collectIds(closingSessions);
    return sessions.map((session) =>
        closingIds.has(session.id) ? { ...session, state: 'closed' } : session,
    );
}

/** Opens a session on a copy of `sourceSetup`, and closes the bike's previous open session. */
export function openSession(
    collections: Collections,
    { sessionId, conditionId, sourceSetup }: SessionInput & { sourceSetup: Setup },
    context: OperationContext,
): CollectionChanges {
    const { bikeId } = sourceSetup;
    const initialSetup = copySetup(sourceSetup, null, context);
    const session: Session = {
        id: sessionId,
        bikeId,
        conditionId,
        initialSetupId: initialSetup.id,
        startedAt: context.now.toISOString(),
        state: 'open',
    };
    const previousSessions = getOpenSessions(collections).filter(
        (other) => other.bikeId === bikeId,
    );
    return {
        sessions: [...closeSessions(collections, previousSessions), session],
        setups: [...collections.setups, initialSetup],
    };
}

/** Moves a draft of the same condition to the new session, which closes any earlier one. */
function transferRunDraft(
    { runDraft, sessions }: Collections,
    { sessionId, conditionId }: SessionInput,
): CollectionChanges {
    return runDraft && getRecord(sessions, runDraft.sessionId).conditionId === conditionId
        ? { runDraft: { ...runDraft, sessionId } }
        : {};
}

export function startSession(
    collections: Collections,
    input: SessionInput,
    context: OperationContext,
): CollectionChanges {
    const condition = getRecord(collections.conditions, input.conditionId);
    const baseline = findBaseline(collections, condition);
    if (!baseline) {
        throw new RuleViolationError(
            `Condition has no baseline: conditionId=${condition.id}`,
            `Set a baseline for ${condition.name} first.`,
        );
    }
    return {
        ...openSession(collections, { ...input, sourceSetup: baseline }, context),
        ...transferRunDraft(collections, input),
    };
}

export function endSession(collections: Collections, sessionId: string): CollectionChanges {
    return { sessions: closeSessions(collections, [getRecord(collections.sessions, sessionId)]) };
}

/** Returns no changes if no session has timed out. */
export function closeTimedOutSessions(collections: Collections, now: Date): CollectionChanges {
    const timedOutSessions = getOpenSessions(collections).filter((session) =>
        hasSessionTimedOut(session, getSessionRuns(collections, session.id).at(-1), now),
    );
    return timedOutSessions.length > 0
        ? { sessions: closeSessions(collections, timedOutSessions) }
        : {};
}

export function deleteSession(collections: Collections, sessionId: string): CollectionChanges {
    return removeSessions(collections, [getRecord(collections.sessions, sessionId)]);
}

export function requireOpenSession({ sessions }: Collections, sessionId: string): Session {
    const session = getRecord(sessions, sessionId);
    if (session.state === 'closed') {
        throw new RuleViolationError(
            `Session is closed: sessionId=${sessionId}`,
            'This session has closed, so only its ratings can change.',
        );
    }
    return session;
}
