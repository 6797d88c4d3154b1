import { act, screen } from '@testing-library/react-native';
import {
    createBaselineFixture,
    createBikeFixture,
    createSessionFixture,
} from '../fixtures/trailBikeFixtures';
import {
    doubleTapButton,
    fillFields,
    getButton,
    pressButtons,
    queryButton,
    selectOption,
} from '../support/interactions';
import { openRunEditor, openSag, openScreen, openSession } from '../support/openScreens';
import { createNotebookBuilder, getStoredCollections } from '../support/renderApp';

const FORMS = [
    {
        collectionName: 'bikes',
        openForm: () => openScreen({ builder: createNotebookBuilder() }, 'Add your first bike'),
        textByLabel: { Name: 'Trail 29' },
    },
    {
        collectionName: 'sagReadings',
        openForm: () => openSag(),
        textByLabel: { 'Front measured': '37.5', 'Rear measured': '18' },
    },
    {
        collectionName: 'conditions',
        openForm: () => openScreen(createBikeFixture(), 'Trail 29', 'Add condition'),
        textByLabel: { 'Condition name': 'Wet roots', 'Fork pressure': '84' },
    },
    {
        collectionName: 'runs',
        openForm: () => openRunEditor(),
        textByLabel: { 'Fork pressure': '85' },
    },
] as const;

describe.each(FORMS)(
    'the form for $collectionName',
    ({ collectionName, openForm, textByLabel }) => {
        it('keeps its edits after a failed write', async () => {
            const services = await openForm();
            await fillFields(textByLabel);
            services.repository.shouldFailWrites = true;
            await pressButtons('Save');
            for (const [label, text] of Object.entries(textByLabel)) {
                expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
            }
        });

        it('saves on Retry', async () => {
            const services = await openForm();
            await fillFields(textByLabel);
            services.repository.shouldFailWrites = true;
            await pressButtons('Save');
            services.repository.shouldFailWrites = false;
            await pressButtons('Retry');
            expect(getStoredCollections(services)[collectionName]).toHaveLength(1);
            expect(queryButton('Retry')).not.toBeOnTheScreen();
        });

        it('writes one record on a double tap', async () => {
            const services = await openForm();
            await fillFields(textByLabel);
            await doubleTapButton('Save');
            expect(getStoredCollections(services)[collectionName]).toHaveLength(1);
            expect(services.repository.commitCount).toBe(1);
        });

        it('asks before Back discards its edits', async () => {
            await openForm();
            await fillFields(textByLabel);
            await pressButtons('Back');
            expect(
                screen.getByRole('heading', { name: 'Discard your changes?' }),
            ).toBeOnTheScreen();
        });
    },
);

describe('rating', () => {
    it('is selected only after its commit resolves', async () => {
        const services = await openSession(createSessionFixture({}));
        const resumeCommits = services.repository.suspendCommits();
        await selectOption('Overall 4 of 5');
        expect(screen.getByLabelText('Overall 4 of 5')).not.toBeChecked();
        await act(async () => resumeCommits());
        expect(screen.getByLabelText('Overall 4 of 5')).toBeChecked();
    });

    it('is not selected if its commit fails', async () => {
        const services = await openSession(createSessionFixture({}));
        services.repository.shouldFailWrites = true;
        await selectOption('Overall 4 of 5');
        expect(screen.getByLabelText('Overall 4 of 5')).not.toBeChecked();
    });
});

describe('Back during a pending commit', () => {
    it('keeps the Garage under the session of a saved run', async () => {
        const services = await openRunEditor();
        const resumeCommits = services.repository.suspendCommits();
        await pressButtons('Save', 'Back');
        await act(async () => resumeCommits());
        await pressButtons('Back');
        expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
    });

    it('does not offer to discard the edits that are being saved', async () => {
        const services = await openRunEditor();
        services.repository.suspendCommits();
        await pressButtons('Increase fork LSC', 'Save', 'Back');
        expect(queryButton('Discard')).not.toBeOnTheScreen();
    });

    it('closes only the screen of a deleted session', async () => {
        const services = await openScreen(
            createSessionFixture({}),
            'Trail 29',
            'New Session',
            'Resume session',
        );
        const resumeCommits = services.repository.suspendCommits();
        await pressButtons('Delete session', /^Delete$/, 'Back');
        await act(async () => resumeCommits());
        expect(getButton('Edit bike')).toBeOnTheScreen();
    });
});

describe('Retry', () => {
    it('includes edits that were made after the failure', async () => {
        const services = await openRunEditor();
        services.repository.shouldFailWrites = true;
        await pressButtons('Increase fork LSC', 'Save', 'Increase fork LSC');
        services.repository.shouldFailWrites = false;
        await pressButtons('Retry');
        expect(getStoredCollections(services).setups.at(-1)?.clicks['fork.LSC']).toBe(10);
    });

    it('is hidden when the form loses focus to another screen', async () => {
        const services = await openScreen(createBaselineFixture(), 'Trail 29', 'Dry rocky');
        services.repository.shouldFailWrites = true;
        await pressButtons('Increase fork LSC', 'Save');
        expect(getButton('Retry')).toBeOnTheScreen();
        await pressButtons('Saved setups');
        expect(queryButton('Retry')).not.toBeOnTheScreen();
    });
});
