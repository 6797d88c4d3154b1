import { z } from 'zod';

import { defineKind, labelSchema } from '../diagramSchema';
import { drawChart } from '../drawing/chart';
import type { ChartAxis } from '../drawing/chartAxis';
import { chartAnnotationsSchema, curveStyleSchema } from '../drawing/chartSchema';

const axisSchema = z.strictObject({
    title: labelSchema,
    /** Numbers are tick values. Strings are categories at the values 1, 2, 3 and so on. */
    ticks: z.union([z.array(z.number()).min(2), z.array(z.string()).min(2)]),
});

const curveSchema = curveStyleSchema.extend({
    style: z.enum(['line', 'dots', 'connected']).default('connected'),
    points: z.array(z.tuple([z.number(), z.number()])).min(1),
});

const schema = chartAnnotationsSchema.extend({
    x: axisSchema,
    y: axisSchema.default({ title: 'Rating', ticks: [1, 2, 3, 4, 5] }),
    curves: z.array(curveSchema).min(1).max(4),
});

function createAxis({ title, ticks }: z.infer<typeof axisSchema>, dataValues: number[]): ChartAxis {
    const axisTicks = ticks.map(
        (tick, index) => [typeof tick === 'number' ? tick : index + 1, String(tick)] as const,
    );
    const values = [...axisTicks.map(([value]) => value), ...dataValues];
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const padding = (max - min) * 0.09;
    return { title, ticks: axisTicks, domain: [min === 0 ? 0 : min - padding, max + padding] };
}

export const plot = defineKind(schema, (canvas, parameters) => {
    const points = parameters.curves.flatMap((curve) => curve.points);
    drawChart(canvas, {
        ...parameters,
        xAxis: createAxis(
            parameters.x,
            points.map(([x]) => x),
        ),
        yAxis: createAxis(
            parameters.y,
            points.map(([, y]) => y),
        ),
    });
});
