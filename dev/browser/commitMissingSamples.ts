import { EMPTY_COLLECTIONS, type Collections } from '../../src/models/collections';
import { collectIds } from '../../src/models/records';
import type { Repository } from '../../src/services/types';

/** Adds each bike of `sample` whose id is not stored, with its records. Stored data is kept. */
export async function commitMissingSamples(
    repository: Repository,
    sample: Collections,
): Promise<void> {
    const stored = {
        ...EMPTY_COLLECTIONS,
        prefs: sample.prefs,
        ...(await repository.loadCollections()),
    };
    const storedBikeIds = collectIds(stored.bikes);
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
        bikes: [...stored.bikes, ...bikes],
        components: [...stored.components, ...sample.components.filter(isMissing)],
        conditions: [...stored.conditions, ...sample.conditions.filter(isMissing)],
        setups: [...stored.setups, ...sample.setups.filter(isMissing)],
        sagReadings: [...stored.sagReadings, ...sample.sagReadings.filter(isMissing)],
        sessions: [...stored.sessions, ...sessions],
        runs: [...stored.runs, ...runs],
        serviceEvents: [...stored.serviceEvents, ...sample.serviceEvents.filter(isMissing)],
        prefs: stored.prefs,
    });
}
