import { EMPTY_COLLECTIONS } from '../models/collections';
import type { DataServices } from '../services/types';
import type { NotebookStateApi } from './notebookState';
import type { TransactionQueue } from './transactionQueue';

export interface LifecycleActions {
    /** Never rejects: a failure is reported through `loadStatus` and `loadError`. */
    loadNotebook: () => Promise<void>;
    checkSessionTimeouts: () => Promise<void>;
}

export function createLifecycleActions(
    { repository }: DataServices,
    state: NotebookStateApi,
    { enqueueTask, applySessionTimeouts }: TransactionQueue,
): LifecycleActions {
    // A failed write must not block reading. The next save repeats the check and reports the error.
    const tryApplySessionTimeouts = (): Promise<void> =>
        applySessionTimeouts().catch(() => undefined);

    async function loadNotebook(): Promise<void> {
        try {
            const storedCollections = await repository.loadCollections();
            state.setState({ collections: { ...EMPTY_COLLECTIONS, ...storedCollections } });
            await tryApplySessionTimeouts();
            state.setState({ loadStatus: 'ready', loadError: null });
        } catch (loadError) {
            state.setState({ loadStatus: 'failed', loadError, collections: EMPTY_COLLECTIONS });
        }
    }

    return {
        loadNotebook: () => enqueueTask(loadNotebook),
        checkSessionTimeouts: () => enqueueTask(tryApplySessionTimeouts),
    };
}
