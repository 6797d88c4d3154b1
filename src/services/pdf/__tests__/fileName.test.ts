import { createPdfFileName } from '../fileName';

const NOW = new Date('2027-01-09T09:41:00');

describe('createPdfFileName', () => {
    it.each([
        ['hyphenates words', 'Trail 29', 'Trail-29-setup-card-2027-01-09.pdf'],
        [
            'keeps Japanese letters',
            'ダウンヒル号 ローダー',
            'ダウンヒル号-ローダー-setup-card-2027-01-09.pdf',
        ],
        ['keeps accents', 'Ve\u0301lo Öhlins', 'Vélo-Öhlins-setup-card-2027-01-09.pdf'],
        ['keeps combining vowel signs', 'साइकिल', 'साइकिल-setup-card-2027-01-09.pdf'],
        ['removes path separators', '../Trail\\29', 'Trail-29-setup-card-2027-01-09.pdf'],
        ['removes URI syntax', '100% #1?', '100-1-setup-card-2027-01-09.pdf'],
        ['omits a name without letters', '🚵‍♀️ ...', 'setup-card-2027-01-09.pdf'],
    ])('%s', (_title, bikeName, expectedFileName) => {
        expect(createPdfFileName(bikeName, 'Setup card', NOW)).toBe(expectedFileName);
    });

    it.each(['山', 'ダ', '한', '𠮷'])('stays within 255 bytes for 80 times %s', (character) => {
        const fileName = createPdfFileName(character.repeat(80), 'Ride comparison', NOW);
        expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255);
    });

    it('truncates between characters', () => {
        expect(createPdfFileName('𠮷'.repeat(80), 'Setup card', NOW)).toMatch(/^𠮷+-setup-card/u);
    });
});
