import { createStore } from 'zustand/vanilla';
import { EMPTY_COLLECTIONS } from '../models/collections';
import type { DataServices } from '../services/types';
import { createLifecycleActions, type LifecycleActions } from './lifecycleActions';
import type { NotebookState, NotebookStateApi } from './notebookState';
import { createPhotoActions, type PhotoActions } from './photoActions';
import { createRecordActions, type RecordActions } from './recordActions';
import { createReplacementActions, type ReplacementActions } from './replacementActions';
import { createTransactionQueue } from './transactionQueue';

export type NotebookActions = LifecycleActions & RecordActions & PhotoActions & ReplacementActions;

export interface NotebookStore {
    state: NotebookStateApi;
    actions: NotebookActions;
}

export function createNotebookStore(services: DataServices): NotebookStore {
    const state = createStore<NotebookState>(() => ({
        loadStatus: 'loading',
        loadError: null,
        collections: EMPTY_COLLECTIONS,
    }));
    const queue = createTransactionQueue(services, state);
    return {
        state,
        actions: {
            ...createLifecycleActions(services, state, queue),
            ...createRecordActions(queue),
            ...createPhotoActions(services, queue),
            ...createReplacementActions(services, state, queue),
        },
    };
}
