import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema, percentSchema } from '../diagramSchema';
import type { Canvas } from '../drawing/Canvas';
import {
    CENTER_X,
    createScale,
    getPolarPoint,
    sampleInterval,
    type Point,
    type Scale,
} from '../drawing/geometry';
import { drawPointLabel } from '../drawing/labelPlacement';
import { blendColor, COLORS } from '../drawing/palette';

const TERRAINS = [
    'smooth',
    'roots',
    'rocks',
    'chatter',
    'rollers',
    'dip',
    'ledge',
    'drop',
    'jump',
    'climb',
] as const;

const sectionSchema = z.strictObject({
    terrain: z.enum(TERRAINS),
    length: z.number().positive().default(1),
    label: labelSchema.optional(),
    color: createColorSchema('muted'),
});

const schema = z.strictObject({
    sections: z.array(sectionSchema).min(1).max(6),
    descentPct: percentSchema.default(60),
    /** Draws a level chassis line with this label, and a fork leg down to each wheel. */
    chassisLabel: labelSchema.optional(),
    markers: z
        .array(
            z.strictObject({
                at: percentSchema,
                label: labelSchema.optional(),
                type: z.enum(['flag', 'wheel']).default('flag'),
                color: createColorSchema('accent'),
            }),
        )
        .default([]),
});

const SAMPLES_PER_SECTION = 96;
const GROUND_BOTTOM = 184;
const WHEEL_MARKER_RADIUS = 15;
const CHASSIS_Y = 42;
const LOWERS_LENGTH = 36;

/** Height above the section's gradient line, for a fraction of the section from 0 to 1. */
const HEIGHT_BY_TERRAIN: Record<(typeof TERRAINS)[number], Scale> = {
    smooth: () => 0,
    roots: (fraction) => 6 * Math.sqrt(Math.max(0, -Math.cos(fraction * 8 * Math.PI))),
    rocks: (fraction) =>
        Math.min(0.7, 1 - Math.abs(((fraction * 8) % 2) - 1)) * (13 + 6 * Math.sin(fraction * 17)),
    chatter: (fraction) => 2 * Math.sin(fraction * 16 * Math.PI),
    rollers: (fraction) => 14 * Math.sin(fraction * 2 * Math.PI) ** 2,
    dip: (fraction) => -22 * Math.sin(fraction * Math.PI) ** 2,
    ledge: (fraction) => (fraction > 0.5 ? 13 : 0),
    drop: (fraction) => (fraction > 0.4 ? -26 : 0),
    jump: (fraction) =>
        Math.abs(fraction - 0.5) < 0.14 ? 0 : 170 * Math.min(fraction, 1 - fraction) ** 2,
    climb: (fraction) => 40 * fraction,
};

function createProfiles({ sections, descentPct }: z.infer<typeof schema>): Point[][] {
    const totalLength = sections.reduce((total, { length }) => total + length, 0);
    let [distance, height] = [0, 0];
    const profiles = sections.map(({ terrain, length }) => {
        const points = sampleInterval([0, 1], SAMPLES_PER_SECTION).map((fraction): Point => {
            const progress = (distance + fraction * length) / totalLength;
            return [
                16 + progress * 328,
                progress * descentPct - height - HEIGHT_BY_TERRAIN[terrain](fraction),
            ];
        });
        distance += length;
        height += HEIGHT_BY_TERRAIN[terrain](1);
        return points;
    });
    const yValues = profiles.flat().map(([, y]) => y);
    const maxY = Math.max(...yValues);
    const extent = maxY - Math.min(...yValues);
    const verticalScale = Math.min(1, 104 / extent);
    const lowestY = Math.min(168, 132 + extent / 2);
    return profiles.map((points) =>
        points.map(([x, y]) => [x, lowestY + (y - maxY) * verticalScale]),
    );
}

