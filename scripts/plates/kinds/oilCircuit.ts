import { z } from 'zod';

import {
    createCalloutsSchema,
    createColorSchema,
    defineKind,
    percentSchema,
} from '../diagramSchema';
import { drawArrow } from '../drawing/annotations';
import { drawCallouts } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import { sampleInterval, smoothPolyline, type Point } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const flowSchema = z.enum(['none', 'light', 'heavy']);

const schema = z.strictObject({
    color: createColorSchema('compression'),
    needleOpenPct: percentSchema.default(50),
    bleedFlow: flowSchema.default('light'),
    shimFlow: flowSchema.default('none'),
    preloadSpring: z.boolean().default(false),
    callouts: createCalloutsSchema([
        'inlet',
        'outlet',
        'orifice',
        'needle',
        'dial',
        'port',
        'shims',
        'preloadSpring',
        'preloadDial',
    ]),
});

type CircuitParameters = z.infer<typeof schema>;

const BLEED_Y = 80;
const PORT_Y = 130;
const CLAMP_Y = 160;
const FLOW_WIDTHS = { light: 1.6, heavy: 3.4 };
const SHIM_LIFTS = { none: 0, light: 8, heavy: 16 };

function drawNeedle(canvas: Canvas, { needleOpenPct, bleedFlow, color }: CircuitParameters): void {
    const axis = new PartAxis(canvas, BLEED_Y);
    const tipX = 152 + needleOpenPct * 0.26;
    canvas.drawPolygon(
        [
            [tipX, BLEED_Y],
            [tipX + 42, BLEED_Y - 9],
            [tipX + 42, BLEED_Y + 9],
        ],
        { fill: COLORS.text },
    );
    axis.drawTube([tipX + 42, tipX + 142], 18, COLORS.alloy);
    axis.drawKnob([tipX + 140, tipX + 158], 38, color);
    if (bleedFlow !== 'none') {
        drawArrow(
            canvas,
            smoothPolyline([
                [26, 107],
                [84, 107],
                [112, BLEED_Y + 2],
                [168, BLEED_Y + 2],
                [186, BLEED_Y + 6],
                [206, 105],
                [270, 107],
            ]),
            color,
            FLOW_WIDTHS[bleedFlow],
        );
    }
}

function drawShimValve(
    canvas: Canvas,
    { shimFlow, preloadSpring, color }: CircuitParameters,
): void {
    [44, 35, 26].forEach((length, index) => {
        const points = sampleInterval([0, length], 12).map((distance): Point => [
            182 + index * 3.4 + SHIM_LIFTS[shimFlow] * (distance / 44) ** 2,
            CLAMP_Y + 2 - distance,
        ]);
        canvas.drawPolyline(points, { stroke: COLORS.accent, strokeWidth: 2.4 });
    });
    canvas.fillRect([190, CLAMP_Y - 5, 10, 10], COLORS.alloy, 2);
    if (preloadSpring) {
        const axis = new PartAxis(canvas, 145);
        axis.drawCoil([191 + SHIM_LIFTS[shimFlow] * 0.25, 254], {
            diameter: 18,
            wireWidth: 2.4,
            turnCount: 6,
            color: COLORS.text,
        });
        axis.drawTube([254, 304], 14, COLORS.alloy);
        axis.drawKnob([300, 316], 30, color);
    }
    if (shimFlow !== 'none') {
        drawArrow(
            canvas,
            smoothPolyline([
                [26, 117],
                [84, 117],
                [112, PORT_Y],
                [172, PORT_Y],
                [183, PORT_Y - 4],
                [186, 108],
                [214, 113],
                [250, 117],
            ]),
            color,
            FLOW_WIDTHS[shimFlow],
        );
    }
}

export const oilCircuit = defineKind(schema, (canvas, parameters) => {
    const axis = new PartAxis(canvas, 112);
    axis.drawSection([16, 344], 34, COLORS.casting, 3);
    axis.drawSection([62, 290], 118, COLORS.casting, 12);
    axis.drawSection([16, 344], 22, COLORS.oil, 0);
    axis.drawSection([68, 284], 106, COLORS.oil, 7);
    axis.drawSection([136, 180], 106, COLORS.steel, 0);
    new PartAxis(canvas, BLEED_Y).drawSection([135, 181], 12, COLORS.oil, 0);
    new PartAxis(canvas, PORT_Y).drawSection([135, 181], 16, COLORS.oil, 0);
    drawNeedle(canvas, parameters);
    drawShimValve(canvas, parameters);
    drawCallouts(canvas, parameters.callouts, {
        inlet: [36, 121, 'bottom'],
        outlet: [334, 116, 'bottom'],
        orifice: [144, BLEED_Y - 4, 'top'],
        needle: [226, BLEED_Y - 3, 'top'],
        dial: [301 + parameters.needleOpenPct * 0.26, BLEED_Y - 16, 'top'],
        port: [146, PORT_Y + 6, 'bottom'],
        shims: [186, 152, 'bottom'],
        ...(parameters.preloadSpring && {
            preloadSpring: [230, 151, 'bottom'],
            preloadDial: [308, 157, 'bottom'],
        }),
    });
});
