import { renderHtml } from './html';
import type { LayoutNode } from './nodes';
import { sumHeights } from './pagination';

interface Column {
    content?: LayoutNode;
    /** Columns without a width share the remaining space equally. */
    width?: number;
}

interface RowOptions {
    gap?: number;
    /** Above and below the columns. */
    padding?: number;
    align?: 'flex-start' | 'center' | 'flex-end';
}

/** Lays `columns` out side by side, as one block. */
export function createRow(
    columns: readonly Column[],
    { gap = 8, padding = 0, align = 'flex-start' }: RowOptions = {},
): LayoutNode {
    const fixedWidth = columns.reduce((total, { width = 0 }) => total + width, 0);
    const flexibleCount = columns.filter(({ width }) => width === undefined).length;
    return (rowWidth) => {
        const flexibleWidth = (rowWidth - fixedWidth - gap * (columns.length - 1)) / flexibleCount;
        const cells = columns.map(({ content, width = flexibleWidth }) => {
            const blocks = content?.(width) ?? [];
            return {
                height: sumHeights(blocks),
                html: renderHtml`<div style="width:${width}px">${blocks.map(({ html }) => html)}</div>`,
            };
        });
        const style = `padding:${padding}px 0;align-items:${align}`;
        return [
            {
                height: Math.max(...cells.map(({ height }) => height)) + 2 * padding,
                html: renderHtml`<div class="row" style="${style}">${cells.map(({ html }) => html)}</div>`,
            },
        ];
    };
}

/** Indents `content` and puts `label` beside its first block. Unlike a row, it can span pages. */
export function createHangingIndent(
    label: LayoutNode,
    indent: number,
    content: LayoutNode,
): LayoutNode {
    return (width) =>
        content(width - indent).flatMap((block, index) => {
            const row = createRow(
                [
                    { width: indent, content: index === 0 ? label : undefined },
                    { content: () => [block] },
                ],
                { gap: 0 },
            );
            return row(width).map((rowBlock) => ({ ...block, ...rowBlock }));
        });
}
