import { z } from 'zod';

import { defineKind } from '../diagramSchema';
import { drawChart } from '../drawing/chart';
import { createNumericAxis, createPercentAxis, type ChartAxis } from '../drawing/chartAxis';
import { chartAnnotationsSchema, curveStyleSchema } from '../drawing/chartSchema';
import { sampleInterval, type Point } from '../drawing/geometry';
import { calculateLeverageRatio, calculateStrokeMm, type Linkage } from '../physics/linkage';

const ratioSchema = z.number().min(1).max(5);

const schema = chartAnnotationsSchema.extend({
    view: z.enum(['ratio', 'travel', 'percent']).default('ratio'),
    travelMm: z.number().positive().default(160),
    curves: z
        .array(
            curveStyleSchema.extend({
                start: ratioSchema,
                middle: ratioSchema.optional(),
                end: ratioSchema,
            }),
        )
        .min(1)
        .max(3),
});

type LeverageParameters = z.infer<typeof schema>;

function calculatePoint(
    linkage: Linkage,
    wheelMm: number,
    { view, travelMm }: LeverageParameters,
): Point {
    const strokeMm = calculateStrokeMm(linkage, wheelMm, travelMm);
    switch (view) {
        case 'ratio':
            return [wheelMm, calculateLeverageRatio(linkage, wheelMm / travelMm)];
        case 'travel':
            return [strokeMm, wheelMm];
        case 'percent':
            return [
                (strokeMm / calculateStrokeMm(linkage, travelMm, travelMm)) * 100,
                (wheelMm / travelMm) * 100,
            ];
    }
}

function createAxes(
    points: Point[],
    { view, travelMm }: LeverageParameters,
): Record<'xAxis' | 'yAxis', ChartAxis> {
    const wheelAxis = createNumericAxis('Wheel travel, mm', [0, travelMm]);
    const yValues = points.map(([, y]) => y);
    switch (view) {
        case 'ratio':
            return {
                xAxis: wheelAxis,
                yAxis: createNumericAxis('Leverage ratio', [
                    Math.min(...yValues) - 0.15,
                    Math.max(...yValues) + 0.15,
                ]),
            };
        case 'travel':
            return {
                xAxis: createNumericAxis('Shock stroke, mm', [
                    0,
                    Math.round(Math.max(...points.map(([x]) => x))),
                ]),
                yAxis: wheelAxis,
            };
        case 'percent':
            return {
                xAxis: createPercentAxis('Shock stroke, %'),
                yAxis: createPercentAxis('Wheel travel, %'),
            };
    }
}

export const leverage = defineKind(schema, (canvas, parameters) => {
    const curves = parameters.curves.map((curve) => ({
        ...curve,
        points: sampleInterval([0, parameters.travelMm], 60).map((wheelMm) =>
            calculatePoint(curve, wheelMm, parameters),
        ),
    }));
    const axes = createAxes(
        curves.flatMap(({ points }) => points),
        parameters,
    );
    drawChart(canvas, { ...parameters, ...axes, curves });
});
