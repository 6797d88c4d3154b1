import { fireEventAsync, screen } from '@testing-library/react-native';
import { createSessionFixture } from '../fixtures/trailBikeFixtures';
import { setAppState } from '../support/deviceEvents';
import { getButton, pressButtons, selectOption } from '../support/interactions';
import { openRunEditor, openScreen, openSession } from '../support/openScreens';
import { getStoredCollections } from '../support/renderApp';

describe('run editor', () => {
    it('logs and rates a one-click change in four taps from the Garage', async () => {
        const services = await openScreen(createSessionFixture({ 'shock.LSR': 10 }));
        await pressButtons('Add run', 'Increase shock LSR', 'Save');
        await selectOption('Overall 4 of 5');
        expect(getStoredCollections(services).runs.at(-1)).toMatchObject({
            index: 2,
            changedFields: ['shock.LSR'],
            ratings: { overall: 4 },
        });
    });

    it('clears a held count that the previous run left unset', async () => {
        await openRunEditor(createSessionFixture({ 'fork.HSC': null }));
        await pressButtons('Increase fork HSC');
        await fireEventAsync(screen.getByLabelText('Fork HSC, 1 of 8'), 'longPress');
        expect(screen.getByText('No change from run 1')).toBeOnTheScreen();
    });

    it('reports no change after loading a pressure that displays the same', async () => {
        await openRunEditor(createSessionFixture({ pressureFront: 87.0228 }));
        await pressButtons('Load values', 'Baseline');
        expect(screen.getByText('No change from run 1')).toBeOnTheScreen();
    });

    it('compares rows with the baseline and the summary with the previous run', async () => {
        await openRunEditor(createSessionFixture({ 'fork.LSC': 10 }));
        await pressButtons('Increase fork LSC', 'Increase fork LSC');
        expect(screen.getByText('baseline 8')).toBeOnTheScreen();
        expect(screen.getByText('2 clicks more open than run 1')).toBeOnTheScreen();
    });

    it('loads the baseline, and notes a single change from it on the saved run', async () => {
        await openRunEditor(createSessionFixture({ 'fork.LSC': 10 }));
        await pressButtons('Load values', 'Baseline', 'Increase fork LSR', 'Save');
        expect(screen.getByText('LSC F 10→8')).toBeOnTheScreen();
        expect(screen.getByText('1 change from baseline')).toBeOnTheScreen();
    });

    it('loads the values of an earlier run', async () => {
        await openRunEditor(createSessionFixture({ 'fork.LSC': 10 }, { 'fork.LSC': 12 }));
        await pressButtons('Load values', 'Run 1');
        expect(screen.getByLabelText('Fork LSC, 10 of 16')).toBeOnTheScreen();
    });
});

describe('a session that times out while the editor is open', () => {
    it('offers a new session on return to the foreground', async () => {
        const services = await openRunEditor();
        await pressButtons('Increase fork LSC');
        services.clock.advanceHours(24);
        await setAppState('active');
        expect(screen.getByLabelText('Fork LSC, 9 of 16')).toBeOnTheScreen();
        expect(getButton('Save in a new session')).toBeEnabled();
    });

    it('refuses Save with the reason', async () => {
        const services = await openRunEditor();
        services.clock.advanceHours(24);
        await pressButtons('Save');
        expect(screen.getByText(/^This session has closed/)).toBeOnTheScreen();
    });

    it('stores the edits as run 1 of a new session', async () => {
        const services = await openSession(createSessionFixture({ 'fork.LSC': 10 }));
        await pressButtons('Add run', 'Increase fork LSC');
        services.clock.advanceHours(24);
        await pressButtons('Save', 'Save in a new session');
        const { sessions, runs } = getStoredCollections(services);
        expect(sessions).toMatchObject([{ state: 'closed' }, { state: 'open' }]);
        expect(runs.at(-1)).toMatchObject({ sessionId: sessions[1]?.id, index: 1 });
        expect(screen.getByText('LSC F 8→11')).toBeOnTheScreen();
    });
});
