import * as idb from 'idb-keyval';
import { calculatePhotoSize, PHOTO_JPEG_QUALITY } from '../../src/services/device/photoEncoding';
import type { PhotoStorageService } from '../../src/services/types';

const JPEG_DATA_URI_PREFIX = 'data:image/jpeg;base64,';

export async function createBrowserPhotoStorage(): Promise<PhotoStorageService> {
    const store = idb.createStore('stanchion-photos', 'entries');
    // resolvePhotoUri is synchronous and IndexedDB is not, so the photos are also held in memory.
    const base64ByFileName = new Map(await idb.entries<string, string>(store));

    async function writePhotoBase64(fileName: string, base64: string): Promise<void> {
        if (!base64ByFileName.has(fileName)) {
            await idb.set(fileName, base64, store);
            base64ByFileName.set(fileName, base64);
        }
    }

    return {
        importPhoto: async (sourceUri, fileName) =>
            writePhotoBase64(fileName, await encodeJpegBase64(sourceUri)),
        resolvePhotoUri: (fileName) => {
            const base64 = base64ByFileName.get(fileName);
            return base64 === undefined ? null : JPEG_DATA_URI_PREFIX + base64;
        },
        listPhotos: () =>
            Promise.resolve(
                Array.from(base64ByFileName, ([fileName, base64]) => ({
                    fileName,
                    sizeBytes: atob(base64).length,
                })),
            ),
        readPhotoBase64: async (fileName) => {
            const base64 = await idb.get<string>(fileName, store);
            if (base64 === undefined) {
                throw new Error(`Missing photo: fileName=${fileName}`);
            }
            return base64;
        },
        writePhotoBase64,
        deletePhoto: async (fileName) => {
            await idb.del(fileName, store);
            base64ByFileName.delete(fileName);
        },
    };
}

async function encodeJpegBase64(sourceUri: string): Promise<string> {
    const image = new Image();
    image.src = sourceUri;
    await image.decode();

    const { width, height } = calculatePhotoSize(image);
    const canvas = document.createElement('canvas');
    canvas.width = width;
    canvas.height = height;
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY).slice(JPEG_DATA_URI_PREFIX.length);
}
