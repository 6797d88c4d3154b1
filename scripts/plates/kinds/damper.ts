import { z } from 'zod';

import { createCalloutsSchema, defineKind, percentSchema } from '../diagramSchema';
import { drawArrow } from '../drawing/annotations';
import { drawCallouts, type Anchors } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import { CANVAS_WIDTH, sampleInterval, type Interval, type Point } from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';
import { PartAxis, scatterPoints } from '../drawing/parts';

const PARTS = [
    'shaft',
    'sealHead',
    'piston',
    'port',
    'shims',
    'oil',
    'ifp',
    'gas',
    'spring',
    'bladder',
    'outerTube',
    'bubbles',
    'cup',
] as const;

const schema = z.strictObject({
    design: z
        .enum(['ifp', 'springIfp', 'bladder', 'emulsion', 'twinTube', 'throughShaft'])
        .default('ifp'),
    travelPct: percentSchema.default(40),
    motion: z.enum(['compression', 'rebound']).optional(),
    bubbles: z.boolean().default(false),
    bottomOutCup: z.boolean().default(false),
    callouts: createCalloutsSchema(PARTS),
});

type DamperParameters = z.infer<typeof schema>;
type DamperAnchors = Anchors<(typeof PARTS)[number]>;

const AXIS_Y = 112;
const BORE = 70;

function drawBubbles(canvas: Canvas, [startX, endX]: Interval): void {
    scatterPoints(
        [startX, AXIS_Y - 30, endX - startX, 60],
        Math.round((endX - startX) / 4),
    ).forEach((point, index) =>
        canvas.drawCircle(point, 1.4 + (index % 3) * 0.7, {
            stroke: COLORS.text,
            strokeWidth: 0.9,
        }),
    );
}

function drawCompensator(
    canvas: Canvas,
    axis: PartAxis,
    { design, travelPct, motion }: DamperParameters,
): DamperAnchors {
    switch (design) {
        case 'ifp':
        case 'springIfp': {
            const ifpX = 274 + travelPct * 0.1;
            axis.drawSection(
                [ifpX, 332],
                BORE,
                design === 'ifp' ? blendColor(COLORS.rear, 0.35) : COLORS.cavity,
                3,
            );
            axis.drawSection([ifpX, ifpX + 10], BORE, COLORS.rear, 2);
            if (design === 'springIfp') {
                axis.drawCoil([ifpX + 10, 332], {
                    diameter: 52,
                    wireWidth: 3.5,
                    turnCount: 4,
                    color: COLORS.text,
                });
            }
            return {
                ifp: [ifpX + 5, AXIS_Y + 22, 'bottom'],
                [design === 'ifp' ? 'gas' : 'spring']: [312, AXIS_Y - 18, 'top'],
            };
        }
        case 'bladder': {
            const walls = [-1, 1].map((direction) =>
                sampleInterval([0, 1], 20).map((fraction): Point => [
                    262 + fraction * 66,
                    AXIS_Y +
                        direction * (38 + Math.sin(fraction * Math.PI) * (5 + travelPct * 0.14)),
                ]),
            );
            canvas.drawPolygon(
                walls.flatMap((wall, index) => (index === 0 ? wall : [...wall].reverse())),
                { fill: COLORS.oil },
            );
            walls.forEach((wall) =>
                canvas.drawPolyline(wall, { stroke: COLORS.rear, strokeWidth: 4.5 }),
            );
            return { bladder: [295, AXIS_Y - 43 - travelPct * 0.14, 'top'] };
        }
        case 'twinTube':
            [94, 318].forEach((x) => axis.drawSection([x, x + 12], BORE + 14, COLORS.oil));
            if (motion) {
                const flowXs = motion === 'compression' ? [270, 150] : [150, 270];
                [-46, 46].forEach((offset) =>
                    drawArrow(
                        canvas,
                        flowXs.map((x) => [x, AXIS_Y + offset]),
                        COLORS[motion],
                    ),
                );
            }
            return { outerTube: [290, AXIS_Y - 46, 'top'] };
        case 'emulsion':
            drawBubbles(canvas, [98, 326]);
            return { bubbles: [300, AXIS_Y - 16, 'top'] };
        case 'throughShaft':
            axis.drawTube([120, CANVAS_WIDTH], 14, COLORS.alloy);
            return {};
    }
}

function drawFlow(canvas: Canvas, pistonX: number, motion: 'compression' | 'rebound'): void {
    const direction = motion === 'compression' ? 1 : -1;
    drawArrow(
        canvas,
        [-20, 20].map((offset) => [44 + direction * offset, AXIS_Y - 20]),
        COLORS[motion],
        3,
    );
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
        axis.drawSection([94, 330], BORE + 34, COLORS.oil, 4);
    }
    axis.drawSection([80, 338], BORE + 10, COLORS.steel, 8);
    axis.drawSection([92, 332], BORE, COLORS.oil, 3);
    const anchors = drawCompensator(canvas, axis, parameters);
    if (parameters.bubbles) {
        drawBubbles(canvas, [97, pistonX - 8]);
        anchors.bubbles = [(97 + pistonX) / 2 - 6, AXIS_Y - 16, 'top'];
    }
    if (parameters.bottomOutCup) {
        [-35, 15].forEach((offset) =>
            canvas.fillRect([230, AXIS_Y + offset, 30, 20], COLORS.compression, 3),
        );
        axis.drawSection([pistonX, pistonX + 42], 8, COLORS.alloy);
        axis.drawSection([pistonX + 38, pistonX + 47], 27, COLORS.text, 2);
        anchors.cup = [246, AXIS_Y - 25, 'top'];
    }
    axis.drawSection([83, 90], 24, COLORS.rubber, 3);
    axis.drawTube([0, pistonX + 30], 14, COLORS.alloy);
    axis.drawSection([pistonX, pistonX + 18], BORE, COLORS.text, 3);
    [-27, 19].forEach((offset) =>
        canvas.fillRect([pistonX - 0.5, AXIS_Y + offset, 19, 8], COLORS.oil),
    );
    [40, 32, 24].forEach((diameter, index) => {
        [pistonX - 2.6 * (index + 1), pistonX + 18.8 + 2.6 * index].forEach((x) =>
            axis.drawSection([x, x + 1.8], diameter, COLORS.accent),
        );
    });
    if (parameters.motion) {
        drawFlow(canvas, pistonX, parameters.motion);
    }
    drawCallouts(
        canvas,
        parameters.callouts,
        {
            ...anchors,
            shaft: [40, AXIS_Y + 3, 'bottom'],
            sealHead: [86, AXIS_Y + 22, 'bottom'],
            piston: [pistonX + 9, AXIS_Y - 31, 'top'],
            port: [pistonX + 9, AXIS_Y + 25, 'bottom'],
            shims: [pistonX + 22, AXIS_Y + 12, 'bottom'],
            oil: [Math.min(266, pistonX + 72), AXIS_Y + 10, 'bottom'],
        },
        { top: 46, bottom: 178 },
    );
});
