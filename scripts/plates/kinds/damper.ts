import { z } from 'zod';

import { createCalloutsSchema, defineKind, percentSchema } from '../diagramSchema';
import { drawArrow } from '../drawing/annotations';
import { drawCallouts } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import {
    AXIS_Y,
    BORE,
    DAMPER_DESIGNS,
    DAMPER_PARTS,
    drawBubbles,
    drawDesignParts,
    type DamperAnchors,
} from '../drawing/damperDesigns';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const schema = z.strictObject({
    design: z.enum(DAMPER_DESIGNS).default('ifp'),
    travelPct: percentSchema.default(40),
    motion: z.enum(['compression', 'rebound']).optional(),
    bubbles: z.boolean().default(false),
    bottomOutCup: z.boolean().default(false),
    callouts: createCalloutsSchema(DAMPER_PARTS),
});

function drawPistonValves(canvas: Canvas, axis: PartAxis, pistonX: number): DamperAnchors {
    [-27, 19].forEach((offset) =>
        canvas.fillRect([pistonX - 0.5, AXIS_Y + offset, 19, 8], COLORS.oil),
    );
    [40, 32, 24].forEach((diameter, index) => {
        [pistonX - 2.6 * (index + 1), pistonX + 18.8 + 2.6 * index].forEach((x) =>
            axis.drawSection([x, x + 1.8], diameter, COLORS.accent),
        );
    });
    return {
        port: [pistonX + 9, AXIS_Y + 25, 'bottom'],
        shims: [pistonX + 22, AXIS_Y + 12, 'bottom'],
    };
}

function drawFlow(
    canvas: Canvas,
    pistonX: number,
    motion: 'compression' | 'rebound',
    hasPistonPorts: boolean,
): void {
    const direction = motion === 'compression' ? 1 : -1;
    drawArrow(
        canvas,
        [-20, 20].map((offset) => [44 + direction * offset, AXIS_Y - 20]),
        COLORS[motion],
        3,
    );
    if (!hasPistonPorts) {
        return;
    }
    for (const y of [AXIS_Y - 23, AXIS_Y + 23]) {
        drawArrow(
            canvas,
            [26, -26].map((offset) => [pistonX + 9 + direction * offset, y]),
            COLORS[motion],
            2,
        );
    }
}

export const damper = defineKind(schema, (canvas, parameters) => {
    const axis = new PartAxis(canvas, AXIS_Y);
    const pistonX = 118 + parameters.travelPct * 0.9;
    if (parameters.design === 'twinTube') {
        axis.drawSection([80, 338], BORE + 44, COLORS.steel, 9);
        axis.drawSection([92, 332], BORE + 34, COLORS.oil, 4);
    }
    axis.drawSection([80, 338], BORE + 10, COLORS.steel, 8);
    axis.drawSection([92, 332], BORE, COLORS.oil, 3);
    const anchors = drawDesignParts(canvas, axis, parameters);
    if (parameters.bubbles) {
        drawBubbles(canvas, [97, pistonX - 8]);
        anchors.bubbles = [(97 + pistonX) / 2 - 6, AXIS_Y - 16, 'top'];
    }
    if (parameters.bottomOutCup) {
        axis.drawSection([230, 270], BORE, COLORS.compression, 3);
        axis.drawSection([229, 262], 30, COLORS.oil);
        // Passages outside the cup let displaced oil reach the floating piston.
        [-31, 27].forEach((offset) => canvas.fillRect([229, AXIS_Y + offset, 42, 4], COLORS.oil));
        axis.drawSection([pistonX, pistonX + 42], 8, COLORS.alloy);
        axis.drawSection([pistonX + 38, pistonX + 47], 27, COLORS.text, 2);
        anchors.cup = [255, AXIS_Y - 4, 'top'];
    }
    axis.drawSection([83, 90], 24, COLORS.rubber, 3);
    axis.drawTube([0, pistonX + 30], 14, COLORS.alloy);
    axis.drawSection([pistonX, pistonX + 18], BORE, COLORS.text, 3);
    const hasPistonPorts = parameters.design !== 'twinTube';
    const valveAnchors = hasPistonPorts ? drawPistonValves(canvas, axis, pistonX) : {};
    if (parameters.motion) {
        drawFlow(canvas, pistonX, parameters.motion, hasPistonPorts);
    }
    drawCallouts(
        canvas,
        parameters.callouts,
        {
            ...anchors,
            ...valveAnchors,
            shaft: [40, AXIS_Y + 3, 'bottom'],
            sealHead: [86, AXIS_Y + 22, 'bottom'],
            piston: [pistonX + 9, AXIS_Y - 31, 'top'],
            oil: [Math.min(266, pistonX + 72), AXIS_Y + 10, 'bottom'],
        },
        { top: 46, bottom: 178 },
    );
});
