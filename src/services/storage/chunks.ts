import { chunkItems, haveSameItems } from '../../utils/arrays';
import type { KeyValueStorage } from './keyValueStorage';
import type { CollectionRevision } from './manifest';
import { parseStoredJson } from './parseStoredJson';
import { StorageLoadError } from './storageLoadError';

// Android cannot read a value over about 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
export const MAX_CHUNK_LENGTH = 500_000;
// This many typical records fit in MAX_CHUNK_LENGTH, so a record is rarely serialized twice.
const MAX_CHUNK_RECORD_COUNT = 500;

const CHUNK_KEY_PATTERN = /^\w+\/[^/]+\/\d+$/;

export function formatChunkKey(name: string, revisionId: string, chunkIndex: number): string {
    return `${name}/${revisionId}/${chunkIndex}`;
}

export function isChunkKey(key: string): boolean {
    return CHUNK_KEY_PATTERN.test(key);
}

export function getChunkKeys(name: string, revision: CollectionRevision): string[] {
    return Array.from({ length: revision.chunkCount }, (_, chunkIndex) =>
        formatChunkKey(name, revision.revisionId, chunkIndex),
    );
}

interface SerializedBatch {
    records: unknown[];
    chunks: string[];
}

/** Returns at least one chunk. Each is valid JSON: an array is split between records. */
export type ChunkSerializer = (name: string, collection: unknown) => string[];

/** Records are immutable, so a batch of the same records as last time reuses its JSON. */
export function createChunkSerializer(): ChunkSerializer {
    const batchesByName = new Map<string, SerializedBatch[]>();
    return (name, collection) => {
        if (!Array.isArray(collection) || collection.length === 0) {
            return [JSON.stringify(collection)];
        }
        const batches = chunkItems<unknown>(collection, MAX_CHUNK_RECORD_COUNT).map(
            (records, batchIndex) => {
                const previousBatch = batchesByName.get(name)?.[batchIndex];
                return previousBatch && haveSameItems(previousBatch.records, records)
                    ? previousBatch
                    : { records, chunks: serializeRecords(records) };
            },
        );
        batchesByName.set(name, batches);
        return batches.flatMap(({ chunks }) => chunks);
    };
}

function serializeRecords(records: unknown[]): string[] {
    const json = JSON.stringify(records);
    if (json.length <= MAX_CHUNK_LENGTH) {
        return [json];
    }
    if (records.length === 1) {
        throw new Error(`Record exceeds MAX_CHUNK_LENGTH: length=${json.length}`);
    }
    const middleIndex = Math.ceil(records.length / 2);
    return [records.slice(0, middleIndex), records.slice(middleIndex)].flatMap(serializeRecords);
}

export async function readCollection(
    storage: KeyValueStorage,
    name: string,
    revision: CollectionRevision,
): Promise<unknown> {
    const entries = await storage.multiGet(getChunkKeys(name, revision));
    const [firstValue, ...otherValues] = entries.map(([key, json]) => {
        if (json === null) {
            throw new StorageLoadError('corrupt', `Missing storage chunk: key=${key}`);
        }
        return parseStoredJson(key, json);
    });
    return Array.isArray(firstValue) ? firstValue.concat(...otherValues) : firstValue;
}
