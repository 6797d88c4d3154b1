import { groupItems, sortNewestFirst } from '../../utils/arrays';
import { memoizeByReference } from '../../utils/memoize';
import { formatNonZeroCounts } from '../../utils/text';
import type { Collections } from '../collections';
import { getRecord, removeRecord } from '../records';
import type { Run } from '../run';
import { hasSessionTimedOut, type Session } from '../session';

const groupSessionsByBike = memoizeByReference((sessions: Session[]) =>
    groupItems(
        sortNewestFirst(sessions, ({ startedAt }) => startedAt),
        ({ bikeId }) => bikeId,
    ),
);

const groupRunsBySession = memoizeByReference((runs: Run[]) =>
    groupItems(runs, ({ sessionId }) => sessionId),
);

const filterOpenSessions = memoizeByReference((sessions: Session[]) =>
    sessions.filter(({ state }) => state === 'open'),
);

/** Newest first. */
export function getBikeSessions({ sessions }: Collections, bikeId: string): readonly Session[] {
    return groupSessionsByBike(sessions).get(bikeId) ?? [];
}

export function getOpenSessions({ sessions }: Collections): readonly Session[] {
    return filterOpenSessions(sessions);
}

export function findOpenSession(collections: Collections, bikeId: string): Session | null {
    return getOpenSessions(collections).find((session) => session.bikeId === bikeId) ?? null;
}

/** In ascending order of `index`. */
export function getSessionRuns({ runs }: Collections, sessionId: string): Run[] {
    const sessionRuns = groupRunsBySession(runs).get(sessionId) ?? [];
    return [...sessionRuns].sort((left, right) => left.index - right.index);
}

export function getNextRunIndex(collections: Collections, sessionId: string): number {
    return (getSessionRuns(collections, sessionId).at(-1)?.index ?? 0) + 1;
}

/** True if deleting `run` would close its session, whose timeout counts from the newest run. */
export function isSessionTimedOutWithoutRun(
    collections: Collections,
    run: Run,
    now: Date,
): boolean {
    const remainingRuns = removeRecord(getSessionRuns(collections, run.sessionId), run.id);
    const session = getRecord(collections.sessions, run.sessionId);
    return hasSessionTimedOut(session, remainingRuns.at(-1), now);
}

/** Newest first, at most `maxCount`. */
export function getBikeRuns(collections: Collections, bikeId: string, maxCount = Infinity): Run[] {
    const runs: Run[] = [];
    for (const session of getBikeSessions(collections, bikeId)) {
        if (runs.length >= maxCount) {
            break;
        }
        runs.push(...getSessionRuns(collections, session.id).reverse());
    }
    return runs.slice(0, maxCount);
}

export function countRuns(collections: Collections, sessions: readonly Session[]): number {
    return sessions.reduce((count, { id }) => count + getSessionRuns(collections, id).length, 0);
}

export function getConditionSessions({ sessions }: Collections, conditionId: string): Session[] {
    return sessions.filter((session) => session.conditionId === conditionId);
}

export function findRunBySetupId({ runs }: Collections, setupId: string): Run | undefined {
    return runs.findLast((run) => run.setupId === setupId);
}

/** For example `['2 sessions', '9 runs', '1 unsaved run']`. A count of zero is omitted. */
export function describeSessionRecords(
    collections: Collections,
    sessions: readonly Session[],
): string[] {
    return formatNonZeroCounts({
        session: sessions.length,
        run: countRuns(collections, sessions),
        'unsaved run': sessions.filter(({ id }) => id === collections.runDraft?.sessionId).length,
    });
}
