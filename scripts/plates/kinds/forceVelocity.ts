import { z } from 'zod';

import { defineKind } from '../diagramSchema';
import { drawChart } from '../drawing/chart';
import { chartAnnotationsSchema, curveStyleSchema } from '../drawing/chartSchema';
import { sampleInterval, type Point } from '../drawing/geometry';
import { calculateValveForce } from '../physics/valve';

const damperCurveSchema = curveStyleSchema.extend({ belowAxis: z.boolean().default(false) });

const curveSchema = z.discriminatedUnion('model', [
    damperCurveSchema.extend({
        model: z.literal('valve'),
        bleed: z.number().min(0).default(4),
        preload: z.number().min(0).default(30),
        stiffness: z.number().positive().default(0.6),
    }),
    damperCurveSchema.extend({
        model: z.literal('power'),
        exponent: z.number().positive().default(1),
        peak: z.number().positive().default(70),
    }),
]);

const schema = chartAnnotationsSchema.extend({ curves: z.array(curveSchema).min(1).max(5) });

function calculateForce(curve: z.infer<typeof curveSchema>, speed: number): number {
    const force =
        curve.model === 'valve'
            ? calculateValveForce(curve, speed)
            : curve.peak * (speed / 100) ** curve.exponent;
    return curve.belowAxis ? -force : force;
}

export const forceVelocity = defineKind(schema, (canvas, parameters) => {
    const curves = parameters.curves.map((curve) => ({
        ...curve,
        points: sampleInterval([0, 100], 200).map((speed): Point => [
            speed,
            calculateForce(curve, speed),
        ]),
    }));
    const forces = curves.flatMap(({ points }) => points.map(([, force]) => force));
    drawChart(canvas, {
        ...parameters,
        curves,
        xAxis: {
            title: 'Shaft speed',
            domain: [0, 100],
            ticks: [
                [0, '0'],
                [20, 'Slow'],
                [90, 'Fast'],
            ],
        },
        yAxis: {
            title: 'Damping force',
            domain: [Math.min(...forces) * 1.1, Math.max(...forces) * 1.1],
            ticks: [[0, '0']],
        },
    });
});
