import { setEventPhoto } from '../models/operations/eventOperations';
import { setRunPhoto } from '../models/operations/runFeedbackOperations';
import type { DataServices } from '../services/types';
import { ignorePhotoCleanupError } from './photoCleanup';
import type { TransactionQueue } from './transactionQueue';

export interface PhotoActions {
    attachRunPhoto: (input: { runId: string; sourceUri: string }) => Promise<void>;
    attachEventPhoto: (input: { eventId: string; sourceUri: string }) => Promise<void>;
    removeRunPhoto: (runId: string) => Promise<void>;
}

export function createPhotoActions(
    { photoStorage, generateId }: DataServices,
    { enqueueTask, applyOperation }: TransactionQueue,
): PhotoActions {
    // One task covers both steps, so that no cleanup sees the file before its reference.
    function attachPhoto(
        sourceUri: string,
        commitReference: (fileName: string) => Promise<void>,
    ): Promise<void> {
        return enqueueTask(async () => {
            const fileName = `${generateId()}.jpg`;
            try {
                await photoStorage.importPhoto(sourceUri, fileName);
                await commitReference(fileName);
            } catch (error) {
                await photoStorage.deletePhoto(fileName).catch(ignorePhotoCleanupError);
                throw error;
            }
        });
    }

    return {
        attachRunPhoto: ({ runId, sourceUri }) =>
            attachPhoto(sourceUri, (photoUri) => applyOperation(setRunPhoto, { runId, photoUri })),
        attachEventPhoto: ({ eventId, sourceUri }) =>
            attachPhoto(sourceUri, (photoUri) =>
                applyOperation(setEventPhoto, { eventId, photoUri }),
            ),
        removeRunPhoto: (runId) =>
            enqueueTask(() => applyOperation(setRunPhoto, { runId, photoUri: null })),
    };
}
