import { z } from 'zod';

import {
    createCalloutsSchema,
    createColorSchema,
    defineKind,
    labelSchema,
    percentSchema,
} from '../diagramSchema';
import { drawArrow } from '../drawing/annotations';
import { drawCallouts } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import { getCellCenter, sampleInterval, smoothPolyline, type Point } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';

const stackSchema = z.strictObject({
    title: labelSchema.optional(),
    /** Shim diameters from the piston face outwards, in percent of the face shim. */
    shims: z.array(percentSchema.min(30)).min(1).max(8).default([100, 88, 76, 64, 52]),
    liftPct: percentSchema.default(0),
    color: createColorSchema('compression'),
});

const schema = z.strictObject({
    stacks: z.array(stackSchema).min(1).max(2),
    callouts: createCalloutsSchema(['piston', 'port', 'faceShim', 'stack', 'clamp', 'shaft']),
});

const FACE_Y = 118;
const SHIM_PITCH = 5;
const PISTON_HEIGHT = 38;

function drawPiston(canvas: Canvas, x: number, radius: number): void {
    const boreRadius = radius + 20;
    canvas.fillRect([x - boreRadius - 4, 50, 2 * boreRadius + 8, 126], COLORS.casting, 3);
    canvas.fillRect([x - boreRadius, 50, 2 * boreRadius, 126], COLORS.oil);
    canvas.fillRect([x - boreRadius, FACE_Y, 2 * boreRadius, PISTON_HEIGHT], COLORS.steel, 4);
    for (const direction of [-1, 1]) {
        canvas.fillRect(
            [x + radius * (direction * 0.78 - 0.11), FACE_Y - 1, radius * 0.22, PISTON_HEIGHT + 2],
            COLORS.oil,
        );
    }
}

export const shimStack = defineKind(schema, (canvas, { stacks, callouts }) => {
    const radius = stacks.length === 1 ? 112 : 56;
    const clampRadius = radius * 0.26;
    stacks.forEach(({ title, shims, liftPct, color }, stackIndex) => {
        const x = getCellCenter([10, 350], stacks.length, stackIndex);
        // Deflection of a cantilever that is fixed at the clamp and loaded at its tip.
        const getShimPoint = (offset: number, shimIndex: number): Point => {
            const fraction = Math.max(0, (Math.abs(offset) - clampRadius) / (radius - clampRadius));
            return [
                x + offset,
                FACE_Y -
                    2 -
                    shimIndex * SHIM_PITCH -
                    liftPct * 0.12 * fraction ** 2 * (3 - fraction),
            ];
        };
        const clampY = FACE_Y - shims.length * SHIM_PITCH - 12;
        drawPiston(canvas, x, radius);
        shims.forEach((diameterPct, shimIndex) => {
            const shimRadius = (radius * diameterPct) / 100;
            canvas.drawPolyline(
                sampleInterval([-shimRadius, shimRadius], 40).map((offset) =>
                    getShimPoint(offset, shimIndex),
                ),
                { stroke: shimIndex === 0 ? COLORS.accent : COLORS.text, strokeWidth: 3.2 },
            );
        });
        canvas.fillRect(
            [x - radius * 0.12, clampY - 8, radius * 0.24, 184 - clampY],
            COLORS.alloy,
            2,
        );
        canvas.drawRect(
            [x - clampRadius, clampY, clampRadius * 2, 12],
            { fill: COLORS.alloy, stroke: COLORS.steel },
            2,
        );
        for (const direction of liftPct > 0 ? [-1, 1] : []) {
            const path: Point[] = [
                [radius * 0.78, 170],
                [radius * 0.78, FACE_Y + 6],
                [radius * 0.8, FACE_Y - 4],
                [radius + 9, FACE_Y - 4],
                [radius + 12, FACE_Y - 36],
            ];
            drawArrow(
                canvas,
                smoothPolyline(path.map(([offset, y]) => [x + direction * offset, y])),
                color,
                1.2 + liftPct * 0.02,
            );
        }
        canvas.drawText(title, [x, 194], {
            color: COLORS.text,
            weight: 'bold',
            size: 12,
            maxWidth: 160,
        });
        if (stackIndex === 0) {
            const side = title ? 'top' : 'bottom';
            drawCallouts(
                canvas,
                callouts,
                {
                    piston: [x + radius * 0.42, FACE_Y + 22, side],
                    port: [x - radius * 0.84, FACE_Y + 24, side],
                    shaft: [x, 166, side],
                    faceShim: [...getShimPoint(-radius * 0.96, 0), 'top'],
                    stack: [...getShimPoint(radius * 0.42, shims.length - 1), 'top'],
                    clamp: [x - clampRadius * 0.7, clampY + 4, 'top'],
                },
                { top: 38 },
            );
        }
    });
});
