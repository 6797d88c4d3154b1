import { parseDecimal } from '../decimal';

describe('parseDecimal', () => {
    it.each([
        ['37.5', 37.5],
        ['37,5', 37.5],
        [' 37.5 ', 37.5],
        ['.5', 0.5],
        [',5', 0.5],
        ['37.', 37],
        ['37,', 37],
        ['037.50', 37.5],
        ['+37', 37],
        ['-1', -1],
        ['−1', -1],
        ['\u00a037.5\n', 37.5],
    ])('parses %j as %d', (text, expectedValue) => {
        expect(parseDecimal(text)).toBe(expectedValue);
    });

    it.each([
        ['full-width', '３７．５'],
        ['Arabic-Indic', '٣٧٫٥'],
        ['Persian', '۳۷٫۵'],
    ])('parses %s digits', (_script, text) => {
        expect(parseDecimal(text)).toBe(37.5);
    });

    it.each([
        '',
        ' ',
        'abc',
        '1e3',
        '1.2.3',
        '50-50.5',
        '.',
        '-',
        '1,2,3',
        '1,000.5',
        '3 7',
        '0x10',
        'Infinity',
        '5/8',
        '1½',
        '~85',
    ])('returns null for %j', (text) => {
        expect(parseDecimal(text)).toBeNull();
    });

    it('does not read a pasted footnote marker as a digit', () => {
        expect(parseDecimal('37²')).toBeNull();
    });
});
