import { screen } from '@testing-library/react-native';
import { createComponentSpec } from '../../dev/sample/notebookBuilder';
import {
    createBaselineFixture,
    createBikeFixture,
    createSessionFixture,
} from '../fixtures/trailBikeFixtures';
import {
    fillFields,
    getButton,
    pressButtons,
    queryButton,
    selectOption,
    toggleSwitch,
} from '../support/interactions';
import { openBikeForm } from '../support/openScreens';
import { createNotebookBuilder, getStoredCollections } from '../support/renderApp';

describe('bike form', () => {
    it('shows the cause of an invalid number and disables Save', async () => {
        await openBikeForm();
        await fillFields({ 'Fork LSC max clicks': '61' });
        expect(screen.getByText('Enter a whole number from 1 to 60')).toBeOnTheScreen();
        expect(getButton('Save')).toBeDisabled();
    });

    it('refuses Hardtail, with the reason, once rear values are recorded', async () => {
        await openBikeForm(createBaselineFixture());
        await selectOption('Hardtail');
        expect(screen.getByText(/has shock settings or rear sag recorded/)).toBeOnTheScreen();
        await pressButtons('OK');
        expect(screen.getByRole('radio', { name: 'Full suspension' })).toBeChecked();
    });

    it('saves a hardtail although a hidden shock field is invalid', async () => {
        const services = await openBikeForm();
        await fillFields({ 'Shock stroke': '500' });
        await selectOption('Hardtail');
        await pressButtons('Save');
        expect(getStoredCollections(services).components).toMatchObject([{ end: 'fork' }]);
    });

    it('gives the setup editor a custom adjuster and omits a disabled one', async () => {
        await openBikeForm();
        await toggleSwitch('Fork HSC');
        await pressButtons('Add fork adjuster');
        await fillFields({
            'Fork adjuster 6 name': 'Bottom-out',
            'Fork Bottom-out max clicks': '4',
        });
        await pressButtons('Save', 'Add condition');
        expect(screen.getByLabelText('Fork bottom-out, not set')).toHaveTextContent(/of 4/);
        expect(queryButton('Increase fork HSC')).not.toBeOnTheScreen();
    });

    it('enables Save when a duplicate name is resolved on the other adjuster', async () => {
        await openBikeForm();
        await pressButtons('Add fork adjuster', 'Add fork adjuster');
        await fillFields({ 'Fork adjuster 6 name': 'Ramp', 'Fork adjuster 7 name': 'Ramp' });
        expect(screen.getByText('Another adjuster has this name')).toBeOnTheScreen();
        await fillFields({ 'Fork adjuster 6 name': 'Bottom-out' });
        expect(getButton('Save')).toBeEnabled();
    });

    it('refuses to remove a custom adjuster that has a recorded value', async () => {
        const fixture = createBikeFixture({ fork: createComponentSpec({}, { Ramp: 4 }) });
        fixture.builder.addCondition(fixture.bikeId, 'Dry rocky', { 'fork.Ramp': 2 });
        await openBikeForm(fixture);
        await pressButtons('Remove fork Ramp', 'OK');
        expect(screen.getByRole('switch', { name: 'Fork Ramp' })).toBeChecked();
    });

    it('counts the setups above a lowered maxClicks before saving', async () => {
        await openBikeForm(createSessionFixture({ 'fork.LSC': 10 }, { 'fork.LSC': 12 }));
        await fillFields({ 'Fork LSC max clicks': '9' });
        expect(screen.getByText(/below the clicks in 2 setups/)).toBeOnTheScreen();
    });
});

describe('part swap', () => {
    it('adds a timeline event in the same commit by default', async () => {
        const services = await openBikeForm();
        await fillFields({ 'Shock model': 'Vivid Air' });
        await pressButtons('Save');
        expect(getStoredCollections(services).serviceEvents).toMatchObject([
            { type: 'partSwap', component: 'shock' },
        ]);
        expect(services.repository.commitCount).toBe(1);
    });

    it('only marks the older baseline when Add to timeline is off', async () => {
        const services = await openBikeForm(createBaselineFixture());
        await fillFields({ 'Shock model': 'Vivid Air' });
        await toggleSwitch('Add to timeline');
        await pressButtons('Save');
        expect(screen.getByText('Recorded on Fox Float X2')).toBeOnTheScreen();
        expect(getStoredCollections(services).serviceEvents).toEqual([]);
    });
});

describe('deleting a bike', () => {
    it('lists its records in the confirmation', async () => {
        await openBikeForm(createSessionFixture({}, {}));
        await pressButtons('Delete bike');
        expect(screen.getByText('2 runs')).toBeOnTheScreen();
    });

    it('removes all its records in one commit', async () => {
        const fixture = createSessionFixture({}, { 'fork.LSC': 10 });
        fixture.builder.addSagReading(fixture.bikeId, 37.5, 18);
        const services = await openBikeForm(fixture);
        await pressButtons('Delete bike', 'Delete');
        expect(getButton('Add your first bike')).toBeOnTheScreen();
        expect(getStoredCollections(services)).toEqual(createNotebookBuilder().collections);
        expect(services.repository.commitCount).toBe(1);
    });
});
