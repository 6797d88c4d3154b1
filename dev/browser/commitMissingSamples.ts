import type { Collections } from '../../src/models/collections';
import type { Repository } from '../../src/services/types';

/** Adds each bike of `sample` whose id is not stored, with its records. Stored data is kept. */
export async function commitMissingSamples(
    repository: Repository,
    sample: Collections,
): Promise<void> {
    const stored = await repository.loadCollections();
    const storedBikeIds = collectIds(stored.bikes ?? []);
    const bikes = sample.bikes.filter((bike) => !storedBikeIds.has(bike.id));
    if (bikes.length === 0) {
        return;
    }

    const bikeIds = collectIds(bikes);
    const isMissing = (record: { bikeId: string }): boolean => bikeIds.has(record.bikeId);
    const sessions = sample.sessions.filter(isMissing);
    const sessionIds = collectIds(sessions);
    const runs = sample.runs.filter((run) => sessionIds.has(run.sessionId));

    await repository.commitChanges({
        bikes: appendRecords(stored.bikes, bikes),
        components: appendRecords(stored.components, sample.components.filter(isMissing)),
        conditions: appendRecords(stored.conditions, sample.conditions.filter(isMissing)),
        setups: appendRecords(stored.setups, sample.setups.filter(isMissing)),
        sagReadings: appendRecords(stored.sagReadings, sample.sagReadings.filter(isMissing)),
        sessions: appendRecords(stored.sessions, sessions),
        runs: appendRecords(stored.runs, runs),
        serviceEvents: appendRecords(stored.serviceEvents, sample.serviceEvents.filter(isMissing)),
        prefs: stored.prefs ?? sample.prefs,
    });
}

function collectIds(records: readonly { id: string }[]): Set<string> {
    return new Set(records.map((record) => record.id));
}

function appendRecords<Item>(
    storedRecords: readonly Item[] | undefined,
    newRecords: Item[],
): Item[] {
    return [...(storedRecords ?? []), ...newRecords];
}
