import type { Collections } from '../models/collections';
import { getReferencedPhotoNames } from '../models/queries/photoQueries';
import type { PhotoStorageService } from '../services/types';

/** `collections` must be committed data. Also deletes the files that an earlier failure left. */
export async function deleteUnreferencedPhotos(
    photoStorage: PhotoStorageService,
    collections: Collections,
): Promise<void> {
    const referencedNames = getReferencedPhotoNames(collections);
    const storedPhotos = await photoStorage.listPhotos();
    await deletePhotos(
        photoStorage,
        storedPhotos.filter(({ fileName }) => !referencedNames.has(fileName)),
    );
}

export async function deletePhotos(
    photoStorage: PhotoStorageService,
    photos: readonly { fileName: string }[],
): Promise<void> {
    await Promise.all(photos.map(({ fileName }) => photoStorage.deletePhoto(fileName)));
}

export function ignorePhotoCleanupError(): void {
    // No record refers to the remaining files, and the next cleanup retries them.
}
