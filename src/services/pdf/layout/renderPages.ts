import { createBrandMarkSvg } from '../../../data/brandMark';
import { DISCLAIMER } from '../../../models/disclaimer';
import type { PaperSize } from '../../types';
import { renderHtml, type Html } from './html';
import { createFixedNode, createSpacer, createStack, createText, type LayoutNode } from './nodes';
import { paginateBlocks, sumHeights, type Block } from './pagination';
import { createRow } from './rows';
import { FOOTER_HEIGHT, PAGE_HEIGHTS, PAGE_WIDTH, renderStylesheet } from './stylesheet';

const BRAND_MARK_SIZE = 28;

function createPageHeader(title: string): LayoutNode {
    const brandMark = createFixedNode(BRAND_MARK_SIZE, { markup: createBrandMarkSvg() });
    const columns = [
        { width: BRAND_MARK_SIZE, content: brandMark },
        { width: 120, content: createText('Stanchion', 'heading') },
        { content: createText(title, 'caption', { align: 'right' }) },
    ];
    return createStack([createRow(columns, { align: 'center' }), createSpacer(18)]);
}

function renderPage(blocks: Block[], pageNumber: number, pageCount: number): Html {
    return renderHtml`
        <section class="page">
            <div class="page-content">${blocks.map(({ html }) => html)}</div>
            <footer>
                <hr>
                <div class="row">
                    <p class="textMuted">${DISCLAIMER}</p>
                    <p class="page-number">Page ${pageNumber} of ${pageCount}</p>
                </div>
            </footer>
        </section>`;
}

/** Paginates here, not in CSS, because WebKit prints a fixed footer on the first page only. */
export function renderPages(title: string, content: LayoutNode, paperSize: PaperSize): string {
    const header = createPageHeader(title)(PAGE_WIDTH);
    const contentHeight = PAGE_HEIGHTS[paperSize] - sumHeights(header) - FOOTER_HEIGHT;
    const pages = paginateBlocks(content(PAGE_WIDTH), contentHeight).map(
        (blocks, pageIndex, { length }) =>
            renderPage([...header, ...blocks], pageIndex + 1, length),
    );
    return renderHtml`<!DOCTYPE html>
        <html lang="en">
            <head>
                <meta charset="utf-8">
                <title>${title}</title>
                ${renderStylesheet(paperSize)}
            </head>
            <body>${pages}</body>
        </html>`.markup;
}
