import { randomUUID } from 'node:crypto';
import { createFakeAsyncStorage } from '../../../../test/fakes/fakeAsyncStorage';
import type { Collections } from '../../../models/collections';
import { createAsyncStorageRepository } from '../asyncStorageRepository';
import type { KeyValueStorage } from '../keyValueStorage';

/** The repository does not inspect records, so these only identify their commit by `label`. */
export function createLabeledCollections(label: string, runCount = 1) {
    const records = [{ id: label }];
    return {
        bikes: records,
        components: records,
        conditions: records,
        setups: records,
        sagReadings: records,
        sessions: records,
        runs: Array.from({ length: runCount }, (_, index) => ({
            id: `${label}-${index}`,
            impression: '岩'.repeat(400),
        })),
        serviceEvents: [],
        prefs: { label },
        runDraft: null,
    } as unknown as Collections;
}

export function createRepository(storage: KeyValueStorage) {
    return createAsyncStorageRepository(storage, randomUUID);
}

export async function createSeededStorage(collections: Collections) {
    const storage = createFakeAsyncStorage();
    await createRepository(storage).commitChanges(collections);
    return storage;
}

export async function findChunkKeys(storage: KeyValueStorage, collectionName: string) {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(`${collectionName}/`));
}
