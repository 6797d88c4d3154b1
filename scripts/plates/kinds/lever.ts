import { z } from 'zod';

import { defineKind, labelSchema } from '../diagramSchema';
import { drawArrow, drawCaption } from '../drawing/annotations';
import { createScale, type Point } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const schema = z
    .strictObject({
        travelMm: z.number().positive(),
        strokeMm: z.number().positive(),
        caption: labelSchema.optional(),
    })
    .refine(({ travelMm, strokeMm }) => strokeMm < travelMm, 'strokeMm must be less than travelMm');

const REST_Y = 150;
const PIVOT: Point = [320, REST_Y];
const RAISED_AXLE: Point = [76, 56];

/** The rear suspension reduced to one arm, at full extension and at full travel. */
export const lever = defineKind(schema, (canvas, { travelMm, strokeMm, caption }) => {
    const scaleX = createScale([0, travelMm], [PIVOT[0], RAISED_AXLE[0]]);
    const scaleY = createScale([0, travelMm], [PIVOT[1], RAISED_AXLE[1]]);
    const drawMovement = (label: string, distanceMm: number, color: string): void => {
        const [x, y] = [scaleX(distanceMm), scaleY(distanceMm)];
        canvas.drawCircle([x, y], 7, { fill: color, stroke: COLORS.surface, strokeWidth: 2 });
        drawArrow(
            canvas,
            [
                [x, REST_Y],
                [x, y + 11],
            ],
            color,
            2.5,
        );
        canvas.drawText(`${distanceMm} mm`, [x - 9, (y + REST_Y) / 2], {
            align: 'right',
            color,
            weight: 'bold',
            size: 13,
        });
        canvas.drawText(label, [x, REST_Y + 22], { color, weight: 'bold' });
    };

    canvas.drawLine(PIVOT, [RAISED_AXLE[0], REST_Y], COLORS.casting, 8);
    canvas.drawLine(PIVOT, RAISED_AXLE, COLORS.text, 8);
    new PartAxis(canvas, REST_Y).drawEyelet(PIVOT[0], 11);
    canvas.drawText('Pivot', [PIVOT[0], REST_Y + 22]);
    drawMovement('Wheel', travelMm, COLORS.accent);
    drawMovement('Shock', strokeMm, COLORS.rear);
    drawCaption(canvas, caption);
});
