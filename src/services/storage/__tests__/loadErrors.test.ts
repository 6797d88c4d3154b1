import type { KeyValueStorage } from '../keyValueStorage';
import { StorageLoadError } from '../storageLoadError';
import {
    createLabeledCollections,
    createRepository,
    createSeededStorage,
    findChunkKeys,
} from './storageFixtures';

interface LoadErrorCase {
    description: string;
    expectedReason: string;
    modifyStorage: (storage: KeyValueStorage, runsChunkKey: string) => Promise<void>;
}

const LOAD_ERROR_CASES: LoadErrorCase[] = [
    {
        description: 'chunks without a manifest',
        expectedReason: 'corrupt',
        modifyStorage: (storage) => storage.multiRemove(['manifest']),
    },
    {
        description: 'a truncated manifest',
        expectedReason: 'corrupt',
        modifyStorage: (storage) => storage.setItem('manifest', '{"formatVersion":'),
    },
    {
        description: 'a manifest without collections',
        expectedReason: 'corrupt',
        modifyStorage: (storage) => storage.setItem('manifest', '{"formatVersion":1}'),
    },
    {
        description: 'a missing chunk',
        expectedReason: 'corrupt',
        modifyStorage: (storage, runsChunkKey) => storage.multiRemove([runsChunkKey]),
    },
    {
        description: 'a truncated chunk',
        expectedReason: 'corrupt',
        modifyStorage: (storage, runsChunkKey) => storage.setItem(runsChunkKey, '[{"id":'),
    },
    {
        description: 'a newer formatVersion',
        expectedReason: 'newerFormat',
        modifyStorage: (storage) => storage.setItem('manifest', '{"formatVersion":2}'),
    },
];

const restoredCollections = createLabeledCollections('restored');

describe.each(LOAD_ERROR_CASES)(
    'storage with $description',
    ({ expectedReason, modifyStorage }) => {
        async function triggerLoadError() {
            const storage = await createSeededStorage(createLabeledCollections('old'));
            const [runsChunkKey] = await findChunkKeys(storage, 'runs');
            await modifyStorage(storage, runsChunkKey!);
            const repository = createRepository(storage);
            const loadError = await repository.loadCollections().catch((error: unknown) => error);
            return { storage, repository, loadError };
        }

        it(`fails to load with reason ${expectedReason}`, async () => {
            const { loadError } = await triggerLoadError();

            expect(loadError).toBeInstanceOf(StorageLoadError);
            expect(loadError).toHaveProperty('reason', expectedReason);
        });

        it('rejects a partial commit without writing', async () => {
            const { storage, repository } = await triggerLoadError();
            const expectedEntries = storage.getPersistedEntries();

            await expect(repository.commitChanges({ bikes: [] })).rejects.toThrow(StorageLoadError);

            expect(storage.getPersistedEntries()).toEqual(expectedEntries);
        });

        it('accepts a commit that replaces every collection', async () => {
            const { repository } = await triggerLoadError();

            await repository.commitChanges(restoredCollections);

            expect(await repository.loadCollections()).toEqual(restoredCollections);
        });

        it('still fails to load after the manifest write of a restore fails', async () => {
            const { storage, repository } = await triggerLoadError();
            const chunkCount = Object.keys(restoredCollections).length;
            storage.injectFault({
                writeIndex: chunkCount,
                isPersistent: false,
                keepsRejectedValues: true,
            });

            await expect(repository.commitChanges(restoredCollections)).rejects.toThrow(
                'write failure',
            );

            await expect(repository.loadCollections()).rejects.toHaveProperty(
                'reason',
                expectedReason,
            );
        });

        it('accepts a partial commit after deleteAllCollections', async () => {
            const { repository } = await triggerLoadError();

            await repository.deleteAllCollections();
            await repository.commitChanges({ bikes: [] });

            expect(await repository.loadCollections()).toEqual({ bikes: [] });
        });
    },
);
