import { drawArrow } from './annotations';
import type { Anchors } from './callouts';
import type { Canvas } from './Canvas';
import {
    CANVAS_WIDTH,
    sampleInterval,
    smoothPolyline,
    type Interval,
    type Point,
} from './geometry';
import { blendColor, COLORS } from './palette';
import { PartAxis, scatterPoints } from './parts';

export const DAMPER_PARTS = [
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
    'valve',
    'bubbles',
    'cup',
] as const;

export const DAMPER_DESIGNS = [
    'ifp',
    'springIfp',
    'bladder',
    'emulsion',
    'twinTube',
    'throughShaft',
] as const;

export type DamperAnchors = Anchors<(typeof DAMPER_PARTS)[number]>;

interface DamperState {
    design: (typeof DAMPER_DESIGNS)[number];
    travelPct: number;
    motion?: 'compression' | 'rebound';
}

export const AXIS_Y = 112;
export const BORE = 70;

export function drawBubbles(canvas: Canvas, [startX, endX]: Interval): void {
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

function drawReturnCircuit(
    canvas: Canvas,
    axis: PartAxis,
    motion: DamperState['motion'],
): DamperAnchors {
    [92, 312].forEach((x) => axis.drawSection([x, x + 20], BORE + 14, COLORS.oil));
    for (const direction of [-1, 1]) {
        const [innerY, outerY] = [AXIS_Y + direction * 20, AXIS_Y + direction * 46];
        const path = smoothPolyline([
            [276, innerY],
            [322, innerY],
            [322, outerY],
            [296, outerY],
            [128, outerY],
            [102, outerY],
            [102, innerY],
        ]);
        if (motion) {
            drawArrow(
                canvas,
                motion === 'compression' ? path : [...path].reverse(),
                COLORS[motion],
            );
        }
        new PartAxis(canvas, outerY).drawKnob([262, 282], 12, COLORS[motion ?? 'compression']);
    }
    return { outerTube: [200, AXIS_Y - 50, 'top'], valve: [272, AXIS_Y - 48, 'top'] };
}

export function drawDesignParts(
    canvas: Canvas,
    axis: PartAxis,
    { design, travelPct, motion }: DamperState,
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
            return drawReturnCircuit(canvas, axis, motion);
        case 'emulsion':
            drawBubbles(canvas, [98, 326]);
            return { bubbles: [300, AXIS_Y - 16, 'top'] };
        case 'throughShaft':
            axis.drawTube([120, CANVAS_WIDTH], 14, COLORS.alloy);
            return {};
    }
}
