import { BIKE_SPEC, createValues, FORK_SPEC } from '../../models/__tests__/notebookFixtures';
import { createStoreFixture, type StoreFixture } from './storeFixtures';

let store: StoreFixture;

beforeEach(async () => {
    store = await createStoreFixture();
});

function addRun(clickCount = 10): Promise<void> {
    return store.actions.addRun({
        sessionId: store.sessionId,
        values: createValues({ 'fork.LSC': clickCount }),
    });
}

/** Keeps the next commit pending until the returned function is called. */
function deferNextCommit(): () => void {
    let resolveCommit!: () => void;
    const commit = new Promise<void>((resolve) => {
        resolveCommit = resolve;
    });
    jest.spyOn(store.services.repository, 'commitChanges').mockReturnValueOnce(commit);
    return resolveCommit;
}

function flushPromises(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, 0));
}

describe('concurrent actions', () => {
    it('run in call order, each on the state left by the one before', async () => {
        await Promise.all([addRun(10), addRun(10), addRun(6)]);

        expect(store.getCollections().runs).toMatchObject([
            { index: 1, changedFields: ['fork.LSC'] },
            { index: 2, changedFields: [] },
            { index: 3, changedFields: ['fork.LSC'] },
        ]);
    });

    it('start no commit while another is pending', async () => {
        const resolveCommit = deferNextCommit();

        const results = Promise.all([addRun(), addRun()]);
        await flushPromises();

        expect(store.services.repository.commitChanges).toHaveBeenCalledTimes(1);
        resolveCommit();
        await results;
        expect(store.services.repository.commitChanges).toHaveBeenCalledTimes(2);
    });

    it('continue after one of them is rejected', async () => {
        const results = await Promise.allSettled([addRun(-1), addRun(10)]);

        expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    });
});

describe('a commit', () => {
    it('changes the store only after it resolves', async () => {
        const resolveCommit = deferNextCommit();

        const result = addRun();
        await flushPromises();

        expect(store.getCollections().runs).toHaveLength(0);
        resolveCommit();
        await result;
        expect(store.getCollections().runs).toHaveLength(1);
    });

    it('contains only prefs after a unit switch', async () => {
        const commitChanges = jest.spyOn(store.services.repository, 'commitChanges');

        await store.actions.updatePrefs({ pressureUnit: 'bar' });

        expect(commitChanges.mock.calls).toEqual([
            [{ prefs: expect.objectContaining({ pressureUnit: 'bar', lengthUnit: 'mm' }) }],
        ]);
    });

    it('contains a part swap together with its timeline event', async () => {
        const fork = { ...FORK_SPEC, model: 'Lyrik' };

        await store.actions.saveBike({
            ...BIKE_SPEC,
            bikeId: store.bikeId,
            fork,
            shouldAddToTimeline: true,
        });

        expect(store.services.repository).toMatchObject({
            commitCount: 1,
            storedCollections: {
                components: [fork, { end: 'shock' }],
                serviceEvents: [{ type: 'partSwap' }],
            },
        });
    });

    it('contains the whole cascade of a bike deletion', async () => {
        await store.actions.deleteBike(store.bikeId);

        expect(store.services.repository).toMatchObject({
            commitCount: 1,
            storedCollections: {
                bikes: [],
                components: [],
                conditions: [],
                setups: [],
                sessions: [],
            },
        });
    });

    it('is skipped for an action that changes nothing', async () => {
        await store.actions.discardRunDraft(store.sessionId);

        expect(store.services.repository.commitCount).toBe(0);
    });
});

describe('a failed commit', () => {
    beforeEach(() => {
        store.services.repository.shouldFailWrites = true;
    });

    it('rejects the action and leaves the store unchanged', async () => {
        const previousCollections = store.getCollections();

        await expect(addRun()).rejects.toThrow('write failure');

        expect(store.getCollections()).toBe(previousCollections);
        expect(store.getCollections()).toEqual(store.services.repository.storedCollections);
    });

    it('creates one record when the action is retried', async () => {
        await expect(addRun()).rejects.toThrow('write failure');
        store.services.repository.shouldFailWrites = false;

        await addRun();

        expect(store.getCollections().runs).toMatchObject([{ index: 1 }]);
    });
});
