import { z } from 'zod';

import { createColorSchema, labelSchema } from '../diagramSchema';

export const curveStyleSchema = z.strictObject({
    label: labelSchema.optional(),
    color: createColorSchema('accent'),
    dashed: z.boolean().default(false),
    filled: z.boolean().default(false),
});

export const chartAnnotationsSchema = z.strictObject({
    markers: z
        .array(
            z.strictObject({
                curve: z.int().min(0).default(0),
                x: z.number(),
                label: labelSchema.optional(),
                color: createColorSchema('text'),
                dropLines: z.boolean().default(false),
            }),
        )
        .default([]),
    regions: z
        .array(
            z.strictObject({
                axis: z.enum(['x', 'y']).default('x'),
                from: z.number(),
                to: z.number(),
                label: labelSchema.optional(),
                color: createColorSchema('muted'),
            }),
        )
        .default([]),
    levels: z
        .array(
            z.strictObject({
                y: z.number(),
                label: labelSchema.optional(),
                color: createColorSchema('muted'),
            }),
        )
        .default([]),
});

export type CurveStyle = z.infer<typeof curveStyleSchema>;
export type ChartAnnotations = z.infer<typeof chartAnnotationsSchema>;
