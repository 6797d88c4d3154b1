import { screen } from '@testing-library/react-native';
import { createBikeFixture, createSessionFixture } from '../fixtures/trailBikeFixtures';
import {
    doubleTapButton,
    fillFields,
    getButton,
    pressButtons,
    selectOption,
} from '../support/interactions';
import { openScreen, openSession } from '../support/openScreens';
import { getStoredCollections } from '../support/renderApp';

function createRatedSessionFixture() {
    const { builder, sessionId } = createSessionFixture();
    builder.addRun(sessionId, {}, { overall: 3 });
    builder.addRun(sessionId, { 'fork.LSC': 10 }, { overall: 4 });
    builder.addRun(sessionId, { 'fork.LSR': 9 });
    return { builder };
}

describe('New Session', () => {
    it('leads a bike without conditions through the baseline editor to the session', async () => {
        await openScreen(createBikeFixture(), 'Trail 29', 'New Session');
        await fillFields({ 'Condition name': 'Wet roots' });
        expect(getButton('Save and start session')).toBeDisabled();
        await pressButtons('Increase fork LSC', 'Save and start session');
        expect(screen.getByRole('heading', { name: 'Ready for run 1' })).toBeOnTheScreen();
    });

    it('resumes the open session', async () => {
        const services = await openScreen(createSessionFixture({}), 'Trail 29', 'New Session');
        await pressButtons('Resume session');
        expect(getButton('End session')).toBeOnTheScreen();
        expect(services.repository.commitCount).toBe(0);
    });

    it('ends the open session and starts one other, on a double tap too', async () => {
        const services = await openScreen(createSessionFixture({}), 'Trail 29', 'New Session');
        await pressButtons('End it and start another');
        await doubleTapButton('Dry rocky');
        expect(getStoredCollections(services).sessions).toMatchObject([
            { state: 'closed' },
            { state: 'open' },
        ]);
    });
});

describe('bracket chart', () => {
    it('plots the field changed last, without runs that differ in another field', async () => {
        await openSession(createRatedSessionFixture());
        expect(screen.getByRole('img', { name: /^Overall rating/ })).toHaveAccessibleName(
            'Overall rating by LSR F. Run 2 at 7: 4. Run 3 at 9: not rated.',
        );
    });

    it('plots the field that the rider picks', async () => {
        await openSession(createRatedSessionFixture());
        await selectOption('LSC F');
        expect(screen.getByRole('img', { name: /^Overall rating/ })).toHaveAccessibleName(
            'Overall rating by LSC F. Run 1 at 8: 3. Run 2 at 10: 4.',
        );
    });
});

describe('session summary', () => {
    beforeEach(async () => {
        await openSession(createRatedSessionFixture());
        await pressButtons('End session', 'End session');
    });

    it('shows the values tried and the average of the rated runs', () => {
        expect(screen.getByText('8 · 10')).toBeOnTheScreen();
        expect(screen.getByText('7 · 9')).toBeOnTheScreen();
        expect(screen.getByText('3.5')).toBeOnTheScreen();
    });

    it('lists the changes from the last run back to the baseline', () => {
        expect(screen.getByText('LSC F 10→8')).toBeOnTheScreen();
        expect(screen.getByText('LSR F 9→7')).toBeOnTheScreen();
    });
});

describe('deleting a session', () => {
    it('states its run count in the confirmation', async () => {
        await openScreen(createRatedSessionFixture(), /^Open session/, 'Delete session');
        expect(screen.getByText('3 runs')).toBeOnTheScreen();
    });

    it('removes it from the list of sessions', async () => {
        await openScreen(createRatedSessionFixture(), 'Trail 29', 'All sessions', 'Dry rocky');
        await pressButtons('Delete session', 'Delete');
        expect(screen.getByRole('heading', { name: 'No sessions yet' })).toBeOnTheScreen();
    });
});
