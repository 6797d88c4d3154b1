import { createPickedDocument } from '../../../../test/fakes/fakePickers';
import { BACKUP_TEXT, createBackup } from '../../../../test/fixtures/backupFixtures';
import { MAX_BACKUP_BYTES } from '../backupFormat';
import { readBackup } from '../readBackup';

describe('readBackup', () => {
    it('accepts a file of exactly MAX_BACKUP_BYTES', async () => {
        const document = createPickedDocument(BACKUP_TEXT, { sizeBytes: MAX_BACKUP_BYTES });
        expect(await readBackup(document)).toEqual(createBackup());
    });

    it('rejects a larger file without reading it', async () => {
        const readText = jest.fn();
        const document = createPickedDocument('', { sizeBytes: MAX_BACKUP_BYTES + 1, readText });
        await expect(readBackup(document)).rejects.toMatchObject({ reason: 'tooLarge' });
        expect(readText).not.toHaveBeenCalled();
    });

    it('reports a read failure as unreadable', async () => {
        const readText = () => Promise.reject(new Error('Simulated read failure'));
        await expect(readBackup(createPickedDocument('', { readText }))).rejects.toMatchObject({
            reason: 'unreadable',
        });
    });
});
