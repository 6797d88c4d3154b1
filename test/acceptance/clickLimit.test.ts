import { screen } from '@testing-library/react-native';
import { createComponentSpec } from '../../dev/sample/notebookBuilder';
import { createBikeFixture } from '../fixtures/trailBikeFixtures';
import { getButton, pressButtons } from '../support/interactions';
import { openScreen } from '../support/openScreens';

describe('click limit', () => {
    it('keeps the value and disables the increment button at maxClicks', async () => {
        const fixture = createBikeFixture({ fork: createComponentSpec({}, { LSC: 12 }) });
        fixture.builder.addCondition(fixture.bikeId, 'Dry rocky', { 'fork.LSC': 12 });
        await openScreen(fixture, 'Trail 29', 'Dry rocky');
        await pressButtons('Increase fork LSC');
        expect(screen.getByLabelText('Fork LSC, 12 of 12')).toBeOnTheScreen();
        expect(getButton('Increase fork LSC')).toBeDisabled();
    });
});
