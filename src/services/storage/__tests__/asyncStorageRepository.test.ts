import { createFakeAsyncStorage } from '../../../../test/fakes/fakeAsyncStorage';
import { createAsyncStorageRepository } from '../asyncStorageRepository';
import {
    createLabeledCollections,
    createRepository,
    createSeededStorage,
    findChunkKeys,
} from './storageFixtures';

const oldCollections = createLabeledCollections('old');
const newCollections = createLabeledCollections('new');

describe('createAsyncStorageRepository', () => {
    it('loads no collections on a fresh install', async () => {
        expect(await createRepository(createFakeAsyncStorage()).loadCollections()).toEqual({});
    });

    it('loads committed collections after a restart', async () => {
        const storage = await createSeededStorage(oldCollections);

        expect(await createRepository(storage.reopenStorage()).loadCollections()).toEqual(
            oldCollections,
        );
    });

    it('stores a collection under its name, revision and chunk index', async () => {
        const storage = createFakeAsyncStorage();

        await createAsyncStorageRepository(storage, () => 'r1').commitChanges({ bikes: [] });

        expect(storage.getPersistedEntries()).toEqual({
            manifest:
                '{"formatVersion":1,"collections":{"bikes":{"revisionId":"r1","chunkCount":1}}}',
            'bikes/r1/0': '[]',
        });
    });

    it('keeps the collections that a commit omits', async () => {
        const repository = createRepository(await createSeededStorage(oldCollections));

        await repository.commitChanges({ runs: newCollections.runs });

        expect(await repository.loadCollections()).toEqual({
            ...oldCollections,
            runs: newCollections.runs,
        });
    });

    it('accepts a commit without changes', async () => {
        const repository = createRepository(await createSeededStorage(oldCollections));

        await repository.commitChanges({ runs: undefined });

        expect(await repository.loadCollections()).toEqual(oldCollections);
    });

    it('removes the chunks of the previous revision', async () => {
        const storage = await createSeededStorage(oldCollections);

        await createRepository(storage).commitChanges({ runs: newCollections.runs });

        expect(await findChunkKeys(storage, 'runs')).toHaveLength(1);
    });

    it('applies both of two overlapping commits', async () => {
        const repository = createRepository(await createSeededStorage(oldCollections));
        const { bikes, runs } = newCollections;

        await Promise.all([
            repository.commitChanges({ bikes }),
            repository.commitChanges({ runs }),
        ]);

        expect(await repository.loadCollections()).toEqual({ ...oldCollections, bikes, runs });
    });

    it('loads 20,000 runs of 3-byte characters within the Android value size limit', async () => {
        const collections = createLabeledCollections('large', 20_000);
        const storage = await createSeededStorage(collections);

        const { runs } = await createRepository(storage).loadCollections();

        expect(runs).toEqual(collections.runs);
    });

    it('keeps the manifest under the iOS inline limit of 1,024 characters', async () => {
        const storage = await createSeededStorage(createLabeledCollections('large', 20_000));

        expect((await storage.getItem('manifest'))?.length).toBeLessThan(1024);
    });

    it('leaves no key after deleteAllCollections', async () => {
        const storage = await createSeededStorage(oldCollections);

        await createRepository(storage).deleteAllCollections();

        expect(storage.getPersistedEntries()).toEqual({});
    });
});
