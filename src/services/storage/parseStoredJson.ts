import { StorageLoadError } from './storageLoadError';

export function parseStoredJson(key: string, json: string): unknown {
    try {
        return JSON.parse(json);
    } catch (cause) {
        throw new StorageLoadError('corrupt', `Invalid JSON in storage: key=${key}`, { cause });
    }
}
