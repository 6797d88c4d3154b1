import { screen } from '@testing-library/react-native';
import { createBaselineFixture } from '../fixtures/trailBikeFixtures';
import { getButton, pressButtons, queryButton } from '../support/interactions';
import { openSavedSetups } from '../support/openScreens';
import { getStoredCollections } from '../support/renderApp';

describe('protected baseline', () => {
    it('blocks the delete, names the condition and offers both alternatives', async () => {
        const services = await openSavedSetups(createBaselineFixture());
        await pressButtons('Delete Dry rocky baseline');
        expect(screen.getByText(/is the baseline for Dry rocky/)).toBeOnTheScreen();
        expect(getButton('Pick another baseline')).toBeOnTheScreen();
        expect(getButton('Clear baseline')).toBeOnTheScreen();
        expect(queryButton('Delete')).not.toBeOnTheScreen();
        expect(getStoredCollections(services).setups).toHaveLength(1);
    });
});
