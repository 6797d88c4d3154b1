import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawCaption, getContentInterval, type Annotation } from '../drawing/annotations';
import type { Canvas, TextStyle } from '../drawing/Canvas';
import { getCellCenter, type Box, type Interval } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';

const segmentSchema = z.strictObject({
    amount: z.number().min(0),
    label: labelSchema.optional(),
    color: createColorSchema('accent'),
});
const barSchema = z.strictObject({
    label: labelSchema,
    value: labelSchema.optional(),
    segments: z.array(segmentSchema).min(1),
});

const schema = z.strictObject({
    vertical: z.boolean().default(false),
    bars: z.array(barSchema).min(1).max(10),
    caption: labelSchema.optional(),
});

type Bar = z.infer<typeof barSchema>;

const VALUE_STYLE: TextStyle = { color: COLORS.text, weight: 'bold', size: 12 };
const SEGMENT_GAP = 2;

function sumSegments({ segments }: Bar): number {
    return segments.reduce((total, { amount }) => total + amount, 0);
}

function drawSegment(canvas: Canvas, box: Box, { label, color }: Annotation): void {
    const [x, y, width, height] = box;
    canvas.drawPanel(box, { fill: color }, 5);
    canvas.drawText(label, [x + width / 2, y + height / 2], {
        color: COLORS.accentForeground,
        weight: 'bold',
    });
}

function drawRows(canvas: Canvas, rows: Bar[], maxTotal: number, interval: Interval): void {
    const [left, width] = [24, 312];
    const height = Math.max(16, 54 - rows.length * 9);
    rows.forEach((bar, index) => {
        const y = Math.round(getCellCenter(interval, rows.length, index) - height / 2 + 9);
        canvas.drawText(bar.label, [left, y - 11], { align: 'left', size: 12 });
        canvas.drawText(bar.value, [left + width, y - 11], { ...VALUE_STYLE, align: 'right' });
        canvas.fillRect([left, y, width - SEGMENT_GAP, height], COLORS.surfaceRaised, 5);
        let x = left;
        for (const segment of bar.segments) {
            const length = (segment.amount / maxTotal) * width;
            drawSegment(canvas, [x, y, Math.max(1, length - SEGMENT_GAP), height], segment);
            x += length;
        }
    });
}

function drawColumns(
    canvas: Canvas,
    columns: Bar[],
    maxTotal: number,
    [top, bottom]: Interval,
): void {
    const baseY = bottom - 32;
    const cellWidth = 320 / columns.length;
    const width = Math.min(60, cellWidth * 0.68);
    canvas.drawLine([20, baseY + 1], [340, baseY + 1], COLORS.steel, 4 / 3);
    columns.forEach((bar, index) => {
        const x = getCellCenter([20, 340], columns.length, index);
        let y = baseY;
        for (const segment of bar.segments) {
            const length = (segment.amount / maxTotal) * (baseY - top - 24);
            y -= length;
            drawSegment(
                canvas,
                [x - width / 2, y, width, Math.max(1, length - SEGMENT_GAP)],
                segment,
            );
        }
        canvas.drawText(bar.value, [x, y - 10], VALUE_STYLE);
        canvas.drawText(bar.label, [x, baseY + 13], {
            maxWidth: cellWidth - 4,
            verticalAlign: 'top',
        });
    });
}

export const bars = defineKind(schema, (canvas, parameters) => {
    const drawBars = parameters.vertical ? drawColumns : drawRows;
    drawBars(
        canvas,
        parameters.bars,
        Math.max(...parameters.bars.map(sumSegments)),
        getContentInterval(parameters.caption),
    );
    drawCaption(canvas, parameters.caption);
});
