import { screen } from '@testing-library/react-native';
import { createBaselineFixture } from '../fixtures/trailBikeFixtures';
import { openTab, pressButtons, selectOption } from '../support/interactions';
import { getStoredCollections, renderApp } from '../support/renderApp';

describe('unit switch', () => {
    it('displays 87 psi as 6.0 bar and keeps the stored value through a save', async () => {
        const { collections } = createBaselineFixture().builder;
        const services = await renderApp(collections);
        await openTab('Settings');
        await selectOption('bar');
        await openTab('Garage');
        await pressButtons('Trail 29', 'Dry rocky');
        expect(screen.getByLabelText('Fork pressure')).toHaveDisplayValue('6.0');
        expect(screen.getByText('bar')).toBeOnTheScreen();
        await pressButtons('Save');
        expect(getStoredCollections(services).setups).toMatchObject([{ pressureFront: 87 }]);
    });
});
