import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { endSession } from '../../src/models/operations/sessionOperations';
import { createSessionFixture } from '../fixtures/trailBikeFixtures';
import { setAppState } from '../support/deviceEvents';
import {
    fillFields,
    getButton,
    pressButtons,
    queryButton,
    selectOption,
} from '../support/interactions';
import { openNewestRun, openScreen, openSession } from '../support/openScreens';
import { getStoredCollections } from '../support/renderApp';

async function openMiddleRun() {
    await openSession(createSessionFixture({}, { 'fork.LSC': 10 }, { 'fork.LSC': 12 }));
    await pressButtons('Run 2');
}

describe('run screen', () => {
    it('relabels the following run after an edit', async () => {
        await openMiddleRun();
        await pressButtons('Edit setup', 'Decrease fork LSC', 'Save', 'Back');
        expect(screen.getByText('LSC F 8→9')).toBeOnTheScreen();
        expect(screen.getByText('LSC F 9→12')).toBeOnTheScreen();
    });

    it('keeps the run numbers and relabels the following run after a delete', async () => {
        await openMiddleRun();
        await pressButtons('Delete run', 'Delete');
        expect(screen.queryByText('Run 2')).not.toBeOnTheScreen();
        expect(screen.getByText('Run 3')).toBeOnTheScreen();
        expect(screen.getByText('LSC F 8→12')).toBeOnTheScreen();
    });

    it('states that a delete closes a session with no other run in 24 hours', async () => {
        const fixture = createSessionFixture({});
        fixture.builder.now = addHours(fixture.builder.now, 20);
        fixture.builder.addRun(fixture.sessionId);
        const { clock } = await openNewestRun(fixture);
        clock.advanceHours(24);
        await pressButtons('Delete run');
        expect(screen.getByText(/The session will close/)).toBeOnTheScreen();
    });

    it('states no session timeout if a recent run remains after a delete', async () => {
        await openNewestRun(createSessionFixture({}, {}));
        await pressButtons('Delete run');
        expect(screen.getByText(/keep their numbers\.$/)).toBeOnTheScreen();
    });

    it('lists the differences from the baseline before a promotion', async () => {
        await openNewestRun(createSessionFixture({ 'fork.LSC': 10 }, { pressureFront: 85 }));
        await pressButtons('Promote to baseline');
        expect(screen.getByText('LSC F 8→10')).toBeOnTheScreen();
        expect(screen.getByText('Pressure F 87→85 psi')).toBeOnTheScreen();
    });

    it('shows a saved impression in the session', async () => {
        await openNewestRun(createSessionFixture({}));
        await fillFields({ Impression: 'Calmer hands' });
        await pressButtons('Save impression', 'Back');
        expect(screen.getByText('Calmer hands')).toBeOnTheScreen();
    });

    it('stores a typed impression on entering the background', async () => {
        const services = await openNewestRun(createSessionFixture({}));
        await fillFields({ Impression: 'Calmer hands' });
        await setAppState('background');
        expect(getStoredCollections(services).runs[0]?.impression).toBe('Calmer hands');
    });

    it('allows only ratings and promotion in a closed session', async () => {
        const fixture = createSessionFixture({ 'fork.LSC': 10 });
        fixture.builder.applyOperation(endSession, fixture.sessionId);
        await openScreen(fixture, 'Trail 29', 'Run 1');
        await selectOption('Comfort 2 of 5');
        expect(screen.getByRole('radio', { name: 'Comfort 2 of 5' })).toBeChecked();
        expect(getButton('Promote to baseline')).toBeEnabled();
        expect(queryButton(/Edit setup|Delete run/)).not.toBeOnTheScreen();
        expect(screen.queryByLabelText('Impression')).not.toBeOnTheScreen();
    });
});

describe('ratings', () => {
    it('stores each of the five ratings as it is tapped', async () => {
        const services = await openNewestRun(createSessionFixture({}));
        for (const name of ['Traction 1', 'Support 2', 'Comfort 3', 'Bottom-out 4', 'Overall 5']) {
            await selectOption(`${name} of 5`);
        }
        expect(getStoredCollections(services).runs[0]?.ratings).toEqual({
            traction: 1,
            support: 2,
            comfort: 3,
            bottomOut: 4,
            overall: 5,
        });
    });

    it('shows "Not rated" after the only rating is cleared', async () => {
        await openNewestRun(createSessionFixture({}));
        await selectOption('Traction 4 of 5');
        await pressButtons('Clear traction rating', 'Back');
        expect(screen.getByText('Not rated')).toBeOnTheScreen();
    });

    it("corrects the overall rating on the newest run's card", async () => {
        const services = await openSession(createSessionFixture({}));
        await selectOption('Overall 4 of 5');
        await selectOption('Overall 3 of 5');
        expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Overall 3 of 5');
        expect(getStoredCollections(services).runs[0]?.ratings).toEqual({ overall: 3 });
    });
});
