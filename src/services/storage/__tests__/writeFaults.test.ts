import { createFakeAsyncStorage } from '../../../../test/fakes/fakeAsyncStorage';
import type { Repository } from '../../types';
import { createLabeledCollections, createRepository, createSeededStorage } from './storageFixtures';

const TWO_CHUNK_RUN_COUNT = 1200;
const oldCollections = createLabeledCollections('old');
const newCollections = createLabeledCollections('new', TWO_CHUNK_RUN_COUNT);
const partialChanges = { setups: newCollections.setups, runs: newCollections.runs };

const OPERATIONS = [
    {
        description: 'the first commit',
        createStorage: async () => createFakeAsyncStorage(),
        runOperation: (repository: Repository) => repository.commitChanges(partialChanges),
        initialState: {},
        finalState: partialChanges,
    },
    {
        description: 'a partial commit',
        createStorage: () => createSeededStorage(oldCollections),
        runOperation: (repository: Repository) => repository.commitChanges(partialChanges),
        initialState: oldCollections,
        finalState: { ...oldCollections, ...partialChanges },
    },
    {
        description: 'a commit of every collection',
        createStorage: () => createSeededStorage(oldCollections),
        runOperation: (repository: Repository) => repository.commitChanges(newCollections),
        initialState: oldCollections,
        finalState: newCollections,
    },
    {
        description: 'deleteAllCollections',
        createStorage: () => createSeededStorage(oldCollections),
        runOperation: (repository: Repository) => repository.deleteAllCollections(),
        initialState: oldCollections,
        finalState: {},
    },
];

const FAULTS = [
    { description: 'one write fails on Android', isPersistent: false, keepsRejectedValues: false },
    { description: 'one write fails on iOS', isPersistent: false, keepsRejectedValues: true },
    { description: 'writes stop on Android', isPersistent: true, keepsRejectedValues: false },
    { description: 'writes stop on iOS', isPersistent: true, keepsRejectedValues: true },
];

describe.each(OPERATIONS)(
    '$description',
    ({ createStorage, runOperation, initialState, finalState }) => {
        async function countWrites() {
            const storage = (await createStorage()).reopenStorage();
            await runOperation(createRepository(storage));
            return storage.getWriteCount();
        }

        describe.each(FAULTS)('when $description, at each write in turn', (fault) => {
            async function runWithFault(writeIndex: number) {
                const storage = await createStorage();
                const repository = createRepository(storage);
                storage.injectFault({ ...fault, writeIndex });
                const expectedState = await runOperation(repository).then(
                    () => finalState,
                    () => initialState,
                );
                return { storage, repository, expectedState };
            }

            async function runWithEachFault() {
                const writeCount = await countWrites();
                return Promise.all(
                    Array.from({ length: writeCount }, (_, writeIndex) => runWithFault(writeIndex)),
                );
            }

            it('persists all new data if it resolves and all old data if it rejects', async () => {
                for (const { storage, expectedState } of await runWithEachFault()) {
                    const state = await createRepository(storage.reopenStorage()).loadCollections();

                    expect(state).toEqual(expectedState);
                }
            });

            it('does not persist rejected data with the next commit', async () => {
                for (const { storage, repository, expectedState } of await runWithEachFault()) {
                    storage.clearFault();

                    await repository.commitChanges({ bikes: [] });

                    const state = await createRepository(storage.reopenStorage()).loadCollections();
                    expect(state).toEqual({ ...expectedState, bikes: [] });
                }
            });
        });
    },
);

describe('cleanup after a commit', () => {
    it('does not fail the commit when it fails', async () => {
        const storage = await createSeededStorage(oldCollections);
        // Writes 0 and 1 are the chunk and the manifest.
        storage.injectFault({ writeIndex: 2, isPersistent: true, keepsRejectedValues: false });

        await expect(
            createRepository(storage).commitChanges({ bikes: [] }),
        ).resolves.toBeUndefined();
    });
});
