import { EMPTY_COLLECTIONS, type Collections } from '../models/collections';
import { closeTimedOutSessions } from '../models/operations/sessionOperations';
import type { Backup, PhotoProgressListener } from '../services/backup/backupFormat';
import { listBackupPhotos } from '../services/backup/backupSummary';
import type { DataServices } from '../services/types';
import type { NotebookStateApi } from './notebookState';
import { deletePhotos, deleteUnreferencedPhotos, ignorePhotoCleanupError } from './photoCleanup';
import type { TransactionQueue } from './transactionQueue';

/** These replace every collection without reading any, so they also work after a load error. */
export interface ReplacementActions {
    restoreBackup: (backup: Backup, onProgress?: PhotoProgressListener) => Promise<void>;
    /** Rejects only if the records remain. */
    deleteAllData: () => Promise<{ hasRemainingFiles: boolean }>;
}

export function createReplacementActions(
    { repository, photoStorage, fileSharing, clock }: DataServices,
    state: NotebookStateApi,
    { enqueueTask }: TransactionQueue,
): ReplacementActions {
    async function restoreBackup(
        backup: Backup,
        onProgress?: PhotoProgressListener,
    ): Promise<void> {
        const collections = createRestoredCollections(backup, clock.getCurrentTime());
        const storedPhotos = await photoStorage.listPhotos();
        const storedNames = new Set(storedPhotos.map(({ fileName }) => fileName));
        const newPhotos = listBackupPhotos(backup).filter(
            ({ fileName }) => !storedNames.has(fileName),
        );
        try {
            for (const [index, { fileName, base64 }] of newPhotos.entries()) {
                await photoStorage.writePhotoBase64(fileName, base64);
                onProgress?.(index + 1, newPhotos.length);
            }
            await repository.commitChanges(collections);
        } catch (error) {
            await deletePhotos(photoStorage, newPhotos).catch(ignorePhotoCleanupError);
            throw error;
        }
        state.setState({ collections, loadStatus: 'ready', loadError: null });
        await deleteUnreferencedPhotos(photoStorage, collections).catch(ignorePhotoCleanupError);
    }

    async function deleteAllData(): Promise<{ hasRemainingFiles: boolean }> {
        await repository.deleteAllCollections();
        state.setState({ collections: EMPTY_COLLECTIONS, loadStatus: 'ready', loadError: null });
        const results = await Promise.allSettled([
            deleteUnreferencedPhotos(photoStorage, EMPTY_COLLECTIONS),
            fileSharing.deleteExportedFiles(),
        ]);
        return { hasRemainingFiles: results.some(({ status }) => status === 'rejected') };
    }

    return {
        restoreBackup: (backup, onProgress) => enqueueTask(() => restoreBackup(backup, onProgress)),
        deleteAllData: () => enqueueTask(deleteAllData),
    };
}

function createRestoredCollections(backup: Backup, now: Date): Collections {
    const collections = { ...backup.collections, runDraft: null };
    return { ...collections, ...closeTimedOutSessions(collections, now) };
}
