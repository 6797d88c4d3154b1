import { z } from 'zod';

import { defineKind, labelSchema, percentSchema } from '../diagramSchema';
import { drawChart } from '../drawing/chart';
import { createNumericAxis, createPercentAxis } from '../drawing/chartAxis';
import { chartAnnotationsSchema, curveStyleSchema } from '../drawing/chartSchema';
import { createScale, sampleInterval, type Point } from '../drawing/geometry';
import { calculateAirForce, calculateAirPsi, calculateCoilForce } from '../physics/springs';

const springCurveSchema = curveStyleSchema.extend({
    bumper: z.strictObject({ fromPct: percentSchema.max(99), newtons: z.number() }).optional(),
});

const curveSchema = z.discriminatedUnion('spring', [
    springCurveSchema.extend({
        spring: z.literal('air'),
        psi: z.number().positive().default(80),
        positiveCc: z.number().positive().default(210),
        negativeCc: z.number().min(0).default(40),
        tokens: z.number().min(0).default(0),
        tokenCc: z.number().positive().default(8),
        exponent: z.number().min(1).max(1.4).default(1.2),
        areaMm2: z.number().min(200).default(800),
        secondChamber: z.strictObject({ psi: z.number(), cc: z.number() }).optional(),
    }),
    springCurveSchema.extend({
        spring: z.literal('coil'),
        newtonsPerMm: z.number().positive().default(8),
        preloadMm: z.number().min(0).default(0),
        progression: z.number().default(0),
    }),
]);

const schema = chartAnnotationsSchema.extend({
    quantity: z.enum(['force', 'rate', 'pressure']).default('force'),
    travelMm: z.number().positive().default(160),
    xUnit: z.enum(['%', 'mm']).default('%'),
    xTitle: labelSchema.default('Travel'),
    curves: z.array(curveSchema).min(1).max(4),
});

type SpringCurve = z.infer<typeof curveSchema>;

const Y_TITLES = { force: 'Force, N', rate: 'Spring rate, N/mm', pressure: 'Gauge pressure, psi' };
const DERIVATIVE_STEP_MM = 0.01;

function calculateForce(curve: SpringCurve, positionMm: number, travelMm: number): number {
    const springForce =
        curve.spring === 'air'
            ? calculateAirForce(curve, positionMm)
            : calculateCoilForce(curve, positionMm);
    if (!curve.bumper) {
        return springForce;
    }
    const bumperFraction = createScale(
        [curve.bumper.fromPct, 100],
        [0, 1],
    )((positionMm / travelMm) * 100);
    return springForce + curve.bumper.newtons * Math.max(0, bumperFraction) ** 2;
}

function calculateQuantity(
    curve: SpringCurve,
    positionMm: number,
    { quantity, travelMm }: z.infer<typeof schema>,
): number {
    if (quantity === 'pressure') {
        if (curve.spring !== 'air') {
            throw new Error(`quantity=pressure requires spring=air: spring=${curve.spring}`);
        }
        return calculateAirPsi(curve, positionMm);
    }
    const force = calculateForce(curve, positionMm, travelMm);
    return quantity === 'force'
        ? force
        : (calculateForce(curve, positionMm + DERIVATIVE_STEP_MM, travelMm) - force) /
              DERIVATIVE_STEP_MM;
}

export const forceTravel = defineKind(schema, (canvas, parameters) => {
    const { travelMm, xUnit, quantity } = parameters;
    const xMax = xUnit === '%' ? 100 : travelMm;
    const xTitle = `${parameters.xTitle}, ${xUnit}`;
    const curves = parameters.curves.map((curve) => ({
        ...curve,
        points: sampleInterval([0, xMax], 100).map((x): Point => [
            x,
            calculateQuantity(curve, (x / xMax) * travelMm, parameters),
        ]),
    }));
    const yMax = Math.max(
        ...curves.flatMap(({ points }) => points.map(([, y]) => y)),
        ...parameters.levels.map(({ y }) => y),
    );
    drawChart(canvas, {
        ...parameters,
        curves,
        xAxis: xUnit === '%' ? createPercentAxis(xTitle) : createNumericAxis(xTitle, [0, xMax]),
        yAxis: createNumericAxis(Y_TITLES[quantity], [0, yMax]),
    });
});
