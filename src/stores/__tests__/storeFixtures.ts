import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createLoadedStore, type LoadedStore } from '../../../test/support/loadedStore';
import { NotebookFixture } from '../../models/__tests__/notebookFixtures';
import { getRecord } from '../../models/records';

export interface StoreFixture extends LoadedStore {
    bikeId: string;
    sessionId: string;
}

/** Loads a `NotebookFixture` whose session starts at `startedAt`, with the clock at that time. */
export async function createStoreFixture(startedAt?: Date): Promise<StoreFixture> {
    const { collections, bikeId, sessionId, now } = new NotebookFixture(startedAt);
    const services = createFakeServices(collections);
    services.clock.setCurrentTime(now);
    return { ...(await createLoadedStore(services)), bikeId, sessionId };
}

/** Sets the clock to `time` and runs the timeout check of a return to the foreground. */
export async function getSessionStateAt(store: StoreFixture, time: string): Promise<string> {
    store.services.clock.setCurrentTime(new Date(time));
    await store.actions.checkSessionTimeouts();
    return getRecord(store.getCollections().sessions, store.sessionId).state;
}
