import {
    EMPTY_COLLECTIONS,
    type CollectionChanges,
    type Collections,
} from '../../models/collections';
import { createTaskQueue } from '../../utils/promises';
import type { Repository } from '../types';
import {
    createChunkSerializer,
    formatChunkKey,
    getChunkKeys,
    isChunkKey,
    readCollection,
    type ChunkSerializer,
} from './chunks';
import type { KeyValueStorage, StorageEntry } from './keyValueStorage';
import {
    EMPTY_MANIFEST,
    MANIFEST_KEY,
    parseManifest,
    writeManifest,
    type Manifest,
} from './manifest';
import { StorageLoadError } from './storageLoadError';

const COLLECTION_NAMES = Object.keys(EMPTY_COLLECTIONS) as (keyof Collections)[];

/**
 * A copy-on-write repository. `multiSet` is not atomic on iOS, so a commit writes its chunks under
 * new keys and then refers to them with one write of the manifest.
 */
export function createAsyncStorageRepository(
    storage: KeyValueStorage,
    generateId: () => string,
): Repository {
    let isStorageVerified = false;
    const serializeChunks = createChunkSerializer();
    // The cleanup of one commit would remove the new chunks of an overlapping commit.
    const enqueueOperation = createTaskQueue();

    async function loadCollections(): Promise<Partial<Collections>> {
        isStorageVerified = false;
        const collections = await readCollections(storage);
        isStorageVerified = true;
        return collections;
    }

    async function readBaseManifest(changes: CollectionChanges): Promise<Manifest> {
        if (COLLECTION_NAMES.every((name) => changes[name] !== undefined)) {
            return EMPTY_MANIFEST;
        }
        // A partial commit keeps the other collections, so it is rejected while they fail to load.
        if (!isStorageVerified) {
            await loadCollections();
        }
        return readManifest(storage);
    }

    async function commitChanges(changes: CollectionChanges): Promise<void> {
        const baseManifest = await readBaseManifest(changes);
        // An interrupted first commit must not leave chunks without a manifest.
        if (await isFreshInstall(storage)) {
            await writeManifest(storage, EMPTY_MANIFEST);
        }
        const revisions = await writeChunks(storage, changes, generateId(), serializeChunks);
        const manifest = {
            ...baseManifest,
            collections: { ...baseManifest.collections, ...revisions },
        };
        await writeManifest(storage, manifest);
        await removeUnreferencedChunks(storage, manifest).catch(ignoreCleanupError);
    }

    async function deleteAllCollections(): Promise<void> {
        await writeManifest(storage, EMPTY_MANIFEST);
        await storage.clear().catch(ignoreCleanupError);
    }

    return {
        loadCollections: () => enqueueOperation(loadCollections),
        commitChanges: (changes) => enqueueOperation(() => commitChanges(changes)),
        deleteAllCollections: () => enqueueOperation(deleteAllCollections),
    };
}

async function isFreshInstall(storage: KeyValueStorage): Promise<boolean> {
    const keys = await storage.getAllKeys();
    return !keys.some((key) => key === MANIFEST_KEY || isChunkKey(key));
}

async function readManifest(storage: KeyValueStorage): Promise<Manifest> {
    const json = await storage.getItem(MANIFEST_KEY);
    if (json !== null) {
        return parseManifest(json);
    }
    if (await isFreshInstall(storage)) {
        return EMPTY_MANIFEST;
    }
    throw new StorageLoadError('corrupt', `Missing storage manifest: key=${MANIFEST_KEY}`);
}

async function readCollections(storage: KeyValueStorage): Promise<Partial<Collections>> {
    const manifest = await readManifest(storage);
    const entries = await Promise.all(
        Object.entries(manifest.collections).map(
            async ([name, revision]) =>
                [name, await readCollection(storage, name, revision)] as const,
        ),
    );
    return Object.fromEntries(entries);
}

async function writeChunks(
    storage: KeyValueStorage,
    changes: CollectionChanges,
    revisionId: string,
    serializeChunks: ChunkSerializer,
): Promise<Manifest['collections']> {
    const revisions: Manifest['collections'] = {};
    const entries: StorageEntry[] = [];
    for (const name of COLLECTION_NAMES.filter((name) => changes[name] !== undefined)) {
        const chunks = serializeChunks(name, changes[name]);
        revisions[name] = { revisionId, chunkCount: chunks.length };
        chunks.forEach((chunk, chunkIndex) => {
            entries.push([formatChunkKey(name, revisionId, chunkIndex), chunk]);
        });
    }
    // AsyncStorage.multiSet throws on an empty array.
    if (entries.length > 0) {
        await storage.multiSet(entries);
    }
    return revisions;
}

async function removeUnreferencedChunks(
    storage: KeyValueStorage,
    manifest: Manifest,
): Promise<void> {
    const referencedKeys = Object.entries(manifest.collections).flatMap(([name, revision]) =>
        getChunkKeys(name, revision),
    );
    const keys = await storage.getAllKeys();
    await storage.multiRemove(
        keys.filter((key) => !referencedKeys.includes(key) && isChunkKey(key)),
    );
}

function ignoreCleanupError(): void {
    // The manifest is already committed, and the next commit removes the remaining chunks.
}
