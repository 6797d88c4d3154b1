import * as fastCheck from 'fast-check';
import { TEXT_STYLES } from '../printTheme';
import { estimateTextWidth, wrapText } from '../textWrapping';

const MAX_WIDTH = 100;
const anyText = fastCheck.string({ unit: 'grapheme-composite', maxLength: 200, size: 'max' });

function wrapBodyText(text: string) {
    return wrapText(text, TEXT_STYLES.body, MAX_WIDTH);
}

function removeWhitespace(text: string) {
    return text.replace(/\s/g, '');
}

describe('wrapText', () => {
    it('breaks lines between words', () => {
        expect(wrapBodyText('Calmer hands through rocks')).toEqual([
            'Calmer hands',
            'through rocks',
        ]);
    });

    it('returns no line for empty text', () => {
        expect(wrapBodyText('')).toEqual([]);
    });

    it('keeps line breaks', () => {
        expect(wrapBodyText('Fork\r\nShock\nTyres')).toEqual(['Fork', 'Shock', 'Tyres']);
    });

    it('collapses consecutive blank lines', () => {
        expect(wrapBodyText('Fork\n\n \n\nShock')).toEqual(['Fork', '', 'Shock']);
    });

    it('starts no line with Japanese punctuation', () => {
        expect(wrapBodyText('あいうえおかき。')).toEqual(['あいうえおか', 'き。']);
    });

    it('keeps a joined emoji on one line', () => {
        expect(wrapBodyText('🚵‍♀️🚵‍♀️')).toEqual(['🚵‍♀️', '🚵‍♀️']);
    });

    it('loses no character of any text', () => {
        fastCheck.assert(
            fastCheck.property(anyText, (text) => {
                expect(removeWhitespace(wrapBodyText(text).join(''))).toBe(removeWhitespace(text));
            }),
        );
    });

    it('returns no line wider than maxWidth', () => {
        fastCheck.assert(
            fastCheck.property(anyText, (text) =>
                wrapBodyText(text).every(
                    (line) => estimateTextWidth(line, TEXT_STYLES.body) <= MAX_WIDTH,
                ),
            ),
        );
    });
});
