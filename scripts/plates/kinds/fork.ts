import { z } from 'zod';

import { createCalloutsSchema, defineKind, percentSchema } from '../diagramSchema';
import { drawCallouts, type Anchors } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import { createRange, smoothPolyline, type Interval } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const PARTS = [
    'steerer',
    'crown',
    'stanchion',
    'oRing',
    'dustSeal',
    'arch',
    'lowers',
    'axle',
    'topCap',
    'compressionDial',
    'reboundDial',
    'decal',
    'foamRing',
    'bushing',
    'bathOil',
    'positive',
    'negative',
    'airPiston',
    'tokens',
    'coil',
    'damper',
    'damperPiston',
    'damperShaft',
] as const;

const schema = z.strictObject({
    cutaway: z.boolean().default(true),
    spring: z.enum(['air', 'coil']).default('air'),
    travelPct: percentSchema.default(0),
    tokens: z.int().min(0).max(4).default(0),
    callouts: createCalloutsSchema(PARTS),
});

type ForkAnchors = Anchors<(typeof PARTS)[number]>;

const SPRING_Y = 79;
const DAMPER_Y = 147;
const MIDDLE_Y = (SPRING_Y + DAMPER_Y) / 2;
const BORE: Interval = [78, 240];
const TRAVEL_LENGTH = 68;
const LOWERS_LENGTH = 160;

function drawLeg(canvas: Canvas, axis: PartAxis, sealX: number, isCutaway: boolean): void {
    const footX = sealX + LOWERS_LENGTH;
    if (isCutaway) {
        axis.drawSection([sealX + 4, footX], 40, COLORS.casting, 6);
        axis.drawSection([sealX + 6, footX - 6], 32, COLORS.cavity, 2);
        axis.drawSection([footX - 20, footX - 6], 32, COLORS.oil, 2);
        axis.drawSection([sealX + 7, sealX + 13], 35, COLORS.warning);
        [20, 52].forEach((offset) =>
            axis.drawSection([sealX + offset, sealX + offset + 13], 33, COLORS.text),
        );
        axis.drawSection([BORE[0], BORE[1] + 4], 26, COLORS.front);
    } else {
        axis.drawTube([BORE[0], sealX], 26, COLORS.front);
        axis.drawTube([sealX + 4, footX], 36, COLORS.casting, 7);
        canvas.fillRect([sealX + 62, axis.y - 3, 54, 13], COLORS.steel, 3);
        canvas.drawLine([sealX + 69, axis.y + 3.5], [sealX + 109, axis.y + 3.5], COLORS.text, 2.5);
    }
    axis.drawSection([sealX, sealX + 7], 37, COLORS.rubber, 3);
}

function drawSpring(
    axis: PartAxis,
    sealX: number,
    { spring, tokens }: z.infer<typeof schema>,
): ForkAnchors {
    const pistonX = sealX + 22;
    axis.drawSection(BORE, 20, spring === 'air' ? COLORS.negativeAir : COLORS.cavity);
    axis.drawSection([pistonX, sealX + LOWERS_LENGTH], 5, COLORS.alloy);
    axis.drawSection([pistonX, pistonX + 7], 20, COLORS.text);
    if (spring === 'coil') {
        axis.drawCoil([BORE[0], pistonX], {
            diameter: 18,
            wireWidth: 2.6,
            turnCount: 12,
            color: COLORS.text,
        });
        return { coil: [110, SPRING_Y, 'top'] };
    }
    axis.drawSection([BORE[0], pistonX], 20, COLORS.positiveAir);
    for (const index of createRange(tokens)) {
        axis.drawSection([BORE[0] + index * 9, BORE[0] + index * 9 + 8], 16, COLORS.rear, 2);
    }
    return {
        positive: [(BORE[0] + tokens * 9 + pistonX) / 2, SPRING_Y, 'top'],
        negative: [228, SPRING_Y - 6, 'top'],
        airPiston: [pistonX + 3.5, SPRING_Y - 4, 'top'],
        ...(tokens > 0 && { tokens: [BORE[0] + tokens * 9 - 5, SPRING_Y, 'top'] }),
    };
}

