import type { Collections } from '../../src/models/collections';
import { createNotebookStore, type NotebookStore } from '../../src/stores/notebookStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export interface LoadedStore extends NotebookStore {
    services: FakeServices;
    getCollections: () => Collections;
}

/** Creates the app's store on fake services and waits for its initial load. */
export async function createLoadedStore(services = createFakeServices()): Promise<LoadedStore> {
    const store = createNotebookStore(services);
    await store.actions.loadNotebook();
    return { ...store, services, getCollections: () => store.state.getState().collections };
}
