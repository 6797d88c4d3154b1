import { z } from 'zod';
import type { KeyValueStorage } from './keyValueStorage';
import { parseStoredJson } from './parseStoredJson';
import { StorageLoadError } from './storageLoadError';

export const MANIFEST_KEY = 'manifest';
const FORMAT_VERSION = 1;

const revisionSchema = z.object({ revisionId: z.string(), chunkCount: z.int().positive() });
const manifestSchema = z.object({
    formatVersion: z.literal(FORMAT_VERSION),
    collections: z.record(z.string(), revisionSchema),
});
const newerManifestSchema = z.object({ formatVersion: z.number().gt(FORMAT_VERSION) });

export type CollectionRevision = z.infer<typeof revisionSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export const EMPTY_MANIFEST: Manifest = { formatVersion: FORMAT_VERSION, collections: {} };

export function parseManifest(json: string): Manifest {
    const value = parseStoredJson(MANIFEST_KEY, json);
    const manifest = manifestSchema.safeParse(value);
    if (manifest.success) {
        return manifest.data;
    }

    const newerManifest = newerManifestSchema.safeParse(value);
    if (newerManifest.success) {
        throw new StorageLoadError(
            'newerFormat',
            `Unsupported storage format: formatVersion=${newerManifest.data.formatVersion}`,
        );
    }
    throw new StorageLoadError('corrupt', `Invalid storage manifest: value=${json}`);
}

/** The commit point: the one write that switches every collection to its new revision. */
export async function writeManifest(storage: KeyValueStorage, manifest: Manifest): Promise<void> {
    const previousJson = await storage.getItem(MANIFEST_KEY);
    try {
        await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    } catch (error) {
        // iOS keeps a rejected value in memory and persists it with the next write.
        // For the same reason, this rollback takes effect even if it is rejected too.
        if (previousJson === null) {
            await storage.multiRemove([MANIFEST_KEY]);
        } else {
            await storage.setItem(MANIFEST_KEY, previousJson);
        }
        throw error;
    }
}
