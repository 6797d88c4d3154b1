import { findBodyErrors } from '../bodyValidation';

const CLOSING_SECTION = '## What to record\n\nThe length.';

function createParagraph(wordCount: number): string {
    return 'word '.repeat(wordCount).trim();
}

function createBody(...blocks: string[]): string {
    return [...blocks, CLOSING_SECTION].join('\n\n');
}

describe('findBodyErrors', () => {
    it('accepts emphasis and flat lists', () => {
        const body = createBody(createParagraph(90), '- **bold**\n- *italic*', '1. one\n2. two');

        expect(findBodyErrors(body)).toEqual([]);
    });

    it.each([
        ['link', '[text](target)'],
        ['codespan', '`code`'],
        ['blockquote', '> quote'],
        ['list', '- outer\n  - inner'],
    ])('rejects type=%s in %j', (type, markdown) => {
        expect(findBodyErrors(createBody(createParagraph(90), markdown))).toEqual([
            expect.stringContaining(`type=${type}`),
        ]);
    });

    it.each([89, 181])('rejects wordCount=%d', (wordCount) => {
        expect(findBodyErrors(createBody(createParagraph(wordCount - 5)))).toEqual([
            expect.stringContaining(`wordCount=${wordCount}`),
        ]);
    });

    it('rejects a body without the closing heading', () => {
        expect(findBodyErrors(createParagraph(100))).toEqual([
            expect.stringContaining('exactly one heading'),
        ]);
    });
});
