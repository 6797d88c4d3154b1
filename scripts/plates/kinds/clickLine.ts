import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawArrow, drawCaption, drawDot, getContentInterval } from '../drawing/annotations';
import type { Canvas } from '../drawing/Canvas';
import {
    CANVAS_WIDTH,
    createRange,
    createScale,
    sampleInterval,
    type Box,
    type Interval,
    type Point,
    type Scale,
} from '../drawing/geometry';
import { drawPointLabel } from '../drawing/labelPlacement';
import { blendColor, COLORS } from '../drawing/palette';

const clickSchema = z.int().min(0);
const intervalSchema = z.strictObject({
    from: clickSchema,
    to: clickSchema,
    label: labelSchema.optional(),
    color: createColorSchema('text'),
});

const lineSchema = z
    .strictObject({
        title: labelSchema.optional(),
        clicks: z.int().min(1).max(30),
        color: createColorSchema('accent'),
        /** The position that is numbered 0; earlier positions have no number. */
        zeroAt: clickSchema.default(0),
        numbering: z.enum(['all', 'markers']).default('all'),
        markers: z
            .array(
                z.strictObject({
                    at: clickSchema,
                    label: labelSchema.optional(),
                    hollow: z.boolean().default(false),
                }),
            )
            .default([]),
        moves: z.array(intervalSchema).default([]),
        ranges: z.array(intervalSchema).default([]),
    })
    .refine(
        ({ clicks, markers, moves, ranges }) =>
            markers.every(({ at }) => at <= clicks) &&
            [...moves, ...ranges].every(({ from, to }) => Math.max(from, to) <= clicks),
        'A marker, move or range exceeds clicks',
    );

const schema = z.strictObject({
    lines: z.array(lineSchema).min(1).max(3),
    endLabels: z.tuple([labelSchema, labelSchema]).default(['Closed', 'Open']),
    caption: labelSchema.optional(),
});

type Line = z.infer<typeof lineSchema>;

const TRACK: Interval = [36, 328];

function drawTrack(canvas: Canvas, line: Line, y: number, scaleX: Scale): void {
    for (const { from, to, color } of line.ranges) {
        canvas.fillRect(
            [scaleX(from) - 10, y - 10, scaleX(to) - scaleX(from) + 20, 20],
            blendColor(color, 0.25),
            10,
        );
    }
    canvas.drawCurve(
        TRACK.map((x) => [x, y]),
        { stroke: COLORS.casting, strokeWidth: 5 },
    );
    canvas.fillRect([TRACK[0] - 16, y - 10, 4, 20], COLORS.text, 2);
    const numberingStep = line.clicks <= 16 ? 1 : 2;
    for (const click of createRange(line.clicks + 1)) {
        const marker = line.markers.find(({ at }) => at === click);
        const point: Point = [scaleX(click), y];
        drawDot(canvas, point, marker ? line.color : COLORS.alloy, marker ? 8 : 3.2);
        if (marker?.hollow) {
            canvas.drawCircle(point, 5.5, { fill: COLORS.surface });
        }
        const isNumbered =
            line.numbering === 'markers' ? marker !== undefined : click % numberingStep === 0;
        if (isNumbered && click >= line.zeroAt) {
            canvas.drawText(
                String(click - line.zeroAt),
                [point[0], y + 19],
                marker ? { color: line.color, weight: 'bold' } : {},
            );
        }
    }
}

function drawAnnotations(
    canvas: Canvas,
    line: Line,
    y: number,
    scaleX: Scale,
    maxArcHeight: number,
): void {
    const bounds: Box = [0, 0, CANVAS_WIDTH, y];
    const moves = line.moves.map((move) => ({
        ...move,
        height: Math.min(maxArcHeight, 6 + Math.abs(scaleX(move.to) - scaleX(move.from)) * 0.36),
    }));
    for (const { from, to, color, height } of moves) {
        const arc = sampleInterval([0, 1], 30).map((fraction): Point => [
            scaleX(from + (to - from) * (0.03 + fraction * 0.94)),
            y - 12 - 4 * height * fraction * (1 - fraction),
        ]);
        drawArrow(canvas, arc, color);
    }
    moves.forEach((move) =>
        drawPointLabel(
            canvas,
            [scaleX((move.from + move.to) / 2), y - 8 - move.height],
            move,
            bounds,
        ),
    );
    line.markers.forEach(({ at, label }) =>
        drawPointLabel(canvas, [scaleX(at), y - 6], { label, color: line.color }, bounds),
    );
    line.ranges.forEach((range) =>
        drawPointLabel(canvas, [scaleX((range.from + range.to) / 2), y - 6], range, bounds),
    );
}

export const clickLine = defineKind(schema, (canvas, { lines, endLabels, caption }) => {
    const [top, bottom] = getContentInterval(caption);
    const rowHeight = Math.min(150, (bottom - top - 16) / lines.length);
    lines.forEach((line, index) => {
        const y = Math.round(top + (index + 1) * rowHeight - 26);
        const scaleX = createScale([0, line.clicks], TRACK);
        const titleY = lines.length === 1 ? 26 : y - Math.min(42, rowHeight - 34);
        canvas.drawText(line.title, [20, titleY], {
            align: 'left',
            color: COLORS.text,
            weight: 'bold',
            size: 12,
        });
        drawTrack(canvas, line, y, scaleX);
        drawAnnotations(canvas, line, y, scaleX, Math.max(8, (rowHeight - 58) * 0.66));
    });
    const endLabelY = top + lines.length * rowHeight + 9;
    canvas.drawText(endLabels[0], [20, endLabelY], { align: 'left', color: COLORS.text });
    canvas.drawText(endLabels[1], [340, endLabelY], { align: 'right', color: COLORS.text });
    drawCaption(canvas, caption);
});
