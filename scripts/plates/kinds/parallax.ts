import { z } from 'zod';

import { defineKind, labelSchema } from '../diagramSchema';
import { drawCaption, drawDot } from '../drawing/annotations';
import { CENTER_X, createRange, getPolarPoint, type Point } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const schema = z.strictObject({
    ringMm: z.int().min(10),
    /** Distance between the ring and the ruler's scale. */
    gapMm: z.number().min(3).max(5),
    viewDegrees: z.number().min(15).max(30),
    caption: labelSchema.optional(),
});

const UNITS_PER_MM = 15;
const RULER_HALF_LENGTH_MM = 10;
const RING_EDGE: Point = [CENTER_X, 160];

export const parallax = defineKind(schema, (canvas, { ringMm, gapMm, viewDegrees, caption }) => {
    const tube = new PartAxis(canvas, RING_EDGE[1] + 17);
    tube.drawTube([20, 340], 22, COLORS.rear, 3);
    tube.drawSection([CENTER_X, CENTER_X + 16], 36, COLORS.text, 4);

    const scaleY = RING_EDGE[1] - gapMm * UNITS_PER_MM;
    canvas.fillRect([20, scaleY, 320, 30], COLORS.casting, 4);
    for (const index of createRange(2 * RULER_HALF_LENGTH_MM + 1)) {
        const offsetMm = index - RULER_HALF_LENGTH_MM;
        const x = CENTER_X + offsetMm * UNITS_PER_MM;
        const isMajor = offsetMm % 5 === 0;
        canvas.drawLine([x, scaleY + 1], [x, scaleY + (isMajor ? 10 : 6)], COLORS.muted);
        // A number at offsetMm 0 would be crossed by the central sight line.
        if (isMajor && offsetMm !== 0) {
            canvas.drawText(String(ringMm + offsetMm), [x, scaleY + 20], { color: COLORS.text });
        }
    }

    for (const degrees of [-viewDegrees, 0, viewDegrees]) {
        const color = degrees === 0 ? COLORS.text : COLORS.warning;
        const eye = getPolarPoint(RING_EDGE, 122, degrees - 90);
        const errorMm = gapMm * Math.tan((degrees * Math.PI) / 180);
        canvas.drawCurve([eye, RING_EDGE], { stroke: color, strokeWidth: 1.4, isDashed: true });
        drawDot(canvas, [CENTER_X + errorMm * UNITS_PER_MM, scaleY], color, 3);
        canvas.drawCircle(eye, 7, { fill: COLORS.surface, stroke: color, strokeWidth: 1.6 });
        canvas.drawCircle(getPolarPoint(eye, 2.5, degrees + 90), 3, { fill: color });
        canvas.drawText(String(Math.round(ringMm + errorMm)), [eye[0], eye[1] - 17], {
            color,
            weight: 'bold',
            size: 13,
        });
    }
    canvas.drawText('The eye reads', [20, 28], { align: 'left' });
    canvas.drawText('Ruler, mm', [20, scaleY - 10], { align: 'left' });
    canvas.drawText('O-ring', [CENTER_X + 22, RING_EDGE[1] - 5], { align: 'left' });
    drawCaption(canvas, caption);
});
