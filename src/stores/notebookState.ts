import type { StoreApi } from 'zustand/vanilla';
import type { Collections } from '../models/collections';

export interface NotebookState {
    loadStatus: 'loading' | 'ready' | 'failed';
    loadError: unknown;
    /** Committed data only. Unsaved edits live in the screens. */
    collections: Collections;
}

export type NotebookStateApi = StoreApi<NotebookState>;