/** Returns the top of the wheel, which rests on the highest ground point beneath it. */
function drawWheelMarker(canvas: Canvas, x: number, ground: Point[], color: string): Point {
    const radius = WHEEL_MARKER_RADIUS + 3;
    const y = Math.min(
        ...ground
            .filter(([groundX]) => Math.abs(groundX - x) < radius)
            .map(([groundX, groundY]) => groundY - Math.sqrt(radius ** 2 - (groundX - x) ** 2)),
    );
    sampleInterval([0, 360], 10).forEach((angle) =>
        canvas.drawLine(
            [x, y],
            getPolarPoint([x, y], WHEEL_MARKER_RADIUS, angle),
            COLORS.steel,
            0.8,
        ),
    );
    canvas.drawCurve(
        sampleInterval([0, 360], 48).map((angle) =>
            getPolarPoint([x, y], WHEEL_MARKER_RADIUS, angle),
        ),
        { stroke: color, strokeWidth: 4 },
    );
    canvas.drawCircle([x, y], 2.5, { fill: COLORS.text });
    return [x, y - WHEEL_MARKER_RADIUS];
}

/** Returns the top of the flag pole. */
function drawFlagMarker(canvas: Canvas, x: number, ground: Point[], color: string): Point {
    const y = ground.find(([groundX]) => groundX >= x)?.[1] ?? GROUND_BOTTOM;
    canvas.drawPolygon(
        [
            [x, y - 30],
            [x + 15, y - 24],
            [x, y - 18],
        ],
        { fill: color },
    );
    canvas.drawCurve(
        [
            [x, y],
            [x, y - 30],
        ],
        { stroke: COLORS.text, strokeWidth: 1.6 },
    );
    return [x, y - 27];
}

function drawChassis(canvas: Canvas, label: string, wheelTops: Point[]): void {
    canvas.drawCurve(
        [
            [16, CHASSIS_Y],
            [344, CHASSIS_Y],
        ],
        { stroke: COLORS.muted, isDashed: true },
    );
    canvas.drawText(label, [CENTER_X, CHASSIS_Y - 17], { color: COLORS.text, weight: 'bold' });
    for (const [x, topY] of wheelTops) {
        const axleY = topY + WHEEL_MARKER_RADIUS;
        canvas.drawLine([x, CHASSIS_Y], [x, axleY], COLORS.front, 5);
        canvas.drawLine([x, axleY - LOWERS_LENGTH], [x, axleY], COLORS.steel, 8);
        canvas.fillRect([x - 8, CHASSIS_Y - 4, 16, 8], COLORS.alloy, 3);
    }
}

export const trail = defineKind(schema, (canvas, parameters) => {
    const profiles = createProfiles(parameters);
    parameters.sections.forEach(({ label, color }, index) => {
        const points = profiles[index] ?? [];
        const xValues = points.map(([x]) => x);
        const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
        canvas.drawPolygon([...points, [right, GROUND_BOTTOM], [left, GROUND_BOTTOM]], {
            fill: blendColor(color, 0.16),
        });
        canvas.drawCurve(points, { stroke: color, strokeWidth: 2.4 });
        canvas.drawText(label, [(left + right) / 2, GROUND_BOTTOM + 13], {
            color,
            weight: 'bold',
            maxWidth: right - left - 4,
            verticalAlign: 'top',
        });
    });
    const scaleX = createScale([0, 100], [16, 344]);
    const markers = parameters.markers.map((marker) => {
        const drawMarker = marker.type === 'wheel' ? drawWheelMarker : drawFlagMarker;
        return {
            ...marker,
            top: drawMarker(canvas, scaleX(marker.at), profiles.flat(), marker.color),
        };
    });
    if (parameters.chassisLabel) {
        const wheelTops = markers.filter(({ type }) => type === 'wheel').map(({ top }) => top);
        drawChassis(canvas, parameters.chassisLabel, wheelTops);
    }
    markers.forEach((marker) => drawPointLabel(canvas, marker.top, marker));
});
