import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawDimension } from '../drawing/annotations';
import type { Canvas } from '../drawing/Canvas';
import { createScale, getCellCenter, type Scale } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const shockSchema = z
    .strictObject({
        spring: z.enum(['air', 'coil']).default('air'),
        lengthMm: z.number().min(165).max(250).default(210),
        strokeMm: z.number().min(35).max(75).default(55),
        /** Stroke removed by an internal spacer, which leaves the exterior unchanged. */
        strokeSpacerMm: z.number().min(0).default(0),
        compressedMm: z.number().min(0).default(0),
        mount: z.enum(['eyelet', 'trunnion']).default('eyelet'),
        label: labelSchema,
        color: createColorSchema('text'),
        strokeLabel: labelSchema.optional(),
        differenceLabel: labelSchema.optional(),
    })
    .refine(
        ({ compressedMm, strokeMm }) => compressedMm <= strokeMm,
        'compressedMm exceeds strokeMm',
    );

const schema = z.strictObject({ shocks: z.array(shockSchema).min(1).max(2) });

const START_X = 36;
const END_X = 318;

function drawShock(
    canvas: Canvas,
    shock: z.infer<typeof shockSchema>,
    y: number,
    scaleX: Scale,
): void {
    const axis = new PartAxis(canvas, y);
    const eyeX = scaleX(shock.lengthMm - shock.compressedMm);
    const sealX = scaleX(shock.lengthMm - shock.strokeMm - shock.strokeSpacerMm) - 28;
    const headEndX = START_X + (shock.mount === 'trunnion' ? 14 : 35);
    axis.drawSection([eyeX - 22, eyeX], 15, COLORS.alloy);
    if (shock.spring === 'air') {
        axis.drawTube([sealX - 4, eyeX - 17], 25, COLORS.rear, 3);
        axis.drawSection([sealX - 9, sealX], 33, COLORS.rubber, 3);
        axis.drawTube([headEndX - 7, sealX - 5], 42, COLORS.casting, 7);
    } else {
        axis.drawCoil(
            [headEndX + 17, eyeX - 24],
            { diameter: 44, wireWidth: 6.5, turnCount: 7, color: COLORS.rear },
            () => {
                axis.drawTube([sealX, eyeX - 20], 8, COLORS.alloy);
                axis.drawTube([headEndX - 7, sealX], 26, COLORS.casting, 3);
            },
        );
        axis.drawKnob([headEndX + 9, headEndX + 17], 46, COLORS.alloy);
        axis.drawSection([eyeX - 24, eyeX - 18], 46, COLORS.alloy, 2);
    }
    if (shock.mount === 'trunnion') {
        axis.drawSection([START_X - 14, headEndX], 44, COLORS.steel, 6);
        axis.drawEyelet(START_X, 9);
    } else {
        axis.drawSection([START_X, START_X + 24], 15, COLORS.alloy);
        axis.drawSection([START_X + 17, headEndX], 36, COLORS.steel, 5);
        axis.drawEyelet(START_X, 12);
    }
    axis.drawEyelet(eyeX, 12);
    for (const x of [START_X, eyeX]) {
        canvas.drawCurve(
            [
                [x, y],
                [x, y - 26],
            ],
            { stroke: shock.color, isDashed: true },
        );
    }
    drawDimension(canvas, [START_X, eyeX], y - 31, 'top', shock);
    if (shock.strokeLabel) {
        const strokeEndX = scaleX(shock.lengthMm - shock.compressedMm - shock.strokeSpacerMm) - 28;
        drawDimension(canvas, [sealX, strokeEndX], y + 30, 'bottom', {
            label: shock.strokeLabel,
            color: COLORS.rear,
        });
    }
    if (shock.differenceLabel) {
        canvas.drawCurve(
            [
                [END_X, y - 70],
                [END_X, y + 18],
            ],
            { stroke: COLORS.accent, isDashed: true },
        );
        drawDimension(canvas, [eyeX, END_X], y + 26, 'bottom', {
            label: shock.differenceLabel,
            color: COLORS.accent,
        });
    }
}

export const eyeToEye = defineKind(schema, (canvas, { shocks }) => {
    const scaleX = createScale(
        [0, Math.max(...shocks.map(({ lengthMm }) => lengthMm))],
        [START_X, END_X],
    );
    shocks.forEach((shock, index) =>
        drawShock(canvas, shock, getCellCenter([14, 216], shocks.length, index), scaleX),
    );
});
