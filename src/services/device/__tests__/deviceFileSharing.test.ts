import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deviceFileSharing } from '../deviceFileSharing';
import { createCacheFile, interruptNextWrite, resetFileSystem } from './fileSystemFixtures';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetFileSystem);

describe('deviceFileSharing', () => {
    it('appends text in call order', async () => {
        const writer = await deviceFileSharing.createTextFile('backup.json');

        await writer.appendText('[1,');
        await writer.appendText('2]');

        expect(await new File(writer.uri).text()).toBe('[1,2]');
    });

    it('replaces an exported file of the same name', async () => {
        const previousWriter = await deviceFileSharing.createTextFile('backup.json');
        await previousWriter.appendText('previous');

        const writer = await deviceFileSharing.createTextFile('backup.json');

        expect(await new File(writer.uri).text()).toBe('');
    });

    it('rejects when a write fails', async () => {
        const writer = await deviceFileSharing.createTextFile('backup.json');
        interruptNextWrite();

        await expect(writer.appendText('text')).rejects.toThrow('ENOSPC');
    });

    it('passes mimeType to the share sheet', async () => {
        await deviceFileSharing.shareFile('file:///card.pdf', 'application/pdf');

        expect(shareAsync).toHaveBeenCalledWith('file:///card.pdf', {
            mimeType: 'application/pdf',
        });
    });

    it('rejects when the share sheet fails', async () => {
        jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

        await expect(
            deviceFileSharing.shareFile('file:///card.pdf', 'application/pdf'),
        ).rejects.toThrow('No activity');
    });

    it('deletes exported files', async () => {
        const { uri } = await deviceFileSharing.createTextFile('backup.json');

        await deviceFileSharing.deleteExportedFiles();

        expect(new File(uri).exists).toBe(false);
    });

    it('deletes the cached copy of a picked backup with the exported files', async () => {
        const pickedFile = createCacheFile('DocumentPicker/backup.json', '{}');

        await deviceFileSharing.deleteExportedFiles();

        expect(pickedFile.exists).toBe(false);
    });
});
