import { z } from 'zod';

import { createCalloutsSchema, defineKind, labelSchema, percentSchema } from '../diagramSchema';
import { drawCaption, getContentInterval } from '../drawing/annotations';
import { drawCallouts, type Anchors } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import { CANVAS_WIDTH, createRange, getCellCenter, padBox, type Box } from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';
import { PartAxis, scatterPoints } from '../drawing/parts';

const PARTS = [
    'valve',
    'positive',
    'negative',
    'piston',
    'shaft',
    'transferPort',
    'tokens',
    'secondChamber',
    'secondValve',
    'floatingPiston',
    'oil',
] as const;

const cylinderSchema = z.strictObject({
    title: labelSchema.optional(),
    value: labelSchema.optional(),
    travelPct: percentSchema.default(0),
    tokens: z.int().min(0).max(4).default(0),
    particles: z.int().min(0).max(120).default(48),
    negativeParticles: z.int().min(0).max(40).default(8),
    largeNegative: z.boolean().default(false),
    secondChamber: z.boolean().default(false),
    oil: z.boolean().default(false),
    boreScale: z.number().min(0.6).max(1.1).default(1),
});

const schema = z.strictObject({
    cylinders: z.array(cylinderSchema).min(1).max(3),
    callouts: createCalloutsSchema(PARTS),
    caption: labelSchema.optional(),
});

const CAP_X = 40;
const EXTENDED_PISTON_X = 244;
const FLOATING_STOP_X = 103;
const TOKEN_WIDTH = 14;

function drawGas(canvas: Canvas, box: Box, color: string, particleCount: number): void {
    canvas.fillRect(box, blendColor(color, 0.24, COLORS.cavity));
    scatterPoints(padBox(box, -3.5), particleCount).forEach((point) =>
        canvas.drawCircle(point, 1.4, { fill: color }),
    );
}

function drawCylinder(
    canvas: Canvas,
    cylinder: z.infer<typeof cylinderSchema>,
    y: number,
    bore: number,
): Anchors<(typeof PARTS)[number]> {
    const axis = new PartAxis(canvas, y);
    const pistonX = EXTENDED_PISTON_X - cylinder.travelPct * 1.26;
    const endX = cylinder.largeNegative ? 316 : 292;
    const floatingX = FLOATING_STOP_X - 7 - Math.max(0, cylinder.travelPct - 40) * 0.45;
    const gasX = cylinder.secondChamber ? floatingX + 7 : CAP_X + cylinder.tokens * TOKEN_WIDTH;
    const getBoreBox = (startX: number, stopX: number): Box => [
        startX,
        y - bore / 2,
        stopX - startX,
        bore,
    ];
    const portX = EXTENDED_PISTON_X - 8;
    const secondValveY = y - bore / 3;

    axis.drawSection([CAP_X - 4, endX + 8], bore + 10, COLORS.front, 4);
    axis.drawKnob([16, 29], 11, cylinder.secondChamber ? COLORS.compression : COLORS.steel);
    axis.drawSection([27, CAP_X], bore + 16, COLORS.alloy, 4);
    canvas.fillRect([portX - 9, y - bore / 2 - 3, 18, 8], COLORS.cavity, 4);
    canvas.fillRect(getBoreBox(CAP_X, endX), COLORS.cavity);
    drawGas(
        canvas,
        getBoreBox(gasX, pistonX - (cylinder.oil ? 12 : 0)),
        COLORS.compression,
        cylinder.particles,
    );
    drawGas(canvas, getBoreBox(pistonX + 12, endX), COLORS.rebound, cylinder.negativeParticles);
    if (cylinder.secondChamber) {
        drawGas(canvas, getBoreBox(CAP_X, floatingX), COLORS.rear, 34);
        axis.drawSection([floatingX, gasX], bore, COLORS.alloy, 2);
        new PartAxis(canvas, secondValveY).drawKnob([16, 27], 11, COLORS.rear);
        // The main valve feeds its chamber through a tube, whose flange stops the floating piston.
        axis.drawSection([CAP_X, FLOATING_STOP_X], 9, COLORS.steel);
        axis.drawSection([FLOATING_STOP_X, FLOATING_STOP_X + 4], 20, COLORS.steel);
        axis.drawSection([27, FLOATING_STOP_X + 4], 3, COLORS.compression);
    }
    if (cylinder.oil) {
        canvas.fillRect(getBoreBox(pistonX - 12, pistonX), COLORS.accentBorder);
    }
    createRange(cylinder.tokens).forEach((index) =>
        axis.drawTube(
            [CAP_X + index * TOKEN_WIDTH + 0.5, CAP_X + (index + 1) * TOKEN_WIDTH - 0.5],
            bore - 4,
            COLORS.rear,
            3,
        ),
    );
    axis.drawSection([endX, endX + 8], bore, COLORS.steel);
    axis.drawTube([pistonX + 6, CANVAS_WIDTH], 9, COLORS.alloy);
    axis.drawSection([pistonX, pistonX + 12], bore, COLORS.text, 2);
    [-1, 1].forEach((direction) =>
        canvas.drawCircle([pistonX + 6, y + direction * (bore / 2 - 2.5)], 2.5, {
            fill: COLORS.rubber,
        }),
    );
    return {
        valve: [21, y + 3, 'bottom'],
        positive: [(gasX + pistonX) / 2, y + bore / 4, 'bottom'],
        negative: [(pistonX + 12 + endX) / 2, y + bore / 3, 'bottom'],
        piston: [pistonX + 6, y - bore / 5, 'top'],
        shaft: [336, y, 'top'],
        transferPort: [portX - 3, y - bore / 2 - 1, 'top'],
        ...(cylinder.tokens > 0 && { tokens: [gasX - TOKEN_WIDTH / 2, y - 6, 'top'] }),
        ...(cylinder.oil && { oil: [pistonX - 6, y - 8, 'top'] }),
        ...(cylinder.secondChamber && {
            secondValve: [21, secondValveY - 3, 'top'],
            secondChamber: [70, y - 18, 'top'],
            floatingPiston: [floatingX + 3.5, y - 10, 'top'],
        }),
    };
}

export const airChamber = defineKind(schema, (canvas, { cylinders, callouts, caption }) => {
    if (cylinders.length > 1 && callouts.length > 0) {
        throw new Error(`callouts require a single cylinder: cylinderCount=${cylinders.length}`);
    }
    const nominalBore = [68, 42, 24][cylinders.length - 1] ?? 0;
    cylinders.forEach((cylinder, index) => {
        const y =
            Math.round(getCellCenter(getContentInterval(caption), cylinders.length, index)) +
            (cylinder.title ? 9 : 0);
        const bore = nominalBore * cylinder.boreScale;
        const titleY = y - bore / 2 - 17;
        canvas.drawText(cylinder.title, [27, titleY], {
            align: 'left',
            color: COLORS.text,
            weight: 'bold',
            size: 12,
        });
        canvas.drawText(cylinder.value, [300, titleY], {
            align: 'right',
            color: COLORS.compression,
            weight: 'bold',
            size: 12,
        });
        drawCallouts(canvas, callouts, drawCylinder(canvas, cylinder, y, bore), {
            top: 48,
            bottom: caption ? 166 : 176,
        });
    });
    drawCaption(canvas, caption);
});
