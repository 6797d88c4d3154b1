import type { CollectionChanges, Collections } from '../collections';
import { collectIds } from '../records';
import type { Session } from '../session';

/** Removes the setups. Sag readings that link to one are kept and unlinked. */
export function removeSetups(
    { setups, sagReadings }: Collections,
    setupIds: ReadonlySet<string>,
): Pick<Collections, 'setups' | 'sagReadings'> {
    return {
        setups: setups.filter(({ id }) => !setupIds.has(id)),
        sagReadings: sagReadings.map((reading) =>
            reading.setupId !== null && setupIds.has(reading.setupId)
                ? { ...reading, setupId: null }
                : reading,
        ),
    };
}

/** Removes the sessions with their runs, setups and run draft. */
export function removeSessions(
    collections: Collections,
    removedSessions: readonly Session[],
): CollectionChanges {
    const { sessions, runs, runDraft } = collections;
    const sessionIds = collectIds(removedSessions);
    const setupIds = new Set([
        ...removedSessions.map(({ initialSetupId }) => initialSetupId),
        ...runs.filter(({ sessionId }) => sessionIds.has(sessionId)).map(({ setupId }) => setupId),
    ]);
    return {
        ...removeSetups(collections, setupIds),
        sessions: sessions.filter(({ id }) => !sessionIds.has(id)),
        runs: runs.filter(({ sessionId }) => !sessionIds.has(sessionId)),
        runDraft: runDraft && sessionIds.has(runDraft.sessionId) ? null : runDraft,
    };
}
