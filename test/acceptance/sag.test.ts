import { screen } from '@testing-library/react-native';
import { fillFields, getButton } from '../support/interactions';
import { openSag } from '../support/openScreens';

describe('sag calculation', () => {
    it('shows both percentages and their difference', async () => {
        await openSag();
        await fillFields({ 'Front measured': '37.5', 'Rear stroke': '60', 'Rear measured': '18' });
        expect(screen.getByText('25.0%')).toBeOnTheScreen();
        expect(screen.getByText('30.0%')).toBeOnTheScreen();
        expect(screen.getByText('−5.0')).toBeOnTheScreen();
    });
});

describe('sag validation', () => {
    it('shows an error and disables Save when the measurement exceeds the travel', async () => {
        await openSag();
        await fillFields({ 'Front measured': '160', 'Rear measured': '18' });
        expect(screen.getByText('Can’t be more than the 150 mm travel')).toBeOnTheScreen();
        expect(getButton('Save')).toBeDisabled();
    });
});
