import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { updatePrefs } from '../../src/models/operations/prefsOperations';
import { createBaselineFixture, createBikeFixture } from '../fixtures/trailBikeFixtures';
import { showKeyboard } from '../support/deviceEvents';
import { fillFields, getButton, pressButtons } from '../support/interactions';
import { openSag, openScreen } from '../support/openScreens';
import { getStoredCollections } from '../support/renderApp';

describe('sag screen', () => {
    it('shows the percentage of one valid end', async () => {
        await openSag();
        await fillFields({ 'Front measured': '37.5' });
        expect(
            screen.getByRole('img', { name: /Front 25.0 percent, rear not measured/ }),
        ).toBeOnTheScreen();
    });

    it('disables Save without an error for an untouched end', async () => {
        await openSag();
        await fillFields({ 'Front measured': '37.5' });
        expect(screen.queryByText(/^(Enter|Must|Can’t)/)).not.toBeOnTheScreen();
        expect(getButton('Save')).toBeDisabled();
    });

    it('saves the difference of two eye-to-eye lengths as the rear measurement', async () => {
        const services = await openSag();
        await pressButtons(/eye to eye/);
        await fillFields({
            'Front measured': '37.5',
            'Eye to eye, unloaded': '230',
            'Eye to eye, loaded': '212',
        });
        expect(screen.getByLabelText('Rear measured')).toHaveDisplayValue('18');
        await pressButtons('Save');
        expect(getStoredCollections(services).sagReadings).toMatchObject([
            { rearMeasuredMm: 18, rearPct: 30 },
        ]);
    });

    it('takes a front-only reading for a hardtail', async () => {
        const services = await openSag(createBikeFixture({ shock: null }));
        await fillFields({ 'Front measured': '30' });
        expect(screen.queryByLabelText(/rear/i)).not.toBeOnTheScreen();
        expect(screen.queryByText('Difference')).not.toBeOnTheScreen();
        await pressButtons('Save');
        expect(getStoredCollections(services).sagReadings).toMatchObject([
            { frontPct: 20, rearPct: null },
        ]);
    });

    it('takes inches and stores millimetres without drift', async () => {
        const fixture = createBikeFixture();
        fixture.builder.applyOperation(updatePrefs, { lengthUnit: 'in' });
        const services = await openSag(fixture);
        expect(screen.getByLabelText('Front travel')).toHaveDisplayValue('5.91');
        await fillFields({ 'Front measured': '5.91', 'Rear measured': '0.64' });
        await pressButtons('Save');
        expect(getStoredCollections(services).sagReadings).toMatchObject([
            { frontTravelMm: 150, frontPct: 100, rearStrokeMm: 60, rearMeasuredMm: 16.256 },
        ]);
    });

    it('shows the pressures of the linked baseline with the saved reading', async () => {
        await openSag(createBaselineFixture());
        await fillFields({ 'Front measured': '37.5', 'Rear measured': '18' });
        await pressButtons('Link a setup', 'Dry rocky baseline', 'Save', 'Latest sag');
        expect(screen.getByText(/87 psi front, 195 psi rear/)).toBeOnTheScreen();
    });

    it('drops the chart and keeps both percentages while the keyboard is open', async () => {
        await openSag();
        await showKeyboard();
        await fillFields({ 'Front measured': '37.5', 'Rear measured': '18' });
        expect(screen.queryByRole('img', { name: /^Sag chart/ })).not.toBeOnTheScreen();
        expect(screen.getByText('25.0%')).toBeOnTheScreen();
        expect(screen.getByText('30.0%')).toBeOnTheScreen();
    });
});

describe('sag history', () => {
    function openHistory() {
        const fixture = createBikeFixture();
        fixture.builder.addSagReading(fixture.bikeId, 30, 21);
        fixture.builder.now = addHours(fixture.builder.now, 1);
        fixture.builder.addSagReading(fixture.bikeId, 37.5, 18);
        return openScreen(fixture, 'Trail 29', 'Latest sag');
    }

    it('shows the trend and the change since the previous reading', async () => {
        await openHistory();
        expect(
            screen.getByRole('img', { name: /Front: 20.0%, 25.0%. Rear: 35.0%, 30.0%/ }),
        ).toBeOnTheScreen();
        expect(screen.getByText('Since previous: +5.0 front, −5.0 rear')).toBeOnTheScreen();
    });

    it('deletes the newest reading from the first row after confirmation', async () => {
        const services = await openHistory();
        await pressButtons(/^Delete reading/, 'Delete');
        expect(screen.queryByText('25.0%')).not.toBeOnTheScreen();
        expect(getStoredCollections(services).sagReadings).toMatchObject([{ frontPct: 20 }]);
    });
});
