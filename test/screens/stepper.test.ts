import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { updatePrefs } from '../../src/models/operations/prefsOperations';
import {
    createBaselineFixture,
    createBikeFixture,
    createSessionFixture,
} from '../fixtures/trailBikeFixtures';
import { fillFields, getButton, pressButtons, selectOption } from '../support/interactions';
import { openBikeForm, openRunEditor, openSag, openScreen } from '../support/openScreens';
import { advanceTimers, getStoredCollections } from '../support/renderApp';

const REPEAT_INTERVAL_MS = 120;

async function holdButton(name: string, intervalCount: number) {
    const button = getButton(name);
    await fireEventAsync(button, 'longPress');
    for (let index = 0; index < intervalCount; index += 1) {
        await advanceTimers(REPEAT_INTERVAL_MS);
    }
    await fireEventAsync(button, 'pressOut');
}

describe('stepper', () => {
    it('repeats while held and stops on release', async () => {
        await openRunEditor();
        await holdButton('Increase fork LSC', 3);
        await advanceTimers(1_000);
        expect(screen.getByLabelText('Fork LSC, 12 of 16')).toBeOnTheScreen();
    });

    it('plays one haptic tick per click and none past maxClicks', async () => {
        const { haptics } = await openRunEditor();
        await holdButton('Increase fork HSC', 6);
        expect(screen.getByText('HSC F 5→8')).toBeOnTheScreen();
        expect(haptics.tickCount).toBe(3);
    });

    it('clears a held count in the baseline editor', async () => {
        await openScreen(createBaselineFixture(), 'Trail 29', 'Dry rocky');
        await fireEventAsync(screen.getByLabelText('Fork LSC, 8 of 16'), 'longPress');
        expect(screen.getByLabelText('Fork LSC, not set')).toBeOnTheScreen();
    });

    it('keeps a held count in the run editor', async () => {
        await openRunEditor();
        await fireEventAsync(screen.getByLabelText('Fork LSC, 8 of 16'), 'longPress');
        expect(screen.getByLabelText('Fork LSC, 8 of 16')).toBeOnTheScreen();
    });

    it('announces its new value to screen readers', async () => {
        await openRunEditor();
        await pressButtons('Decrease fork LSC');
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('7 of 16');
    });

    it('steps an unset value up to 1 or down to 0, and leaves the others unset', async () => {
        const services = await openScreen(createBikeFixture(), 'Trail 29', 'Add condition');
        await fillFields({ 'Condition name': 'Wet roots' });
        await pressButtons('Increase fork LSC', 'Decrease fork LSR', 'Save');
        const [setup] = getStoredCollections(services).setups;
        expect(setup?.clicks).toEqual({ 'fork.LSC': 1, 'fork.LSR': 0 });
        expect(setup).toMatchObject({ pressureFront: null, tokensFront: null });
    });

    it('flags a value above a lowered maxClicks until it is stepped down to the limit', async () => {
        await openBikeForm(createBaselineFixture());
        await fillFields({ 'Fork LSC max clicks': '5' });
        await pressButtons('Save', 'Dry rocky');
        expect(screen.getByText(/current max clicks/)).toBeOnTheScreen();
        expect(getButton('Increase fork LSC')).toBeDisabled();

        await pressButtons('Decrease fork LSC');
        expect(screen.getByLabelText('Fork LSC, 5 of 5')).toBeOnTheScreen();
        expect(screen.queryByText(/current max clicks/)).not.toBeOnTheScreen();
    });

    it('returns to the stored psi after an increment and a decrement in bar', async () => {
        const fixture = createSessionFixture();
        fixture.builder.applyOperation(updatePrefs, { pressureUnit: 'bar' });
        const services = await openRunEditor(fixture);
        await pressButtons('Increase fork pressure');
        expect(screen.getByLabelText('Fork pressure')).toHaveDisplayValue('6.05');
        await pressButtons('Decrease fork pressure', 'Save');
        const { runs, setups } = getStoredCollections(services);
        expect(runs).toMatchObject([{ changedFields: [] }]);
        expect(setups.at(-1)?.pressureFront).toBe(87);
    });

    it('disables Save and marks the tab of an end with an invalid pressure', async () => {
        await openRunEditor();
        await fillFields({ 'Fork pressure': '401' });
        expect(screen.getByText('Enter 0 to 400 psi')).toBeOnTheScreen();
        await selectOption('Shock');
        expect(screen.getByRole('radio', { name: 'Fork · check value' })).toBeOnTheScreen();
        expect(getButton('Save')).toBeDisabled();
    });

    it('rejects an empty pressure if the previous setup has one', async () => {
        await openRunEditor();
        await fillFields({ 'Fork pressure': '' });
        expect(screen.getByText('Enter a number in psi')).toBeOnTheScreen();
        expect(getButton('Save')).toBeDisabled();
    });

    it('gives an invalid pressure as the reason for a disabled Save', async () => {
        await openRunEditor();
        await fillFields({ 'Fork pressure': '401' });
        expect(screen.getByText('Check the marked value to save')).toBeOnTheScreen();
    });
});

describe('wake lock', () => {
    it.each([
        ['run editor', () => openRunEditor()],
        ['baseline editor', () => openScreen(createBikeFixture(), 'Trail 29', 'Add condition')],
        ['sag screen', () => openSag()],
    ])('is held only while the %s is open', async (_screenName, openEditor) => {
        const { wakeLock } = await openEditor();
        expect(wakeLock.activeLockCount).toBe(1);
        await pressButtons('Back');
        expect(wakeLock.activeLockCount).toBe(0);
    });
});
