import { screen } from '@testing-library/react-native';
import { BYTES_PER_MB } from '../../src/services/backup/backupFormat';
import { parseBackup } from '../../src/services/backup/parseBackup';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createPickedDocument } from '../fakes/fakePickers';
import {
    BACKUP_TEXT,
    createBackupCollections,
    createPopulatedServices,
} from '../fixtures/backupFixtures';
import { importFile } from '../support/importFile';
import { getButton, openTab, pressButtons, queryButton } from '../support/interactions';
import {
    createNotebookBuilder,
    getStoredCollections,
    launchApp,
    renderApp,
    renderSampleApp,
} from '../support/renderApp';

const BACKUP_DOCUMENT = createPickedDocument(BACKUP_TEXT);
const EXPORTED_URI = 'file:///exports/stanchion-backup-2027-01-09.json';

describe('backup export', () => {
    let services: FakeServices;

    beforeEach(async () => {
        services = await launchApp(createPopulatedServices());
        await openTab('Settings');
    });

    function stubOversizedPhoto() {
        jest.spyOn(services.photoStorage, 'listPhotos').mockResolvedValue([
            { fileName: 'berm.jpg', sizeBytes: 50 * BYTES_PER_MB },
        ]);
    }

    it('shares one JSON file', async () => {
        await pressButtons('Export backup');
        expect(services.fileSharing.sharedFiles).toEqual([
            { uri: EXPORTED_URI, mimeType: 'application/json' },
        ]);
    });

    it('retries after a write failure', async () => {
        services.fileSharing.shouldFailWrites = true;
        await pressButtons('Export backup');
        services.fileSharing.shouldFailWrites = false;
        await pressButtons('Retry');
        expect(services.fileSharing.sharedFiles).toHaveLength(1);
    });

    it('states the size instead of writing a file above the limit', async () => {
        stubOversizedPhoto();
        await pressButtons('Export backup');
        expect(screen.getByText(/would be 67 MB, and the limit is 64 MB/)).toBeOnTheScreen();
        expect(services.fileSharing.textByUri.size).toBe(0);
    });

    it('exports without photos on request', async () => {
        stubOversizedPhoto();
        await pressButtons('Export backup', 'Export without photos');
        expect(parseBackup(services.fileSharing.textByUri.get(EXPORTED_URI)!).photos).toEqual({});
    });
});

describe('backup import from Settings', () => {
    let services: FakeServices;

    beforeEach(async () => {
        services = await renderSampleApp();
    });

    async function startPendingRestore() {
        jest.spyOn(services.repository, 'commitChanges').mockReturnValue(new Promise(() => {}));
        await importFile(services, BACKUP_DOCUMENT);
        await pressButtons('Replace my data');
    }

    it('shows what the file holds and what it replaces', async () => {
        await importFile(services, BACKUP_DOCUMENT);
        expect(
            screen.getByText(
                'In the file: 2 bikes, 1 session, 2 runs, 2 sag readings, 1 event, 1 photo',
            ),
        ).toBeOnTheScreen();
        expect(screen.getByText(/^It replaces: 3 bikes/)).toBeOnTheScreen();
    });

    it('commits nothing if the rider cancels', async () => {
        await importFile(services, BACKUP_DOCUMENT);
        await pressButtons('Cancel');
        expect(services.repository.commitCount).toBe(0);
    });

    it('stays on Settings if the picker is cancelled', async () => {
        await importFile(services, null);
        expect(getButton('Import backup')).toBeOnTheScreen();
    });

    it('shows the restored bikes without a restart', async () => {
        await importFile(services, BACKUP_DOCUMENT);
        await pressButtons('Replace my data');
        await openTab('Garage');
        expect(getButton('Park bike')).toBeOnTheScreen();
        expect(queryButton('Trail 29')).toBeNull();
    });

    it('confirms the restore in a toast', async () => {
        await importFile(services, BACKUP_DOCUMENT);
        await pressButtons('Replace my data');
        expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    });

    it('shows progress while restoring', async () => {
        await startPendingRestore();
        expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 1, max: 1 });
    });

    it('blocks other input while restoring', async () => {
        await startPendingRestore();
        expect(screen.queryAllByRole(/^(button|tab|radio)$/)).toEqual([]);
    });

    it('keeps the display on while restoring', async () => {
        await startPendingRestore();
        expect(services.wakeLock.activeLockCount).toBe(1);
    });

    it('retries after a commit failure', async () => {
        await importFile(services, BACKUP_DOCUMENT);
        services.repository.shouldFailWrites = true;
        await pressButtons('Replace my data');
        services.repository.shouldFailWrites = false;
        await pressButtons('Retry');
        expect(getStoredCollections(services)).toEqual(createBackupCollections());
    });
});

describe('Restore from a backup', () => {
    it('fills the empty garage', async () => {
        const services = await renderApp(createNotebookBuilder().collections);
        services.documentPicker.nextDocument = BACKUP_DOCUMENT;
        await pressButtons('Restore from a backup', 'Restore');
        expect(getButton('Park bike')).toBeOnTheScreen();
    });

    it('opens the garage from the load-error screen', async () => {
        const services = createFakeServices();
        services.repository.loadError = new Error('Simulated load failure');
        services.documentPicker.nextDocument = BACKUP_DOCUMENT;
        await launchApp(services);
        await pressButtons('Restore from a backup', 'Replace my data');
        expect(getButton('Park bike')).toBeOnTheScreen();
    });
});
