import { screen } from '@testing-library/react-native';
import { createSetupValues } from '../../dev/sample/notebookBuilder';
import { DRY_ROCKY_BASELINE } from '../../dev/sample/trailBike';
import { saveRunDraft } from '../../src/models/operations/runOperations';
import { createSessionFixture } from '../fixtures/trailBikeFixtures';
import { setAppState } from '../support/deviceEvents';
import { pressButtons, selectOption } from '../support/interactions';
import { openRunEditor, openScreen } from '../support/openScreens';
import { advanceTimers, getStoredCollections, restartApp } from '../support/renderApp';

function createDraftFixture() {
    const fixture = createSessionFixture();
    const values = createSetupValues({ ...DRY_ROCKY_BASELINE, 'fork.LSC': 9 });
    fixture.builder.applyOperation(saveRunDraft, { sessionId: fixture.sessionId, values });
    return fixture;
}

/** The draft's session was closed by the start of a "Wet roots" session on the same bike. */
function createSupersededDraftFixture() {
    const { builder, bikeId } = createDraftFixture();
    builder.startSession(builder.addCondition(bikeId, 'Wet roots', { 'fork.LSC': 12 }));
    return { builder };
}

describe('run draft', () => {
    it('is written one second after the last edit', async () => {
        const services = await openRunEditor();
        await pressButtons('Increase fork LSC');
        await advanceTimers(600);
        await pressButtons('Increase fork LSC');
        await advanceTimers(999);
        expect(getStoredCollections(services).runDraft).toBeNull();
        await advanceTimers(1);
        expect(getStoredCollections(services).runDraft?.values.clicks['fork.LSC']).toBe(10);
    });

    it('is written on entering the background and offered after a restart', async () => {
        const services = await openRunEditor();
        await pressButtons('Increase fork LSC');
        await setAppState('background');
        await restartApp(services);
        await pressButtons('Continue run');
        expect(screen.getByLabelText('Fork LSC, 9 of 16')).toBeOnTheScreen();
    });

    it('is named in the editor that restores it', async () => {
        await openScreen(createDraftFixture(), 'Continue run');
        expect(screen.getByText('Continuing your unsaved run.')).toBeOnTheScreen();
    });

    it('reopens on the end that it changed', async () => {
        const services = await openRunEditor();
        await selectOption('Shock');
        await pressButtons('Increase shock LSR');
        await setAppState('background');
        await restartApp(services);
        await pressButtons('Continue run');
        expect(screen.getByLabelText('Shock LSR, 10 of 16')).toBeOnTheScreen();
    });

    it('is removed by Discard', async () => {
        const services = await openScreen(createDraftFixture(), 'Continue run');
        await pressButtons('Increase fork LSC', 'Back', 'Discard');
        await advanceTimers(1_000);
        expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
        expect(getStoredCollections(services).runDraft).toBeNull();
    });

    it('is not written again by events that occur while the run is being saved', async () => {
        const services = await openScreen(createDraftFixture(), 'Continue run');
        const { commitChanges } = services.repository;
        services.repository.commitChanges = async (changes) => {
            await new Promise((resolve) => setTimeout(resolve, 2_000));
            return commitChanges(changes);
        };
        await pressButtons('Increase fork LSC', 'Save');
        await setAppState('background');
        await advanceTimers(10_000);
        expect(getStoredCollections(services)).toMatchObject({
            runs: [{ index: 1 }],
            runDraft: null,
        });
    });

    it('is offered for a new session when its own has timed out', async () => {
        const services = await openScreen(createDraftFixture());
        services.clock.advanceHours(24);
        await restartApp(services);
        await pressButtons('Continue run', 'Save in a new session');
        expect(getStoredCollections(services)).toMatchObject({
            sessions: [{ state: 'closed' }, { state: 'open' }],
            runs: [{ changedFields: ['fork.LSC'] }],
            runDraft: null,
        });
    });
});

describe("another session's draft", () => {
    it('can be opened from Add run', async () => {
        await openRunEditor(createSupersededDraftFixture());
        await pressButtons('Open unsaved run');
        expect(screen.getByLabelText('Fork LSC, 9 of 16')).toBeOnTheScreen();
    });

    it('can be discarded from Add run', async () => {
        const services = await openRunEditor(createSupersededDraftFixture());
        await pressButtons('Delete unsaved run');
        expect(screen.getByLabelText('Fork LSC, 12 of 16')).toBeOnTheScreen();
        expect(getStoredCollections(services).runDraft).toBeNull();
    });

    it("ends the bike's open session only after confirmation", async () => {
        const services = await openScreen(createSupersededDraftFixture(), 'Continue run');
        await pressButtons('Save in a new session');
        expect(getStoredCollections(services).sessions[1]?.state).toBe('open');
        await pressButtons('End it and save');
        expect(getStoredCollections(services).sessions).toMatchObject([
            { state: 'closed' },
            { state: 'closed' },
            { state: 'open' },
        ]);
    });
});
