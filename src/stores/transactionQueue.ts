import type { CollectionChanges } from '../models/collections';
import type { Operation } from '../models/operations/operation';
import { closeTimedOutSessions } from '../models/operations/sessionOperations';
import { hasDroppedPhoto } from '../models/queries/photoQueries';
import type { DataServices } from '../services/types';
import { createTaskQueue, type EnqueueTask } from '../utils/promises';
import type { NotebookStateApi } from './notebookState';
import { deleteUnreferencedPhotos, ignorePhotoCleanupError } from './photoCleanup';

export interface TransactionQueue {
    enqueueTask: EnqueueTask;
    /** Closes timed-out sessions, then commits `operation`. Call it from an enqueued task only. */
    applyOperation: <Input>(operation: Operation<Input>, input: Input) => Promise<void>;
    /** Call it from an enqueued task only. */
    applySessionTimeouts: () => Promise<void>;
}

export function createTransactionQueue(
    services: DataServices,
    state: NotebookStateApi,
): TransactionQueue {
    const { repository, photoStorage, clock, generateId } = services;
    const enqueueTask = createTaskQueue();

    async function commitChanges(changes: CollectionChanges): Promise<void> {
        if (Object.keys(changes).length === 0) {
            return;
        }
        await repository.commitChanges(changes);
        const previousCollections = state.getState().collections;
        const collections = { ...previousCollections, ...changes };
        state.setState({ collections });
        if (hasDroppedPhoto(previousCollections, collections)) {
            await deleteUnreferencedPhotos(photoStorage, collections).catch(
                ignorePhotoCleanupError,
            );
        }
    }

    function applySessionTimeouts(): Promise<void> {
        return commitChanges(
            closeTimedOutSessions(state.getState().collections, clock.getCurrentTime()),
        );
    }

    async function applyOperation<Input>(operation: Operation<Input>, input: Input): Promise<void> {
        await applySessionTimeouts();
        const context = { now: clock.getCurrentTime(), generateId };
        await commitChanges(operation(state.getState().collections, input, context));
    }

    return { enqueueTask, applyOperation, applySessionTimeouts };
}
