import { createLoadedStore } from '../../../test/support/loadedStore';
import { createValues, matchRuleViolation } from '../../models/__tests__/notebookFixtures';
import { createStoreFixture, getSessionStateAt, type StoreFixture } from './storeFixtures';

let store: StoreFixture;

beforeEach(async () => {
    store = await createStoreFixture(new Date('2027-01-09T10:00:00Z'));
});

function addRun(): Promise<void> {
    return store.actions.addRun({ sessionId: store.sessionId, values: createValues() });
}

describe('an open session', () => {
    it('closes exactly 24 hours after startedAt if it has no run', async () => {
        expect(await getSessionStateAt(store, '2027-01-10T09:59:59.999Z')).toBe('open');
        expect(await getSessionStateAt(store, '2027-01-10T10:00:00.000Z')).toBe('closed');
    });

    it('closes exactly 24 hours after its newest run', async () => {
        await addRun();
        store.services.clock.advanceHours(5);
        await addRun();

        expect(await getSessionStateAt(store, '2027-01-10T14:59:59.999Z')).toBe('open');
        expect(await getSessionStateAt(store, '2027-01-10T15:00:00.000Z')).toBe('closed');
    });

    it('is not extended by an edit or a rating', async () => {
        await addRun();
        const runId = store.getCollections().runs[0]!.id;
        store.services.clock.advanceHours(23);

        await store.actions.editRun({ runId, values: createValues({ 'fork.LSC': 9 }) });
        await store.actions.rateRun({ runId, key: 'overall', value: 4 });

        expect(await getSessionStateAt(store, '2027-01-10T10:00:00Z')).toBe('closed');
    });

    it('stays open if the clock is set back', async () => {
        expect(await getSessionStateAt(store, '2027-01-01T10:00:00Z')).toBe('open');
    });
});

describe('a timed-out session', () => {
    beforeEach(() => {
        store.services.clock.advanceHours(24);
    });

    it('is stored as closed at launch', async () => {
        const { services } = await createLoadedStore(store.services);

        expect(services.repository.storedCollections.sessions).toMatchObject([{ state: 'closed' }]);
    });

    it('does not block the launch if closing it cannot be written', async () => {
        store.services.repository.shouldFailWrites = true;

        const { state } = await createLoadedStore(store.services);

        expect(state.getState().loadStatus).toBe('ready');
    });

    it('closes on save and refuses the run', async () => {
        await expect(addRun()).rejects.toThrow(matchRuleViolation(/has closed/));

        expect(store.getCollections()).toMatchObject({ sessions: [{ state: 'closed' }], runs: [] });
    });

    it('still accepts the draft of an open editor', async () => {
        const runDraft = { sessionId: store.sessionId, values: createValues({ 'fork.LSC': 9 }) };

        await store.actions.saveRunDraft(runDraft);

        expect(store.getCollections()).toMatchObject({ sessions: [{ state: 'closed' }], runDraft });
    });
});
