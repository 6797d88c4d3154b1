import type { Html } from './html';

/** A horizontal strip of known height that is never split across pages. */
export interface Block {
    height: number;
    html: Html;
    isKeptWithNext?: boolean;
    /** A separator is omitted at the top and at the bottom of a page. */
    isSeparator?: boolean;
    /** Inserted above this block if it starts a page. */
    continuationHeader?: Block[];
}

export function sumHeights(blocks: readonly Block[]): number {
    return blocks.reduce((total, { height }) => total + height, 0);
}

/** Splits `blocks` at every permitted page break. */
function groupBlocks(blocks: readonly Block[]): Block[][] {
    const groups: Block[][] = [];
    let group: Block[] = [];
    for (const block of blocks) {
        group.push(block);
        if (!block.isKeptWithNext && !block.isSeparator) {
            groups.push(group);
            group = [];
        }
    }
    return group.every(({ isSeparator }) => isSeparator) ? groups : [...groups, group];
}

function startPage(group: Block[]): Block[] {
    const blocks = group.slice(group.findIndex(({ isSeparator }) => !isSeparator));
    return [...(blocks[0]?.continuationHeader ?? []), ...blocks];
}

export function paginateBlocks(blocks: readonly Block[], pageHeight: number): Block[][] {
    const pages: Block[][] = [];
    for (const group of groupBlocks(blocks)) {
        const page = pages.at(-1);
        if (page && sumHeights(page) + sumHeights(group) <= pageHeight) {
            page.push(...group);
        } else {
            pages.push(startPage(group));
        }
    }
    return pages;
}
