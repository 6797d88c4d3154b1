import { createLoadedStore } from '../../../test/support/loadedStore';
import { createStoreFixture } from './storeFixtures';

describe('loadNotebook', () => {
    const loadError = new Error('Simulated load failure');

    it('loads a fresh install as an empty notebook with the disclaimer not accepted', async () => {
        const { state } = await createLoadedStore();

        expect(state.getState()).toMatchObject({
            loadStatus: 'ready',
            collections: { bikes: [], prefs: { isDisclaimerAccepted: false } },
        });
    });

    it('reports a load failure and writes nothing', async () => {
        const { services } = await createStoreFixture();
        services.repository.loadError = loadError;

        const { state } = await createLoadedStore(services);

        expect(state.getState()).toMatchObject({ loadStatus: 'failed', loadError });
        expect(services.repository.commitCount).toBe(0);
    });

    it('loads the stored data when it is retried after a failure', async () => {
        const { services, getCollections } = await createStoreFixture();
        services.repository.loadError = loadError;
        const { state, actions } = await createLoadedStore(services);
        services.repository.loadError = null;

        await actions.loadNotebook();

        expect(state.getState()).toMatchObject({
            loadStatus: 'ready',
            loadError: null,
            collections: getCollections(),
        });
    });
});
