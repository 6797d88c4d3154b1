import { screen, within } from '@testing-library/react-native';
import { promoteRun } from '../../src/models/operations/baselineOperations';
import { endSession } from '../../src/models/operations/sessionOperations';
import { createBaselineFixture, createSessionFixture } from '../fixtures/trailBikeFixtures';
import { getButton, pressButtons } from '../support/interactions';
import { openSavedSetups, openScreen } from '../support/openScreens';
import { getStoredCollections } from '../support/renderApp';

/** The current baseline has fork LSC 10, and the former one 8. */
function createFormerBaselineFixture() {
    const { builder, sessionId } = createSessionFixture();
    builder.applyOperation(promoteRun, builder.addRun(sessionId, { 'fork.LSC': 10 }));
    builder.applyOperation(endSession, sessionId);
    return { builder };
}

describe('saved setups', () => {
    it('picks another baseline from a blocked delete', async () => {
        await openSavedSetups(createFormerBaselineFixture());
        await pressButtons('Delete Dry rocky baseline', 'Pick another baseline');
        await pressButtons('Former Dry rocky baseline', 'Back');
        expect(within(getButton('Dry rocky')).getByLabelText('LSC 8')).toBeOnTheScreen();
    });

    it('deletes a setup once its baseline is cleared', async () => {
        const services = await openSavedSetups(createBaselineFixture());
        await pressButtons('Delete Dry rocky baseline', 'Clear baseline');
        await pressButtons('Delete Former Dry rocky baseline', 'Delete');
        expect(screen.getByRole('heading', { name: 'No saved setups' })).toBeOnTheScreen();
        expect(getStoredCollections(services).conditions).toMatchObject([
            { baselineSetupId: null },
        ]);
    });

    it('updates the baseline editor that opened it', async () => {
        await openScreen(createFormerBaselineFixture(), 'Trail 29', 'Dry rocky', 'Saved setups');
        await pressButtons(/^Use as baseline/, 'Dry rocky', 'Back');
        expect(screen.getByLabelText('Fork LSC, 8 of 16')).toBeOnTheScreen();
    });
});

describe('condition editor', () => {
    it('adds a token change to the timeline by default', async () => {
        const services = await openScreen(createBaselineFixture(), 'Trail 29', 'Dry rocky');
        await pressButtons('Increase fork tokens');
        expect(screen.getByRole('switch', { name: 'Add to timeline' })).toBeChecked();
        await pressButtons('Save');
        expect(getStoredCollections(services).serviceEvents).toMatchObject([
            { type: 'tokenChange', component: 'fork' },
        ]);
    });

    it('keeps unsaved edits when Saved setups clears the baseline', async () => {
        await openScreen(createBaselineFixture(), 'Trail 29', 'Dry rocky', 'Increase fork LSC');
        await pressButtons('Saved setups', /^Clear baseline/, 'Back');
        expect(screen.getByLabelText('Fork LSC, 9 of 16')).toBeOnTheScreen();
    });

    it('states the session and run counts before a delete', async () => {
        await openScreen(
            createFormerBaselineFixture(),
            'Trail 29',
            'Dry rocky',
            'Delete condition',
        );
        expect(screen.getByText('1 session')).toBeOnTheScreen();
        expect(screen.getByText('1 run')).toBeOnTheScreen();
    });

    it('deletes the sessions and runs with their condition', async () => {
        const services = await openScreen(createFormerBaselineFixture(), 'Trail 29', 'Dry rocky');
        await pressButtons('Delete condition', 'Delete');
        expect(getButton('Set a baseline')).toBeOnTheScreen();
        expect(getStoredCollections(services)).toMatchObject({
            sessions: [],
            runs: [],
            setups: [],
        });
    });
});
