import { z } from 'zod';

import type { Callout } from './drawing/callouts';
import type { Canvas } from './drawing/Canvas';
import { COLORS } from './drawing/palette';

const COLOR_NAMES = [
    'accent',
    'front',
    'rear',
    'compression',
    'rebound',
    'warning',
    'text',
    'muted',
] as const;

/** Validates the front matter parameters of a diagram and draws it. */
export type DiagramKind = (canvas: Canvas, parameters: unknown) => void;

// YAML parses an unquoted label such as 8 as a number.
export const labelSchema = z.union([z.string(), z.number()]).transform(String);
export const percentSchema = z.number().min(0).max(100);

/** Parses a colour name into its hex value. */
export function createColorSchema(defaultName: (typeof COLOR_NAMES)[number]): z.ZodType<string> {
    return z
        .enum(COLOR_NAMES)
        .default(defaultName)
        .transform((name) => COLORS[name]);
}

export function createCalloutsSchema<const Part extends string>(
    parts: readonly Part[],
): z.ZodType<Callout<Part>[]> {
    return z
        .array(
            z.strictObject({
                part: z.literal(parts),
                label: labelSchema,
                color: createColorSchema('muted'),
            }),
        )
        .max(8)
        .default([]);
}

export function defineKind<Parameters>(
    schema: z.ZodType<Parameters>,
    drawDiagram: (canvas: Canvas, parameters: Parameters) => void,
): DiagramKind {
    return (canvas, parameters) => drawDiagram(canvas, schema.parse(parameters));
}
