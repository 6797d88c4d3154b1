import type { PhotoStorageService } from '../../src/services/types';

interface InMemoryPhotoStorage extends PhotoStorageService {
    /** The content of an imported photo is its source URI. */
    base64ByFileName: Map<string, string>;
    shouldFailWrites: boolean;
    shouldFailDeletes: boolean;
}

export function createInMemoryPhotoStorage(): InMemoryPhotoStorage {
    const base64ByFileName = new Map<string, string>();

    async function writePhotoBase64(fileName: string, base64: string): Promise<void> {
        if (photoStorage.shouldFailWrites) {
            throw new Error(`Simulated photo write failure: fileName=${fileName}`);
        }
        if (!base64ByFileName.has(fileName)) {
            base64ByFileName.set(fileName, base64);
        }
    }

    const photoStorage: InMemoryPhotoStorage = {
        base64ByFileName,
        shouldFailWrites: false,
        shouldFailDeletes: false,
        importPhoto: (sourceUri, fileName) =>
            writePhotoBase64(fileName, Buffer.from(sourceUri).toString('base64')),
        resolvePhotoUri: (fileName) =>
            base64ByFileName.has(fileName) ? `file:///photos/${fileName}` : null,
        listPhotos: async () =>
            Array.from(base64ByFileName, ([fileName, base64]) => ({
                fileName,
                sizeBytes: Buffer.byteLength(base64, 'base64'),
            })),
        readPhotoBase64: async (fileName) => {
            const base64 = base64ByFileName.get(fileName);
            if (base64 === undefined) {
                throw new Error(`Missing photo: fileName=${fileName}`);
            }
            return base64;
        },
        writePhotoBase64,
        deletePhoto: async (fileName) => {
            if (photoStorage.shouldFailDeletes) {
                throw new Error(`Simulated photo delete failure: fileName=${fileName}`);
            }
            base64ByFileName.delete(fileName);
        },
    };
    return photoStorage;
}
