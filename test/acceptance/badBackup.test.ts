import { screen } from '@testing-library/react-native';
import { MAX_BACKUP_BYTES } from '../../src/services/backup/backupFormat';
import { createPickedDocument } from '../fakes/fakePickers';
import {
    BACKUP_TEXT,
    createBackupCollections,
    createBackupTextWith,
    createPopulatedServices,
    listPhotoNames,
} from '../fixtures/backupFixtures';
import { importFile } from '../support/importFile';
import { getStoredCollections, launchApp } from '../support/renderApp';

describe('bad backup', () => {
    it.each([
        ['malformed', createPickedDocument('{bikes: oops}'), /cut short or damaged/],
        ['empty', createPickedDocument(''), /file is empty/],
        ['truncated', createPickedDocument(BACKUP_TEXT.slice(0, -20)), /cut short or damaged/],
        ['foreign', createPickedDocument('{"rides":[]}'), /not a Stanchion backup/],
        ['newer', createPickedDocument(createBackupTextWith('formatVersion', 2)), /newer version/],
        [
            'invalid',
            createPickedDocument(createBackupTextWith('collections.bikes.0.name', '')),
            /Bike entry 1/,
        ],
        [
            'inconsistent',
            createPickedDocument(createBackupTextWith('collections.sessions', [])),
            /missing session/,
        ],
        [
            'oversized',
            createPickedDocument(BACKUP_TEXT, { sizeBytes: MAX_BACKUP_BYTES + 1 }),
            /larger than 64 MB/,
        ],
    ])(
        'rejects a file that is %s, and leaves the data unchanged',
        async (_kind, document, expectedMessage) => {
            const services = await launchApp(createPopulatedServices());
            await importFile(services, document);
            expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
            expect(getStoredCollections(services)).toEqual(createBackupCollections());
            expect(listPhotoNames(services)).toEqual(['berm.jpg']);
        },
    );
});
