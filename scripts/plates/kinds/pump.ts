import { z } from 'zod';

import { createCalloutsSchema, createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawCallouts } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import {
    createScale,
    getCellCenter,
    getPolarPoint,
    sampleInterval,
    smoothPolyline,
    type Interval,
    type Point,
} from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { PartAxis, scatterPoints } from '../drawing/parts';

const gaugeSchema = z
    .strictObject({
        value: z.number().min(0),
        max: z.number().positive().default(300),
        unit: z.enum(['psi', 'bar']).default('psi'),
        ghostValue: z.number().min(0).optional(),
        title: labelSchema.optional(),
        note: labelSchema.optional(),
        color: createColorSchema('accent'),
    })
    .refine(({ value, max }) => value <= max, 'value exceeds max');

const schema = z.strictObject({
    gauges: z.array(gaugeSchema).min(1).max(3),
    callouts: createCalloutsSchema([
        'handle',
        'barrel',
        'gauge',
        'bleedButton',
        'hose',
        'chuck',
        'chamber',
    ]),
});

type Gauge = z.infer<typeof gaugeSchema>;

const SWEEP_DEGREES: Interval = [150, 390];
const HOSE = smoothPolyline(
    [
        [186, 146],
        [244, 146],
        [244, 56],
        [304, 56],
        [304, 92],
    ],
    4,
);

function drawGauge(canvas: Canvas, gauge: Gauge, center: Point, radius: number): void {
    const [x, y] = center;
    const scaleAngle = createScale([0, gauge.max], SWEEP_DEGREES);
    const drawNeedle = (value: number, fill: string): void => {
        const angle = scaleAngle(value);
        canvas.drawPolygon(
            [
                getPolarPoint(center, radius - 9, angle),
                getPolarPoint(center, 3.4, angle + 90),
                getPolarPoint(center, 3.4, angle - 90),
            ],
            { fill },
        );
    };
    canvas.drawCircle(center, radius, {
        fill: COLORS.cavity,
        stroke: COLORS.alloy,
        strokeWidth: 4,
    });
    sampleInterval(SWEEP_DEGREES, 30).forEach((angle, index) => {
        const isMajor = index % 5 === 0;
        canvas.drawLine(
            getPolarPoint(center, radius - 6, angle),
            getPolarPoint(center, radius - (isMajor ? 13 : 9), angle),
            isMajor ? COLORS.text : COLORS.steel,
            isMajor ? 1.6 : 1,
        );
    });
    if (gauge.ghostValue !== undefined) {
        drawNeedle(gauge.ghostValue, COLORS.steel);
    }
    drawNeedle(gauge.value, gauge.color);
    canvas.drawCircle(center, 5, { fill: gauge.color });
    canvas.drawText(`${gauge.value} ${gauge.unit}`, [x, y + radius * 0.55], {
        color: COLORS.text,
        weight: 'bold',
        size: Math.round(radius * 0.26),
    });
}

function drawPump(canvas: Canvas): void {
    const axis = new PartAxis(canvas, 146);
    axis.drawTube([26, 70], 7, COLORS.alloy);
    axis.drawSection([16, 31], 50, COLORS.steel, 7);
    axis.drawTube([60, 160], 22, COLORS.casting, 4);
    canvas.drawPolyline(HOSE, { stroke: COLORS.steel, strokeWidth: 8 });
    canvas.fillRect([161, 120, 14, 16], COLORS.steel);
    canvas.fillRect([162, 158, 12, 9], COLORS.rebound, 3);
    axis.drawTube([146, 190], 28, COLORS.alloy, 6);
    canvas.fillRect([280, 116, 48, 58], COLORS.front, 3);
    canvas.fillRect([284, 116, 40, 58], COLORS.positiveAir);
    scatterPoints([288, 126, 32, 44], 22).forEach((point) =>
        canvas.drawCircle(point, 1.4, { fill: COLORS.compression }),
    );
    canvas.fillRect([299, 100, 10, 14], COLORS.steel);
    canvas.fillRect([276, 111, 56, 10], COLORS.alloy, 3);
    canvas.fillRect([295, 86, 18, 19], COLORS.alloy, 3);
    canvas.drawPolyline([...HOSE, [304, 122]], { stroke: COLORS.compression, strokeWidth: 2.6 });
}

export const pump = defineKind(schema, (canvas, { gauges, callouts }) => {
    const hasPump = gauges.length === 1;
    if (hasPump) {
        drawPump(canvas);
    }
    gauges.forEach((gauge, index) => {
        const radius = gauges.length === 2 ? 64 : 46;
        const x = getCellCenter([10, 350], gauges.length, index);
        drawGauge(canvas, gauge, hasPump ? [168, 81] : [x, 92], hasPump ? 43 : radius);
        const titleY = hasPump ? 192 : 114 + radius;
        canvas.drawText(gauge.title, [x, titleY], { color: gauge.color, weight: 'bold', size: 13 });
        canvas.drawText(gauge.note, [x, titleY + 17], {
            maxWidth: 330 / gauges.length - 8,
            verticalAlign: 'top',
        });
    });
    drawCallouts(
        canvas,
        callouts,
        hasPump
            ? {
                  handle: [23, 126, 'top'],
                  barrel: [96, 152, 'bottom'],
                  gauge: [126, 72, 'left'],
                  bleedButton: [168, 165, 'bottom'],
                  hose: [251, 68, 'top'],
                  chuck: [310, 92, 'top'],
                  chamber: [304, 160, 'bottom'],
              }
            : {},
        { top: 34, left: 108 },
    );
});
