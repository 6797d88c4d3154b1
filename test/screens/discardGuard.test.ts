import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createBaselineFixture, createSessionFixture } from '../fixtures/trailBikeFixtures';
import { pressHardwareBack } from '../support/deviceEvents';
import { fillFields, getButton, pressButtons } from '../support/interactions';
import { openRunEditor, openScreen, openSession } from '../support/openScreens';

const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

describe('discard guard', () => {
    it('keeps the edits on Keep editing', async () => {
        await openRunEditor();
        await pressButtons('Increase fork LSC', 'Back', 'Keep editing');
        expect(screen.getByLabelText('Fork LSC, 9 of 16')).toBeOnTheScreen();
    });

    it('does not ask after an edit was reverted', async () => {
        await openRunEditor();
        await pressButtons('Increase fork LSC', 'Decrease fork LSC', 'Back');
        expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
    });

    it('asks when the only edit to a baseline is an invalid pressure', async () => {
        await openScreen(createBaselineFixture(), 'Trail 29', 'Dry rocky');
        await fillFields({ 'Fork pressure': '850' });
        await pressButtons('Back');
        expect(getButton('Keep editing')).toBeOnTheScreen();
    });
});

describeOnAndroid("Android's back button", () => {
    it('asks before it discards edits', async () => {
        await openRunEditor();
        await pressButtons('Increase fork LSC');
        await pressHardwareBack();
        expect(getButton('Keep editing')).toBeOnTheScreen();
    });

    it('closes a dialog before the screen', async () => {
        await openSession(createSessionFixture());
        await pressButtons('End session');
        await pressHardwareBack();
        expect(screen.getByRole('heading', { name: 'Dry rocky' })).toBeOnTheScreen();
    });

    it('closes a sheet before the screen', async () => {
        await openRunEditor();
        await pressButtons('Load values');
        await pressHardwareBack();
        expect(screen.getByRole('heading', { name: 'Run 1' })).toBeOnTheScreen();
    });
});
