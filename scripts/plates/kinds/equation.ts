import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema, percentSchema } from '../diagramSchema';
import { drawCaption, drawDimension } from '../drawing/annotations';
import type { Canvas } from '../drawing/Canvas';
import { CENTER_X, createScale, getCellCenter, type Interval } from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';
import { measureText, type FontStyle } from '../drawing/typography';

const termSchema = z.union([
    z.string(),
    z.strictObject({ value: labelSchema, label: labelSchema, color: createColorSchema('text') }),
]);

const schema = z
    .strictObject({
        /** A string term is an operator; an object term is a labelled quantity. */
        rows: z.array(z.array(termSchema).min(3)).min(1).max(3),
        bar: z
            .strictObject({
                pct: percentSchema,
                label: labelSchema,
                totalLabel: labelSchema,
                color: createColorSchema('accent'),
            })
            .optional(),
        caption: labelSchema.default('Example figures'),
    })
    .refine(({ rows, bar }) => !bar || rows.length === 1, 'bar requires a single row');

type Term = z.infer<typeof termSchema>;

const GAP = 7;
const MAX_ROW_WIDTH = 332;
const TILE_HEIGHT = 52;

function measureTerm(term: Term, size: number): number {
    const style: FontStyle = { size, weight: 'bold' };
    return typeof term === 'string'
        ? measureText(term, style)
        : Math.max(measureText(term.value, style), measureText(term.label)) + 18;
}

function measureRow(terms: Term[], size: number): number {
    return terms.reduce((total, term) => total + measureTerm(term, size) + GAP, -GAP);
}

function drawRow(canvas: Canvas, terms: Term[], y: number, size: number): void {
    let left = CENTER_X - measureRow(terms, size) / 2;
    for (const term of terms) {
        const width = measureTerm(term, size);
        const x = left + width / 2;
        if (typeof term === 'string') {
            canvas.drawText(term, [x, y], { size, weight: 'bold' });
        } else {
            const stroke = term === terms.at(-1) ? term.color : undefined;
            canvas.drawPanel(
                [left, y - TILE_HEIGHT / 2, width, TILE_HEIGHT],
                { fill: blendColor(term.color, 0.1), stroke, strokeWidth: 1.5 },
                10,
            );
            canvas.drawText(term.value, [x, y - 7], { size, weight: 'bold', color: term.color });
            canvas.drawText(term.label, [x, y + 14]);
        }
        left += width + GAP;
    }
}

export const equation = defineKind(schema, (canvas, { rows, bar, caption }) => {
    const size =
        [22, 20, 18, 16].find((candidate) =>
            rows.every((terms) => measureRow(terms, candidate) <= MAX_ROW_WIDTH),
        ) ?? 14;
    const fullInterval: Interval = rows.length === 3 ? [12, 198] : [28, 184];
    rows.forEach((terms, index) =>
        drawRow(
            canvas,
            terms,
            getCellCenter(bar ? [14, 94] : fullInterval, rows.length, index),
            size,
        ),
    );
    if (bar) {
        const axis = new PartAxis(canvas, 140);
        const track: Interval = [30, 330];
        const endX = createScale([0, 100], track)(bar.pct);
        axis.drawSection(track, 24, COLORS.border, 5);
        axis.drawTube([track[0], endX], 24, bar.color, 5);
        drawDimension(canvas, track, 118, 'top', { label: bar.totalLabel, color: COLORS.muted });
        drawDimension(canvas, [track[0], endX], 162, 'bottom', bar);
    }
    drawCaption(canvas, caption);
});
