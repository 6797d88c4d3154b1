import { fireEventAsync, screen } from '@testing-library/react-native';
import { PLATES } from '../../src/data/plateCatalog';
import { createSessionFixture } from '../fixtures/trailBikeFixtures';
import {
    fillFields,
    getButton,
    openTab,
    pressButtons,
    queryButton,
    selectOption,
} from '../support/interactions';
import { openSag, openSession } from '../support/openScreens';
import { createNotebookBuilder, renderApp } from '../support/renderApp';

async function openReference() {
    await renderApp(createNotebookBuilder().collections);
    await openTab('Reference');
}

describe('plate list', () => {
    it('lists the plates that match the query', async () => {
        await openReference();
        await fillFields({ 'Search plates': 'oring' });
        expect(screen.getByRole('heading', { name: /^\d+ results$/ })).toBeOnTheScreen();
        expect(getButton('Reading the o-ring')).toBeOnTheScreen();
    });

    it('lists only the category of the selected chip', async () => {
        await openReference();
        await selectOption('Service log');
        expect(screen.getByRole('heading', { name: 'Service log · 30 plates' })).toBeOnTheScreen();
        expect(queryButton('Plate 1')).not.toBeOnTheScreen();
    });

    it('clears the query and the category from the no-results state', async () => {
        await openReference();
        await selectOption('Tokens');
        await fillFields({ 'Search plates': 'unicycle' });
        expect(screen.getByRole('heading', { name: 'No plates found' })).toBeOnTheScreen();
        await pressButtons('Show all plates');
        expect(getButton('Plate 1')).toBeOnTheScreen();
    });
});

describe('plate screen', () => {
    it('opens the last plate by its number and steps only backwards from it', async () => {
        await openReference();
        await fillFields({ 'Search plates': '230' });
        await pressButtons('Plate 230');
        expect(getButton('Next')).toBeDisabled();
        await pressButtons('Previous');
        expect(screen.getByRole('heading', { name: 'Plate 229' })).toBeOnTheScreen();
    });

    it('renders the title, diagram and closing section of all 230 plates', async () => {
        await openSag();
        await pressButtons('Read about sag');
        const nextButton = getButton('Next');
        for (const { title, imageAltText } of PLATES) {
            expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
            expect(screen.getByLabelText(imageAltText)).toBeOnTheScreen();
            expect(screen.getByText('What to record')).toBeOnTheScreen();
            await fireEventAsync.press(nextButton);
        }
        expect(screen.getByRole('heading', { name: 'Plate 230' })).toBeOnTheScreen();
    });
});

describe('introductory plates', () => {
    it('returns to the sag screen with its edits intact', async () => {
        await openSag();
        await fillFields({ 'Front measured': '37.5' });
        await pressButtons('Read about sag');
        expect(screen.getByRole('heading', { name: 'What sag is' })).toBeOnTheScreen();
        await pressButtons('Next', 'Back');
        expect(screen.getByLabelText('Front measured')).toHaveDisplayValue('37.5');
    });

    it('returns to the session', async () => {
        await openSession(createSessionFixture({ 'fork.LSC': 10 }));
        await pressButtons('How bracketing works');
        expect(screen.getByRole('heading', { name: 'What bracketing is' })).toBeOnTheScreen();
        await pressButtons('Back');
        expect(getButton('End session')).toBeOnTheScreen();
    });
});
