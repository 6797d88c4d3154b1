import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawArrow, drawCaption, drawRating, getContentInterval } from '../drawing/annotations';
import { createScale, getAngleDegrees, getCellCenter, getPolarPoint } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { measureText, MIN_FONT_SIZE } from '../drawing/typography';

const stepSchema = z.strictObject({
    title: labelSchema,
    value: labelSchema,
    /** Vertical position of the node, on any scale. */
    level: z.number().default(0),
    color: createColorSchema('accent'),
    hollow: z.boolean().default(false),
    note: labelSchema.optional(),
    rating: z.int().min(1).max(5).optional(),
});

const schema = z.strictObject({
    steps: z.array(stepSchema).min(2).max(6),
    baselineLevel: z.number().optional(),
    caption: labelSchema.optional(),
});

const NODE_RADIUS = 16;

export const sequence = defineKind(schema, (canvas, { steps, baselineLevel, caption }) => {
    const [top, bottom] = getContentInterval(caption);
    const cellWidth = 336 / steps.length;
    const ratingHeight = steps.some(({ rating }) => rating) ? 16 : 0;
    const noteHeight = steps.some(({ note }) => note) ? 32 : 0;
    const levels = [
        ...steps.map(({ level }) => level),
        ...(baselineLevel === undefined ? [] : [baselineLevel]),
    ];
    // The padding centres the nodes when all levels are equal.
    const scaleY = createScale(
        [Math.min(...levels) - 0.001, Math.max(...levels) + 0.001],
        [bottom - ratingHeight - noteHeight - 26, top + 48],
    );
    const nodes = steps.map((step, index) => ({
        ...step,
        center: [getCellCenter([12, 348], steps.length, index), scaleY(step.level)] as const,
    }));

    for (const {
        center: [x],
        title,
        note,
        rating,
        color,
    } of nodes) {
        canvas.drawPanel(
            [x - cellWidth / 2 + 2, top + 2, cellWidth - 4, bottom - top - 4],
            { fill: COLORS.surfaceRaised },
            10,
        );
        canvas.drawText(title, [x, top + 17], { color: COLORS.text, weight: 'bold' });
        canvas.drawText(note, [x, bottom - ratingHeight - 22], { maxWidth: cellWidth - 10 });
        if (rating) {
            drawRating(canvas, [x, bottom - 15], rating, color);
        }
    }
    if (baselineLevel !== undefined) {
        canvas.drawPolyline(
            [18, 342].map((x) => [x, scaleY(baselineLevel)]),
            { stroke: COLORS.steel, isDashed: true },
        );
    }
    nodes.forEach(({ center, value, color, hollow }, index) => {
        const next = nodes[index + 1];
        if (next) {
            const angle = getAngleDegrees(center, next.center);
            drawArrow(
                canvas,
                [
                    getPolarPoint(center, NODE_RADIUS + 4, angle),
                    getPolarPoint(next.center, -NODE_RADIUS - 5, angle),
                ],
                COLORS.muted,
            );
        }
        const size = [16, 13, MIN_FONT_SIZE].find(
            (candidate) =>
                measureText(value, { size: candidate, weight: 'bold' }) <= NODE_RADIUS * 2 - 5,
        );
        if (!size) {
            throw new Error(`Label "${value}" is wider than its node`);
        }
        canvas.drawCircle(center, NODE_RADIUS, {
            fill: hollow ? COLORS.surfaceRaised : color,
            stroke: color,
            strokeWidth: 2,
        });
        canvas.drawText(value, center, {
            size,
            weight: 'bold',
            color: hollow ? color : COLORS.accentForeground,
        });
    });
    drawCaption(canvas, caption);
});
