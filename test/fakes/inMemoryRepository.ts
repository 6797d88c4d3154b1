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
}

export function createInMemoryRepository(
    initialCollections: Partial<Collections> = {},
): InMemoryRepository {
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
        loadCollections: async () => {
            if (repository.loadError) {
                throw repository.loadError;
            }
            return cloneThroughJson(repository.storedCollections);
        },
        commitChanges: async (changes) => {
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