function drawDamper(axis: PartAxis, sealX: number): ForkAnchors {
    const pistonX = sealX + 40;
    axis.drawSection(BORE, 20, COLORS.cavity);
    axis.drawSection(BORE, 17, COLORS.steel);
    axis.drawSection([BORE[0] + 2, BORE[1] - 4], 14, COLORS.oil);
    axis.drawSection([BORE[0], 116], 4, COLORS.alloy);
    axis.drawSection([114, 121], 14, COLORS.compression);
    axis.drawSection([pistonX, sealX + LOWERS_LENGTH], 5, COLORS.alloy);
    axis.drawSection([pistonX, pistonX + 7], 14, COLORS.rebound);
    return {
        damper: [(121 + pistonX) / 2 - 8, DAMPER_Y, 'bottom'],
        damperPiston: [pistonX + 3.5, DAMPER_Y + 3, 'bottom'],
        damperShaft: [sealX + 122, DAMPER_Y, 'bottom'],
    };
}

export const fork = defineKind(schema, (canvas, parameters) => {
    const { cutaway } = parameters;
    const sealX = 170 - (TRAVEL_LENGTH * parameters.travelPct) / 100;
    const footX = sealX + LOWERS_LENGTH;
    const ringX = Math.min(144, sealX - 4);
    const springAxis = new PartAxis(canvas, SPRING_Y);
    const damperAxis = new PartAxis(canvas, DAMPER_Y);
    const steererAxis = new PartAxis(canvas, MIDDLE_Y);

    const arch = smoothPolyline([
        [sealX + 24, SPRING_Y + 14],
        [sealX - 4, SPRING_Y + 22],
        [sealX - 4, DAMPER_Y - 22],
        [sealX + 24, DAMPER_Y - 14],
    ]);
    canvas.drawPolyline(arch, { stroke: COLORS.casting, strokeWidth: 11 });
    canvas.fillRect([footX - 15, SPRING_Y, 9, DAMPER_Y - SPRING_Y], COLORS.steel);
    steererAxis.drawTube([16, 74], 21, COLORS.steel, 2);
    for (const axis of [springAxis, damperAxis]) {
        drawLeg(canvas, axis, sealX, cutaway);
        axis.drawSection([72, 96], 36, COLORS.alloy, 6);
    }
    const crown = smoothPolyline([
        [84, SPRING_Y],
        [72, MIDDLE_Y - 12],
        [72, MIDDLE_Y + 12],
        [84, DAMPER_Y],
    ]);
    canvas.drawPolyline(crown, { stroke: COLORS.alloy, strokeWidth: 23 });
    springAxis.drawKnob([63, 72], 22, COLORS.steel);
    damperAxis.drawKnob([62, 72], 24, COLORS.compression);
    damperAxis.drawKnob([footX, footX + 12], 18, COLORS.rebound);
    springAxis.drawSection([footX, footX + 5], 12, COLORS.steel);
    if (!cutaway) {
        springAxis.drawSection([ringX, ringX + 4], 31, COLORS.text, 2);
    }

    const viewAnchors: ForkAnchors = cutaway
        ? {
              ...drawSpring(springAxis, sealX, parameters),
              ...drawDamper(damperAxis, sealX),
              foamRing: [sealX + 10, SPRING_Y - 16, 'top'],
              bushing: [sealX + 58, DAMPER_Y + 15, 'bottom'],
              bathOil: [footX - 12, SPRING_Y - 9, 'top'],
          }
        : { oRing: [ringX + 2, SPRING_Y - 14, 'top'], decal: [sealX + 89, SPRING_Y - 2, 'top'] };
    drawCallouts(canvas, parameters.callouts, {
        ...viewAnchors,
        steerer: [32, MIDDLE_Y - 6, 'top'],
        crown: [88, DAMPER_Y + 14, 'bottom'],
        stanchion: [(96 + sealX) / 2, DAMPER_Y + 12, 'bottom'],
        dustSeal: [sealX + 3, DAMPER_Y + 17, 'bottom'],
        arch: [sealX - 4, MIDDLE_Y, 'top'],
        lowers: [sealX + 126, SPRING_Y - 17, 'top'],
        axle: [footX - 10, MIDDLE_Y, 'top'],
        topCap: [67, SPRING_Y - 9, 'top'],
        compressionDial: [66, DAMPER_Y + 10, 'bottom'],
        reboundDial: [footX + 6, DAMPER_Y + 7, 'bottom'],
    });
});
