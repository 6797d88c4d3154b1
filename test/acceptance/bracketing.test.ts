import { screen } from '@testing-library/react-native';
import { createSetupValues } from '../../dev/sample/notebookBuilder';
import { DRY_ROCKY_BASELINE } from '../../dev/sample/trailBike';
import { findRecord } from '../../src/models/records';
import { createSessionFixture } from '../fixtures/trailBikeFixtures';
import { fillFields, pressButtons } from '../support/interactions';
import { openNewestRun, openRunEditor } from '../support/openScreens';
import { getStoredCollections } from '../support/renderApp';

const MULTI_CHANGE_WARNING = 'More than one change — comparison less clear';

describe('single-change bracket', () => {
    it('labels the run with its one change and shows no warning', async () => {
        await openRunEditor();
        await pressButtons('Increase fork LSC', 'Increase fork LSC');
        expect(screen.queryByText(MULTI_CHANGE_WARNING)).not.toBeOnTheScreen();
        await pressButtons('Save');
        expect(screen.getByRole('heading', { name: 'Dry rocky' })).toBeOnTheScreen();
        expect(screen.getByText('LSC F 8→10')).toBeOnTheScreen();
        expect(screen.queryByText('Multi-change')).not.toBeOnTheScreen();
    });
});

describe('multi-change warning', () => {
    it('warns of a pressure and a rebound change, and tags the saved run', async () => {
        await openRunEditor(createSessionFixture({ 'fork.LSC': 10 }));
        await fillFields({ 'Fork pressure': '85' });
        await pressButtons('Increase fork LSR');
        expect(screen.getByText(MULTI_CHANGE_WARNING)).toBeOnTheScreen();
        await pressButtons('Save');
        expect(screen.getByText('Multi-change')).toBeOnTheScreen();
    });
});

describe('promote to baseline', () => {
    it("makes the condition's baseline equal to the run's values", async () => {
        const services = await openNewestRun(createSessionFixture({ 'fork.LSC': 10 }));
        await pressButtons('Promote to baseline', 'Promote');
        const { conditions, setups } = getStoredCollections(services);
        expect(findRecord(setups, conditions[0]?.baselineSetupId)).toMatchObject(
            createSetupValues({ ...DRY_ROCKY_BASELINE, 'fork.LSC': 10 }),
        );
    });
});
