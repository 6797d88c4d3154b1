import type { PaperSize } from '../../types';
import { renderHtml, type Html } from './html';
import { PRINT_COLORS, TEXT_STYLES } from './printTheme';

// WebKit has the smaller page box of the two print engines: 744 x 1052 px on A4 and
// 765 x 990 px on Letter.
export const PAGE_WIDTH = 672;
export const PAGE_HEIGHTS: Record<PaperSize, number> = { A4: 940, Letter: 920 };
export const FOOTER_HEIGHT = 44;

const TOP_MARGINS: Record<PaperSize, number> = { A4: 68, Letter: 42 };

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
    ([variant, { fontSize, lineHeight, isBold }]) => renderHtml`
        .${variant} {
            min-height: ${lineHeight}px; line-height: ${lineHeight}px;
            font-size: ${fontSize}px; font-weight: ${isBold ? 700 : 400};
        }`,
);

const COLOR_RULES = Object.entries(PRINT_COLORS).map(
    ([role, color]) => renderHtml`.${role} { color: ${color}; }`,
);

export function renderStylesheet(paperSize: PaperSize): Html {
    return renderHtml`<style>
        @page { size: ${paperSize}; margin: 0; }
        * { box-sizing: border-box; margin: 0; }
        html {
            -webkit-print-color-adjust: exact; print-color-adjust: exact;
            -webkit-text-size-adjust: none;
        }
        body {
            background: white; color: ${PRINT_COLORS.text}; overflow-wrap: anywhere;
            font-family: -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
            font-variant-numeric: tabular-nums;
        }
        p { unicode-bidi: plaintext; }
        hr { border: 0; border-top: 1px solid ${PRINT_COLORS.border}; }
        svg { display: block; }
        .page {
            box-sizing: content-box; width: ${PAGE_WIDTH}px; margin: 0 auto;
            padding-top: ${TOP_MARGINS[paperSize]}px;
        }
        .page + .page { page-break-before: always; break-before: page; }
        .page-content { min-height: ${PAGE_HEIGHTS[paperSize] - FOOTER_HEIGHT}px; }
        footer { height: ${FOOTER_HEIGHT}px; padding-top: 12px; font-size: 8.5px; line-height: 12px; }
        footer .row { padding-top: 6px; }
        .page-number { margin-left: 16px; font-weight: 700; white-space: nowrap; }
        .row { display: flex; justify-content: space-between; }
        .left { text-align: left; }
        .center { text-align: center; }
        .right { text-align: right; }
        .overline { letter-spacing: 1px; text-transform: uppercase; }
        .pill-row { display: flex; align-items: flex-start; }
        .pill-row.center { justify-content: center; }
        .pill { min-width: 44px; padding: 0 8px; border: 1px solid; border-radius: 10px; }
        .pill + .pill { margin-left: 6px; }
        ${TEXT_RULES}
        ${COLOR_RULES}
    </style>`;
}
