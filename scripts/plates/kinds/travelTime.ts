import { z } from 'zod';

import { defineKind, percentSchema } from '../diagramSchema';
import { drawChart } from '../drawing/chart';
import { createNumericAxis, createPercentAxis, type ChartAxis } from '../drawing/chartAxis';
import { chartAnnotationsSchema, curveStyleSchema } from '../drawing/chartSchema';
import type { Point } from '../drawing/geometry';
import { simulateMotion } from '../physics/oscillator';

const curveSchema = curveStyleSchema.extend({
    startPct: percentSchema.optional(),
    restPct: percentSchema.default(25),
    hertz: z.number().positive().max(15).default(1.8),
    compressionRatio: z.number().min(0).max(8).default(0.35),
    reboundRatio: z.number().min(0).max(8).default(0.6),
    frictionPct: percentSchema.default(0),
    impacts: z.array(z.strictObject({ time: z.number(), speed: z.number() })).default([]),
    loads: z
        .array(z.strictObject({ from: z.number(), to: z.number(), pct: z.number() }))
        .default([]),
});

const schema = chartAnnotationsSchema.extend({
    quantity: z.enum(['travel', 'speed']).default('travel'),
    seconds: z.number().positive().max(10).default(1),
    maxPct: percentSchema.min(10).default(100),
    curves: z.array(curveSchema).min(1).max(4),
});

function createSpeedAxis(speeds: number[]): ChartAxis {
    const limit = Math.max(...speeds.map(Math.abs));
    return {
        title: 'Shaft speed',
        domain: [-limit * 1.1, limit * 1.1],
        ticks: [
            [-limit, 'Out'],
            [0, '0'],
            [limit, 'In'],
        ],
    };
}

function createTravelAxis(maxPct: number): ChartAxis {
    const title = 'Travel used, %';
    return maxPct === 100 ? createPercentAxis(title) : createNumericAxis(title, [0, maxPct]);
}

export const travelTime = defineKind(schema, (canvas, parameters) => {
    const isSpeed = parameters.quantity === 'speed';
    const xAxis = createNumericAxis('Time, seconds', [0, parameters.seconds]);
    const curves = parameters.curves.map((curve) => {
        const samples = simulateMotion(
            { ...curve, startPct: curve.startPct ?? curve.restPct },
            xAxis.domain[1],
        );
        return {
            ...curve,
            points: samples.map(({ time, position, speed }): Point => [
                time,
                isSpeed ? speed : position,
            ]),
        };
    });
    const values = curves.flatMap(({ points }) => points.map(([, value]) => value));
    const yAxis = isSpeed
        ? createSpeedAxis(values)
        : createTravelAxis(Math.max(parameters.maxPct, ...values));
    drawChart(canvas, { ...parameters, curves, xAxis, yAxis });
});
