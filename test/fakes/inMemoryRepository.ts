import type { Collections } from '../../src/models/collections';
import type { Repository } from '../../src/services/types';

interface InMemoryRepository extends Repository {
    storedCollections: Partial<Collections>;
    /** Number of successful `commitChanges` calls. */
    commitCount: number;
    /** While set, `loadCollections` rejects with it. */
    loadError: Error | null;
    /** While true, `commitChanges` and `deleteAllCollections` reject. */
    shouldFailWrites: boolean;
    /** Keeps commits pending until the returned function is called. */
    suspendCommits: () => () => void;
}

export function createInMemoryRepository(
    initialCollections: Partial<Collections> = {},
): InMemoryRepository {
    let commitSuspension: Promise<void> | null = null;

    function assertWritable(): void {
        if (repository.shouldFailWrites) {
            throw new Error('Simulated repository write failure');
        }
    }

    const repository: InMemoryRepository = {
        storedCollections: cloneThroughJson(initialCollections),
        commitCount: 0,
        loadError: null,
        shouldFailWrites: false,
        suspendCommits: () => {
            let resumeCommits = () => {};
            commitSuspension = new Promise((resolve) => (resumeCommits = resolve));
            return resumeCommits;
        },
        loadCollections: async () => {
            if (repository.loadError) {
                throw repository.loadError;
            }
            return cloneThroughJson(repository.storedCollections);
        },
        commitChanges: async (changes) => {
            await commitSuspension;
            assertWritable();
            repository.storedCollections = {
                ...repository.storedCollections,
                ...cloneThroughJson(changes),
            };
            repository.commitCount += 1;
        },
        deleteAllCollections: async () => {
            assertWritable();
            repository.storedCollections = {};
        },
    };
    return repository;
}

function cloneThroughJson<Value>(value: Value): Value {
    return JSON.parse(JSON.stringify(value)) as Value;
}
