import { screen } from '@testing-library/react-native';
import { createSessionFixture } from '../fixtures/trailBikeFixtures';
import { getButton, pressButtons, selectRuns } from '../support/interactions';
import { openSession } from '../support/openScreens';

async function openComparison() {
    const { builder, conditionId, sessionId } = createSessionFixture({});
    builder.addRun(sessionId, { 'fork.LSC': 10 }, { overall: 4, impression: 'Calmer hands' });
    builder.addRun(builder.startSession(conditionId), { 'fork.LSC': 12 }, { overall: 2 });
    await openSession({ builder });
    await pressButtons('Compare');
    await selectRuns(1, 2);
    await pressButtons('Compare 2 runs');
}

describe('run comparison', () => {
    it('accepts two to four runs', async () => {
        await openSession(createSessionFixture({}, {}, {}, {}, {}));
        await pressButtons('Compare');
        await selectRuns(1);
        expect(getButton('Choose 2 to 4 runs')).toBeDisabled();
        await selectRuns(2, 3, 4);
        expect(getButton('Compare 4 runs')).toBeEnabled();
        expect(screen.getByRole('checkbox', { name: 'Run 5' })).toBeDisabled();
    });

    it('shows runs of two sessions side by side and marks their differences', async () => {
        await openComparison();
        expect(screen.getByLabelText('LSC: 10; 12, differs')).toBeOnTheScreen();
        expect(screen.getByLabelText('Overall: 4; 2, differs')).toBeOnTheScreen();
        expect(screen.getByLabelText('Pressure, psi: 87; 87')).toBeOnTheScreen();
        expect(screen.getByText('Calmer hands')).toBeOnTheScreen();
    });

    it('hides equal rows with the differences-only filter', async () => {
        await openComparison();
        await pressButtons('Show differences only');
        expect(screen.getByLabelText('LSC: 10; 12, differs')).toBeOnTheScreen();
        expect(screen.queryByLabelText(/^Pressure/)).not.toBeOnTheScreen();
    });
});
