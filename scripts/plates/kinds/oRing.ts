import { z } from 'zod';

import { createCalloutsSchema, createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawDimension } from '../drawing/annotations';
import { drawCallouts, type Anchor } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import {
    createRange,
    createScale,
    getCellCenter,
    type Box,
    type Point,
    type Scale,
} from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';
import { PartAxis, scatterPoints } from '../drawing/parts';

const spanSchema = z.strictObject({
    from: z.number().min(0).default(0),
    to: z.number(),
    label: labelSchema,
    side: z.enum(['top', 'bottom']).default('bottom'),
    color: createColorSchema('rear'),
});

const rowSchema = z
    .strictObject({
        title: labelSchema.optional(),
        color: createColorSchema('front'),
        shock: z.boolean().default(false),
        exposedMm: z.number().positive().default(170),
        ringMm: z.number().min(0).optional(),
        /** Prints a percentage scale for this travel on the stanchion. */
        printedTravelMm: z.number().positive().optional(),
        mark: z
            .strictObject({ type: z.enum(['oil', 'dust', 'scratch']), atMm: z.number() })
            .optional(),
        spans: z.array(spanSchema).default([]),
    })
    .refine(({ exposedMm, ringMm = 0 }) => ringMm <= exposedMm, 'ringMm exceeds exposedMm');

const schema = z.strictObject({
    rows: z.array(rowSchema).min(1).max(2),
    ruler: z.boolean().default(false),
    callouts: createCalloutsSchema(['crown', 'stanchion', 'oRing', 'mark', 'dustSeal', 'lowers']),
});

type StanchionRow = z.infer<typeof rowSchema>;

const SEAL_X = 262;
const RING_WIDTH = 7;
const PRINTED_PERCENTAGES = [10, 20, 30, 40];

function drawMark(
    canvas: Canvas,
    type: 'oil' | 'dust' | 'scratch',
    [x, y]: Point,
    diameter: number,
): void {
    const color = blendColor(COLORS.rubber, 0.65, COLORS.accent);
    if (type === 'scratch') {
        canvas.drawLine([x - 15, y + 1], [x + 15, y + 3], color, 1.4);
        canvas.drawLine([x - 6, y + 6], [x + 11, y + 7], color);
    } else if (type === 'oil') {
        canvas.drawRect([x - 5, y - diameter / 2, 10, diameter], { fill: color, opacity: 0.55 }, 2);
    } else {
        scatterPoints([x - 6, y - diameter / 2 + 1, 12, diameter - 2], 40).forEach((point) =>
            canvas.drawCircle(point, 0.9, { fill: color }),
        );
    }
}

function drawRuler(canvas: Canvas, lengthMm: number, top: number, scaleX: Scale): void {
    const stepMm = lengthMm > 90 ? 5 : 2;
    const ticksPerLabel = lengthMm > 90 ? 4 : 5;
    canvas.fillRect(
        [scaleX(lengthMm) - 8, top, SEAL_X - scaleX(lengthMm) + 18, 28],
        COLORS.surfaceRaised,
        4,
    );
    for (const index of createRange(Math.floor(lengthMm / stepMm) + 1)) {
        const x = scaleX(index * stepMm);
        const isMajor = index % ticksPerLabel === 0;
        canvas.drawLine([x, top + 1], [x, top + (isMajor ? 9 : 5)], COLORS.muted);
        if (isMajor) {
            canvas.drawText(String(index * stepMm), [x, top + 18]);
        }
    }
}

function drawStanchion(
    canvas: Canvas,
    row: StanchionRow,
    y: number,
    diameter: number,
    scaleX: Scale,
): void {
    const axis = new PartAxis(canvas, y);
    const crownX = scaleX(row.exposedMm);
    const getRingBox = (positionMm: number): Box => [
        scaleX(positionMm) - RING_WIDTH,
        y - diameter / 2 - 6,
        RING_WIDTH,
        diameter + 12,
    ];
    axis.drawTube([crownX, SEAL_X], diameter, row.color);
    if (row.shock) {
        axis.drawSection([crownX - 18, crownX], diameter * 0.55, COLORS.alloy);
        axis.drawEyelet(crownX - 20, 14);
    } else {
        axis.drawSection([crownX - 32, crownX], diameter * 1.6, COLORS.alloy, 8);
    }
    axis.drawSection([SEAL_X, SEAL_X + 12], diameter * 1.3, COLORS.rubber, 4);
    axis.drawSection([SEAL_X + 9, 344], diameter * 1.5, COLORS.casting, 7);
    canvas.drawText(row.title, [307.5, y], { color: COLORS.text, weight: 'bold', maxWidth: 66 });
    if (row.mark) {
        drawMark(canvas, row.mark.type, [scaleX(row.mark.atMm), y], diameter);
    }
    if (row.printedTravelMm) {
        for (const sagPct of PRINTED_PERCENTAGES) {
            const x = scaleX((row.printedTravelMm * sagPct) / 100);
            canvas.drawLine([x, y - 2], [x, y + diameter / 2 - 1], COLORS.rubber, 1.4);
            canvas.drawText(String(sagPct), [x, y + diameter / 2 + 15], { color: row.color });
        }
    }
    if (row.ringMm !== undefined) {
        canvas.fillRect(getRingBox(row.ringMm), COLORS.text, 3.5);
    }
}

export const oRing = defineKind(schema, (canvas, { rows, ruler, callouts }) => {
    if (rows.length > 1 && (ruler || callouts.length > 0)) {
        throw new Error(`ruler and callouts require a single row: rowCount=${rows.length}`);
    }
    const scaleX = createScale(
        [0, Math.max(...rows.map(({ exposedMm }) => exposedMm))],
        [SEAL_X, 48],
    );
    const diameter = rows.length === 1 ? 38 : 26;
    rows.forEach((row, index) => {
        const y = getCellCenter([12, 212], rows.length, index);
        const edgeOffset = diameter / 2 + 15;
        drawStanchion(canvas, row, y, diameter, scaleX);
        if (ruler) {
            drawRuler(canvas, row.exposedMm - 8, y + 29, scaleX);
        }
        for (const span of row.spans) {
            const spanY = span.side === 'top' ? y - edgeOffset : y + edgeOffset + (ruler ? 34 : 0);
            drawDimension(canvas, [scaleX(span.to), scaleX(span.from)], spanY, span.side, span);
        }
        const side = ruler ? 'top' : 'bottom';
        const createRingAnchor = (positionMm?: number): Anchor | undefined =>
            positionMm === undefined
                ? undefined
                : [scaleX(positionMm) - RING_WIDTH / 2, y + (ruler ? -23 : 23), side];
        drawCallouts(
            canvas,
            callouts,
            {
                crown: [30, y - 12, 'top'],
                stanchion: [76, y, side],
                oRing: createRingAnchor(row.ringMm),
                mark: row.mark && [scaleX(row.mark.atMm), y + 3, side],
                dustSeal: [SEAL_X + 5, y - 21, 'top'],
                lowers: [312, y + 23, 'bottom'],
            },
            { top: 50, bottom: 176 },
        );
    });
});
