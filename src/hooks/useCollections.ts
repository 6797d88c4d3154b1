import { useState } from 'react';
import { useStore } from 'zustand';
import type { Collections, RecordCollections } from '../models/collections';
import type { Prefs } from '../models/prefs';
import { findRecord } from '../models/records';
import type { NotebookState } from '../stores/notebookState';
import { useAppContext } from './useAppContext';

export function useNotebookSelector<Selection>(
    selector: (state: NotebookState) => Selection,
): Selection {
    return useStore(useAppContext().store.state, selector);
}

export function useCollections(): Collections {
    return useNotebookSelector((state) => state.collections);
}

export function usePrefs(): Prefs {
    return useNotebookSelector((state) => state.collections.prefs);
}

/**
 * Returns the newest collections that contain the record. A screen that deletes its own record
 * keeps its content until its exit transition ends.
 */
export function useCollectionsWith(
    collectionName: keyof RecordCollections,
    recordId: string,
): Collections {
    const collections = useCollections();
    const [retainedCollections, setRetainedCollections] = useState(collections);
    const hasRecord = findRecord<{ id: string }>(collections[collectionName], recordId) !== null;
    if (hasRecord && retainedCollections !== collections) {
        setRetainedCollections(collections);
    }
    return hasRecord ? collections : retainedCollections;
}
