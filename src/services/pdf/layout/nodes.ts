import { renderHtml, type Html } from './html';
import type { Block } from './pagination';
import { PRINT_COLORS, TEXT_STYLES, type PrintColor, type TextVariant } from './printTheme';
import { wrapText } from './textWrapping';

const MAX_UNBROKEN_HEIGHT = 160;

/** Content that lays itself out, from top to bottom, in the available `width`. */
export type LayoutNode = (width: number) => Block[];

export interface TextOptions {
    color?: PrintColor;
    align?: 'left' | 'center' | 'right';
}

export function createFixedNode(height: number, html: Html): LayoutNode {
    return () => [{ height, html: renderHtml`<div style="height:${height}px">${html}</div>` }];
}

/** One block a line, and none for empty `text`. A page break never isolates a single line. */
export function createText(
    text: string,
    variant: TextVariant,
    { color = TEXT_STYLES[variant].color, align = 'left' }: TextOptions = {},
): LayoutNode {
    const style = TEXT_STYLES[variant];
    return (width) =>
        wrapText(text, style, width).map((line, index, lines) => ({
            height: style.lineHeight,
            html: renderHtml`<p class="${variant} ${color} ${align}">${line}</p>`,
            isSeparator: line === '',
            isKeptWithNext: lines.length > 1 && (index === 0 || index === lines.length - 2),
        }));
}

export function createSpacer(height: number): LayoutNode {
    const html = renderHtml`<div style="height:${height}px"></div>`;
    return () => [{ height, html, isSeparator: true }];
}

export function createDivider(margin = 0): LayoutNode {
    const html = renderHtml`<div style="padding:${margin}px 0"><hr></div>`;
    return () => [{ height: 2 * margin + 1, html, isSeparator: true }];
}

export function createRule(thickness: number, color: PrintColor): LayoutNode {
    const html = renderHtml`<hr style="border-top:${thickness}px solid ${PRINT_COLORS[color]}">`;
    return createFixedNode(thickness, html);
}

export function createStack(nodes: readonly (LayoutNode | false | null | undefined)[]): LayoutNode {
    return (width) => nodes.flatMap((node) => (node ? node(width) : []));
}

export function joinNodes(nodes: readonly LayoutNode[], separator: LayoutNode): LayoutNode {
    return createStack(nodes.flatMap((node, index) => (index === 0 ? [node] : [separator, node])));
}

/** Forbids a page break inside `node` and after it. */
export function keepWithNext(node: LayoutNode): LayoutNode {
    return (width) => node(width).map((block) => ({ ...block, isKeptWithNext: true }));
}

/** Forbids a page break inside `node`, except below its first MAX_UNBROKEN_HEIGHT pixels. */
export function avoidPageBreak(node: LayoutNode): LayoutNode {
    return (width) => {
        let bottomY = 0;
        return node(width).map((block, index, blocks) => {
            bottomY += block.height;
            const isKeptWithNext = bottomY < MAX_UNBROKEN_HEIGHT && index < blocks.length - 1;
            return isKeptWithNext ? { ...block, isKeptWithNext } : block;
        });
    };
}
