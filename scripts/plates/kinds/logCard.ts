import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawRating } from '../drawing/annotations';
import type { Canvas, TextStyle } from '../drawing/Canvas';
import { getCellCenter, type Point } from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';
import { measureText } from '../drawing/typography';

const cellSchema = z.union([
    labelSchema.transform((text) => ({ text })),
    z.strictObject({ highlight: labelSchema, color: createColorSchema('accent') }),
    z.strictObject({ rating: z.int().min(1).max(5), color: createColorSchema('accent') }),
]);

const schema = z
    .strictObject({
        title: labelSchema,
        tag: labelSchema.default('Example'),
        color: createColorSchema('accent'),
        columns: z.array(labelSchema).max(4).default([]),
        rows: z
            .array(z.tuple([labelSchema], cellSchema))
            .min(2)
            .max(6),
    })
    .refine(
        ({ columns, rows }) => rows.every((row) => row.length === 1 + Math.max(1, columns.length)),
        'Each row must have a label and one cell per column',
    );

const LEFT = 32;
const RIGHT = 328;

function drawPill(
    canvas: Canvas,
    text: string,
    [x, y]: Point,
    color: string,
    align: 'center' | 'right',
): void {
    const style: TextStyle = { size: 12, weight: 'bold', color };
    const width = measureText(text, style) + 16;
    const centerX = align === 'right' ? x - width / 2 : x;
    canvas.drawPanel(
        [centerX - width / 2, y - 9, width, 19],
        { fill: blendColor(color, 0.2, COLORS.background) },
        9.5,
    );
    canvas.drawText(text, [centerX, y], style);
}

function drawCell(
    canvas: Canvas,
    cell: z.infer<typeof cellSchema>,
    [x, y]: Point,
    align: 'center' | 'right',
): void {
    if ('rating' in cell) {
        drawRating(canvas, [align === 'right' ? x - 22 : x, y], cell.rating, cell.color);
    } else if ('highlight' in cell) {
        drawPill(canvas, cell.highlight, [x, y], cell.color, align);
    } else {
        canvas.drawText(cell.text, [x, y], { size: 12, color: COLORS.text, align });
    }
}

export const logCard = defineKind(schema, (canvas, { title, tag, color, columns, rows }) => {
    const hasColumns = columns.length > 0;
    const rowsTop = hasColumns ? 68 : 50;
    const rowHeight = (208 - rowsTop) / rows.length;
    const columnsLeft =
        LEFT + 8 + Math.max(...rows.map(([label]) => measureText(label, { size: 12 })));
    const getColumnX = (index: number): number =>
        hasColumns ? getCellCenter([columnsLeft, RIGHT + 6], columns.length, index) : RIGHT;

    canvas.drawPanel([18, 14, 324, 197], { fill: COLORS.background, stroke: COLORS.border }, 14);
    canvas.drawText(title, [LEFT, 33], { align: 'left', size: 14, weight: 'bold', color });
    drawPill(canvas, tag, [RIGHT, 33], COLORS.muted, 'right');
    columns.forEach((column, index) =>
        canvas.drawText(column, [getColumnX(index), 57], { weight: 'bold' }),
    );
    rows.forEach(([label, ...cells], rowIndex) => {
        const top = Math.round(rowsTop + rowIndex * rowHeight);
        const y = top + rowHeight / 2;
        canvas.drawLine([LEFT, top], [RIGHT, top], COLORS.border, 2 / 3);
        canvas.drawText(label, [LEFT, y], { align: 'left', size: 12 });
        cells.forEach((cell, index) =>
            drawCell(canvas, cell, [getColumnX(index), y], hasColumns ? 'center' : 'right'),
        );
    });
});
