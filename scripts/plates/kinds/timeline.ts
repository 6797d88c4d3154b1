import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema, percentSchema } from '../diagramSchema';
import { drawArrow, drawCaption, drawDot } from '../drawing/annotations';
import type { Canvas } from '../drawing/Canvas';
import { createScale, getPolarPoint, sampleInterval, type Point } from '../drawing/geometry';
import { drawAreaLabel } from '../drawing/labelPlacement';
import { COLORS } from '../drawing/palette';

const eventSchema = z.strictObject({
    at: percentSchema,
    label: labelSchema,
    note: labelSchema.optional(),
    icon: z.enum(['service', 'oil', 'swap', 'note', 'dial', 'unknown']).default('service'),
    color: createColorSchema('accent'),
});

const schema = z.strictObject({
    events: z.array(eventSchema).min(1).max(6),
    spans: z
        .array(
            z.strictObject({
                from: percentSchema,
                to: percentSchema,
                label: labelSchema.optional(),
                color: createColorSchema('rear'),
            }),
        )
        .default([]),
    rides: z.array(percentSchema).default([]),
    caption: labelSchema.optional(),
});

function drawIcon(canvas: Canvas, icon: z.infer<typeof eventSchema>['icon'], center: Point): void {
    const [x, y] = center;
    const color = COLORS.accentForeground;
    switch (icon) {
        case 'service':
            canvas.drawPolygon(
                sampleInterval([0, 360], 6).map((angle) => getPolarPoint(center, 8.5, angle)),
                { stroke: color, strokeWidth: 2 },
            );
            canvas.drawCircle(center, 3, { stroke: color, strokeWidth: 2 });
            break;
        case 'oil':
            canvas.drawPolygon(
                [
                    [x, y - 9],
                    ...sampleInterval([-30, 210], 16).map((angle) =>
                        getPolarPoint([x, y + 2], 6, angle),
                    ),
                ],
                { fill: color },
            );
            break;
        case 'swap':
            [-1, 1].forEach((direction) =>
                drawArrow(
                    canvas,
                    [-6, 7].map((offset) => [x + direction * offset, y - direction * 4]),
                    color,
                ),
            );
            break;
        case 'note':
            [6, 6, 1].forEach((endOffset, index) =>
                canvas.drawLine(
                    [x - 6, y - 5 + index * 5],
                    [x + endOffset, y - 5 + index * 5],
                    color,
                    2,
                ),
            );
            break;
        case 'dial':
            canvas.drawCircle(center, 8, { stroke: color, strokeWidth: 2 });
            canvas.drawLine(center, getPolarPoint(center, 7, -50), color, 2);
            break;
        case 'unknown':
            canvas.drawText('?', center, { color, size: 17, weight: 'bold' });
    }
}

export const timeline = defineKind(schema, (canvas, { events, spans, rides, caption }) => {
    const y = caption ? 104 : 112;
    const scaleX = createScale([0, 100], [48, 308]);
    drawArrow(
        canvas,
        [
            [16, y],
            [342, y],
        ],
        COLORS.steel,
        2.5,
    );
    rides.forEach((at) =>
        canvas.drawLine([scaleX(at), y - 5], [scaleX(at), y + 5], COLORS.alloy, 2),
    );
    for (const { from, to, color } of spans) {
        canvas.drawLine([scaleX(from), y], [scaleX(to), y], color, 6);
    }
    events.forEach(({ at, label, note, icon, color }, index) => {
        const x = scaleX(at);
        const isAbove = index % 2 === 0;
        const iconY = y + (isAbove ? -38 : 38);
        const topLabelY = iconY - (note ? 41 : 27);
        const labelY = isAbove ? topLabelY : iconY + 27;
        canvas.drawCurve(
            [
                [x, y],
                [x, (y + iconY * 2) / 3],
            ],
            { stroke: color, strokeWidth: 1.5 },
        );
        drawDot(canvas, [x, y], color, 5);
        canvas.drawCircle([x, iconY], 15, { fill: color });
        drawIcon(canvas, icon, [x, iconY]);
        canvas.drawText(label, [x, labelY], { color: COLORS.text, weight: 'bold', size: 12 });
        canvas.drawText(note, [x, labelY + 15]);
    });
    for (const span of spans) {
        drawAreaLabel(
            canvas,
            [scaleX(span.from), y - 25, scaleX(span.to) - scaleX(span.from), 50],
            span,
        );
    }
    drawCaption(canvas, caption);
});
