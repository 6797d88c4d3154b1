import type { Collections } from '../../../src/models/collections';
import { createInMemoryRepository } from '../../../test/fakes/inMemoryRepository';
import { commitMissingSamples } from '../commitMissingSamples';

function createCollections(bikeIds: string[], label: string) {
    const records = bikeIds.map((id) => ({ id, bikeId: id, sessionId: id, label }));
    return {
        bikes: records,
        components: records,
        conditions: records,
        setups: records,
        sagReadings: records,
        sessions: records,
        runs: records,
        serviceEvents: records,
        prefs: { label },
    } as unknown as Collections;
}

const sample = createCollections(['trail', 'hardtail'], 'sample');
const stored = createCollections(['trail'], 'edited');

describe('commitMissingSamples', () => {
    it('commits the whole sample to an empty repository', async () => {
        const repository = createInMemoryRepository();

        await commitMissingSamples(repository, sample);

        expect(repository.storedCollections).toEqual(sample);
    });

    it('adds only the records of missing bikes', async () => {
        const repository = createInMemoryRepository(stored);

        await commitMissingSamples(repository, sample);

        expect(repository.storedCollections.runs).toEqual([stored.runs[0], sample.runs[1]]);
    });

    it('keeps stored prefs', async () => {
        const repository = createInMemoryRepository(stored);

        await commitMissingSamples(repository, sample);

        expect(repository.storedCollections.prefs).toEqual(stored.prefs);
    });
});
