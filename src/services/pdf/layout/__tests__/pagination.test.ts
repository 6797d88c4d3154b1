import { paginateBlocks, type Block } from '../pagination';

const BLOCK_HEIGHT = 10;

function createBlock(markup: string, options: Partial<Block> = {}): Block {
    return { height: BLOCK_HEIGHT, html: { markup }, ...options };
}

function createBlocks(...markups: string[]) {
    return markups.map((markup) => createBlock(markup));
}

/** Returns the markup of each page, at three blocks a page. */
function paginateMarkup(blocks: Block[]) {
    return paginateBlocks(blocks, 3 * BLOCK_HEIGHT).map((page) =>
        page.map(({ html }) => html.markup).join(' '),
    );
}

describe('paginateBlocks', () => {
    const separator = createBlock('separator', { isSeparator: true });

    it('fills a page before it starts the next', () => {
        expect(paginateMarkup(createBlocks('a', 'b', 'c', 'd'))).toEqual(['a b c', 'd']);
    });

    it('moves a heading to the page of the block that it is kept with', () => {
        const heading = createBlock('heading', { isKeptWithNext: true });
        const blocks = [...createBlocks('a', 'b'), heading, createBlock('c')];
        expect(paginateMarkup(blocks)).toEqual(['a b', 'heading c']);
    });

    it('omits a separator at a page break', () => {
        const blocks = [...createBlocks('a', 'b'), separator, createBlock('c')];
        expect(paginateMarkup(blocks)).toEqual(['a b', 'c']);
    });

    it('starts no page for a trailing separator', () => {
        expect(paginateMarkup([...createBlocks('a', 'b', 'c'), separator])).toEqual(['a b c']);
    });

    it('inserts continuationHeader only above the first block of a page', () => {
        const continuationHeader = createBlocks('header');
        const rows = ['b', 'c', 'd', 'e'].map((markup) =>
            createBlock(markup, { continuationHeader }),
        );
        expect(paginateMarkup([createBlock('a'), ...rows])).toEqual(['a b c', 'header d e']);
    });
});
