import { z } from 'zod';

import { createCalloutsSchema, defineKind } from '../diagramSchema';
import { drawCallouts, type Anchors } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import { createRange, sampleInterval, type Interval } from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const PARTS = [
    'eyelet',
    'bushing',
    'reboundDial',
    'body',
    'reservoir',
    'compressionDial',
    'airCan',
    'airValve',
    'seal',
    'oRing',
    'decal',
    'positive',
    'negative',
    'spacer',
    'shaft',
    'piston',
    'oil',
    'ifp',
    'gas',
    'coil',
    'collar',
    'bumper',
] as const;

const schema = z.strictObject({
    spring: z.enum(['air', 'coil']).default('air'),
    cutaway: z.boolean().default(false),
    reservoir: z.boolean().default(false),
    spacers: z.int().min(0).max(3).default(0),
    callouts: createCalloutsSchema(PARTS),
});

type ShockParameters = z.infer<typeof schema>;
type ShockAnchors = Anchors<(typeof PARTS)[number]>;

function drawGasChamber(axis: PartAxis, [startX, endX]: Interval, diameter: number): ShockAnchors {
    axis.drawSection([startX, endX], diameter, blendColor(COLORS.rear, 0.35), 2);
    axis.drawSection([startX, startX + 7], diameter, COLORS.text);
    return { ifp: [startX + 3.5, axis.y - 4, 'top'], gas: [endX - 9, axis.y, 'top'] };
}

function drawReservoir(canvas: Canvas, shockY: number, isCutaway: boolean): ShockAnchors {
    const axis = new PartAxis(canvas, shockY - 57);
    canvas.fillRect([58, axis.y - 14, 24, 56], COLORS.steel, 7);
    axis.drawTube([78, 180], 32, COLORS.casting, 7);
    axis.drawKnob([47, 58], 22, COLORS.compression);
    if (isCutaway) {
        axis.drawSection([78, 180], 32, COLORS.steel, 7);
        axis.drawSection([82, 150], 24, COLORS.oil, 2);
        canvas.drawPolyline(
            [
                [84, axis.y],
                [70, axis.y],
                [70, shockY - 20],
            ],
            { stroke: COLORS.oil, strokeWidth: 5 },
        );
    }
    return {
        reservoir: [104, axis.y - 14, 'top'],
        compressionDial: [52, axis.y - 8, 'top'],
        ...(isCutaway && drawGasChamber(axis, [126, 175], 24)),
    };
}

function drawAirInternals(axis: PartAxis, { spacers, reservoir }: ShockParameters): ShockAnchors {
    const { y } = axis;
    axis.drawSection([82, 172], 56, COLORS.positiveAir, 3);
    axis.drawSection([172, 205], 56, COLORS.negativeAir, 3);
    axis.drawSection([172, 306], 36, COLORS.rear, 3);
    axis.drawSection([168, 177], 56, COLORS.alloy, 2);
    axis.drawSection([177, 301], 28, COLORS.oil);
    createRange(spacers).forEach((index) =>
        axis.drawSection([83 + index * 7, 89 + index * 7], 50, COLORS.accent, 2),
    );
    axis.drawTube([80, 192], 9, COLORS.alloy);
    axis.drawSection([189, 198], 28, COLORS.rebound, 2);
    return {
        positive: [136, y + 17, 'bottom'],
        negative: [192, y + 23, 'bottom'],
        shaft: [116, y, reservoir ? 'bottom' : 'top'],
        piston: [194, y - 8, 'top'],
        oil: [244, y + 5, 'bottom'],
        ...(spacers > 0 && { spacer: [86, y + 17, 'bottom'] }),
        ...(!reservoir && drawGasChamber(axis, [270, 301], 28)),
    };
}

function drawAirShock(canvas: Canvas, axis: PartAxis, parameters: ShockParameters): ShockAnchors {
    const { y } = axis;
    axis.drawTube([200, 306], 36, COLORS.rear, 3);
    axis.drawSection([204, 216], 48, COLORS.rubber, 4);
    if (parameters.cutaway) {
        axis.drawSection([76, 210], 64, COLORS.steel, 9);
    } else {
        axis.drawTube([76, 210], 64, COLORS.casting, 9);
    }
    canvas.fillRect([64, y + 22, 7, 14], COLORS.alloy);
    canvas.fillRect([62, y + 33, 11, 10], COLORS.steel, 2);
    const anchors: ShockAnchors = {
        airCan: [160, y + 30, 'bottom'],
        airValve: [67, y + 39, 'bottom'],
        seal: [213, y - 21, 'top'],
        body: [286, y + 16, 'bottom'],
    };
    if (parameters.cutaway) {
        return { ...anchors, ...drawAirInternals(axis, parameters) };
    }
    axis.drawSection([240, 245], 43, COLORS.text, 2.5);
    canvas.fillRect([108, y - 5, 66, 23], COLORS.steel, 4);
    canvas.drawLine([116, y + 3], [166, y + 3], COLORS.text, 3);
    canvas.drawLine([116, y + 11], [146, y + 11], COLORS.alloy, 2);
    return { ...anchors, oRing: [242.5, y + 20, 'bottom'], decal: [114, y + 17, 'bottom'] };
}

function drawCoilShock(canvas: Canvas, axis: PartAxis): ShockAnchors {
    const { y } = axis;
    axis.drawCoil(
        [110, 296],
        { diameter: 68, wireWidth: 9, turnCount: 6, color: COLORS.rear },
        () => {
            axis.drawTube([190, 300], 12, COLORS.alloy);
            axis.drawTube([76, 198], 40, COLORS.casting, 4);
            sampleInterval([85, 133], 12).forEach((x) =>
                canvas.drawLine([x, y - 19], [x + 1.5, y + 19], COLORS.steel),
            );
            axis.drawSection([272, 296], 32, COLORS.warning, 8);
        },
    );
    axis.drawKnob([99, 110], 72, COLORS.alloy);
    axis.drawSection([296, 304], 70, COLORS.alloy, 3);
    return {
        coil: [188, y + 29, 'bottom'],
        collar: [104, y + 33, 'bottom'],
        bumper: [282, y - 9, 'top'],
        shaft: [225, y - 1, 'top'],
        body: [142, y + 14, 'bottom'],
    };
}

export const shock = defineKind(schema, (canvas, parameters) => {
    const y = parameters.reservoir ? 130 : 110;
    const axis = new PartAxis(canvas, y);
    axis.drawSection([36, 60], 20, COLORS.alloy);
    axis.drawSection([300, 324], 20, COLORS.alloy);
    const reservoirAnchors = parameters.reservoir
        ? drawReservoir(canvas, y, parameters.cutaway)
        : {};
    const springAnchors =
        parameters.spring === 'air'
            ? drawAirShock(canvas, axis, parameters)
            : drawCoilShock(canvas, axis);
    new PartAxis(canvas, y + 19).drawKnob([46, 57], 15, COLORS.rebound);
    axis.drawSection([56, 82], 56, COLORS.steel, 7);
    axis.drawEyelet(32, 15);
    axis.drawEyelet(328, 15);
    const anchors: ShockAnchors = {
        eyelet: [30, y - 12, 'top'],
        bushing: [328, y - 7, 'top'],
        reboundDial: [50, y + 24, 'bottom'],
        ...reservoirAnchors,
        ...springAnchors,
    };
    drawCallouts(
        canvas,
        parameters.callouts,
        anchors,
        parameters.reservoir ? {} : { top: 54, bottom: 172 },
    );
});
