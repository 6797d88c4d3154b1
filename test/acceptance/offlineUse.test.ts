import { screen } from '@testing-library/react-native';
import { getExportedText } from '../support/documentText';
import { pressExportButton } from '../support/exportInteractions';
import { fillFields, openTab, pressButtons } from '../support/interactions';
import { createNotebookBuilder, renderApp } from '../support/renderApp';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];

const rejectNetworkCall = jest.fn(() => {
    throw new Error('Network API called while offline');
});

// Jest gives each test file its own globals, so they need no restoring.
beforeAll(() => {
    for (const name of NETWORK_GLOBALS) {
        Object.defineProperty(globalThis, name, { value: rejectNetworkCall });
    }
    Object.defineProperty(globalThis, 'navigator', {
        value: { ...globalThis.navigator, sendBeacon: rejectNetworkCall },
    });
});

afterEach(() => {
    expect(rejectNetworkCall).not.toHaveBeenCalled();
});

describe('offline use', () => {
    it('creates a bike, a session, a run and their project brief', async () => {
        const services = await renderApp(createNotebookBuilder().collections);
        await pressButtons('Add your first bike');
        await fillFields({ Name: 'Trail 29' });
        await pressButtons('Save', 'New Session');
        await fillFields({ 'Condition name': 'Dry rocky', 'Fork pressure': '87' });
        await pressButtons('Save and start session', 'Add run', 'Increase fork pressure', 'Save');
        await pressButtons('Back', 'Export');
        await pressExportButton(/^Project brief/);
        expect(services.fileSharing.sharedFiles).toHaveLength(1);
        expect(getExportedText(services)).toContain('1 condition · 1 session · 1 run');
    });

    it('opens plate 230', async () => {
        await renderApp(createNotebookBuilder().collections);
        await openTab('Reference');
        await fillFields({ 'Search plates': '230' });
        await pressButtons(/^Plate 230/);
        expect(screen.getByRole('heading', { name: 'Passing the notebook on' })).toBeOnTheScreen();
    });
});
