import { File } from 'expo-file-system';
import { getLocales, type Locale } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { devicePdf } from '../devicePdf';
import { createCacheFile, resetFileSystem } from './fileSystemFixtures';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function setRegionCode(regionCode: string | null) {
    jest.mocked(getLocales).mockReturnValue([{ regionCode } as Locale]);
}

beforeEach(() => {
    resetFileSystem();
    setRegionCode('DE');
    jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
        uri: createCacheFile('Print/uuid.pdf', options?.html ?? '').uri,
        numberOfPages: 1,
    }));
});

describe('devicePdf', () => {
    it.each([
        ['US', 'Letter'],
        ['CA', 'Letter'],
        ['NZ', 'A4'],
        [null, 'A4'],
    ])('maps regionCode %s to %s', (regionCode, expectedSize) => {
        setRegionCode(regionCode);

        expect(devicePdf.getPaperSize()).toBe(expectedSize);
    });

    it.each([
        { regionCode: 'DE', width: 595, height: 842 },
        { regionCode: 'US', width: 612, height: 792 },
    ])(
        'prints unscaled on $width x $height points in $regionCode',
        async ({ regionCode, width, height }) => {
            setRegionCode(regionCode);

            await devicePdf.createPdf('<p>Card</p>', 'card.pdf');

            expect(printToFileAsync).toHaveBeenLastCalledWith({
                html: '<p>Card</p>',
                width,
                height,
                margins: { top: 0, right: 0, bottom: 0, left: 0 },
                textZoom: 100,
            });
        },
    );

    it('renames the output to fileName', async () => {
        const uri = await devicePdf.createPdf('html', 'card.pdf');

        expect(new File(uri)).toMatchObject({ name: 'card.pdf', exists: true });
    });

    it('replaces a previous PDF of the same name', async () => {
        await devicePdf.createPdf('first', 'card.pdf');

        const uri = await devicePdf.createPdf('second', 'card.pdf');

        expect(await new File(uri).text()).toBe('second');
    });

    it('rejects when rendering fails', async () => {
        jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Render failure'));

        await expect(devicePdf.createPdf('html', 'card.pdf')).rejects.toThrow('Render failure');
    });
});
