import { marked } from 'marked';

const CLOSING_HEADING = '## What to record';
const MIN_WORD_COUNT = 90;
const MAX_WORD_COUNT = 180;
const BLOCK_TYPES = ['heading', 'list'];
const NESTABLE_TYPES = ['paragraph', 'list_item', 'space', 'text', 'strong', 'em'];

/** Counts the heading's words, but not list markers or free-standing symbols. */
function countWords(markdown: string): number {
    return markdown
        .replace(/^\d+\. /gm, '')
        .split(/\s+/)
        .filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
}

export function findBodyErrors(body: string): string[] {
    const errors: string[] = [];
    const blocks = marked.lexer(body).filter(({ type }) => type !== 'space');
    void marked.walkTokens(blocks, (token) => {
        const isTopLevelBlock = BLOCK_TYPES.includes(token.type) && blocks.includes(token);
        if (!isTopLevelBlock && !NESTABLE_TYPES.includes(token.type)) {
            errors.push(`Unsupported Markdown: type=${token.type}, source="${token.raw.trim()}"`);
        }
    });

    const [heading, ...extraHeadings] = blocks.filter(({ type }) => type === 'heading');
    if (heading?.raw.trim() !== CLOSING_HEADING || extraHeadings.length > 0) {
        errors.push(`Body must have exactly one heading, "${CLOSING_HEADING}"`);
    } else if (heading === blocks[0] || heading === blocks.at(-1)) {
        errors.push(`Body must have text before and after "${CLOSING_HEADING}"`);
    }

    const wordCount = countWords(body);
    if (wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT) {
        errors.push(
            `Body must have ${MIN_WORD_COUNT} to ${MAX_WORD_COUNT} words: wordCount=${wordCount}`,
        );
    }
    return errors;
}
