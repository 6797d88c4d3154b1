import { getDocumentAsync } from 'expo-document-picker';
import { deviceDocumentPicker } from '../deviceDocumentPicker';
import { createCacheFile } from './fileSystemFixtures';

jest.mock('expo-document-picker', () => ({
    getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

function setNextDocument(text: string) {
    const { uri } = createCacheFile('DocumentPicker/uuid.json', text);
    jest.mocked(getDocumentAsync).mockResolvedValueOnce({
        canceled: false,
        assets: [{ uri, name: 'backup.json', lastModified: 0 }],
    });
}

describe('deviceDocumentPicker', () => {
    it('requests a cached copy of a file of any type', async () => {
        await deviceDocumentPicker.pickDocument();

        expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
    });

    it('resolves with null on cancellation', async () => {
        expect(await deviceDocumentPicker.pickDocument()).toBeNull();
    });

    it('reports the size in bytes when the provider omits it', async () => {
        setNextDocument('"岩"');

        expect(await deviceDocumentPicker.pickDocument()).toMatchObject({
            name: 'backup.json',
            sizeBytes: 5,
        });
    });

    it('reads the text of the picked file', async () => {
        setNextDocument('"岩"');

        const document = await deviceDocumentPicker.pickDocument();

        expect(await document?.readText()).toBe('"岩"');
    });

    it('rejects when the picker fails', async () => {
        jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Picker failure'));

        await expect(deviceDocumentPicker.pickDocument()).rejects.toThrow('Picker failure');
    });
});
