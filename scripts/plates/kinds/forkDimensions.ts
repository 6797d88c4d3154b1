import { z } from 'zod';

import { defineKind, labelSchema } from '../diagramSchema';
import { drawCaption, drawDimension } from '../drawing/annotations';
import { createScale } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const schema = z.strictObject({
    axleToCrownMm: z.number().min(450).max(620),
    travelMm: z.number().min(80).max(200),
    offsetMm: z.number().min(35).max(60),
    caption: labelSchema.optional(),
});

const CROWN_SEAT_X = 56;
const AXLE_X = 318;
const STEERING_AXIS_Y = 116;

/** A fork in side view and to scale, lying with its front uppermost. */
export const forkDimensions = defineKind(schema, (canvas, parameters) => {
    const { axleToCrownMm, travelMm, offsetMm, caption } = parameters;
    const scaleLength = createScale([0, axleToCrownMm], [0, AXLE_X - CROWN_SEAT_X]);
    const axleY = STEERING_AXIS_Y - scaleLength(offsetMm);
    const travelEndX = CROWN_SEAT_X + 24;
    const sealX = travelEndX + scaleLength(travelMm);
    const leg = new PartAxis(canvas, STEERING_AXIS_Y - 6);

    new PartAxis(canvas, STEERING_AXIS_Y).drawTube([18, CROWN_SEAT_X + 4], 17, COLORS.steel, 2);
    leg.drawTube([CROWN_SEAT_X + 10, sealX], 19, COLORS.front);
    leg.drawSection([CROWN_SEAT_X, CROWN_SEAT_X + 20], 34, COLORS.alloy, 5);
    leg.drawTube([sealX, AXLE_X + 6], 26, COLORS.casting, 5);
    new PartAxis(canvas, axleY).drawEyelet(AXLE_X, 9);
    canvas.drawCurve(
        [
            [10, STEERING_AXIS_Y],
            [AXLE_X + 14, STEERING_AXIS_Y],
        ],
        { stroke: COLORS.text, isDashed: true },
    );

    drawDimension(canvas, [CROWN_SEAT_X, AXLE_X], 70, 'top', {
        label: `Axle to crown: ${axleToCrownMm} mm`,
        color: COLORS.text,
    });
    drawDimension(canvas, [travelEndX, sealX], 140, 'bottom', {
        label: `Travel: ${travelMm} mm`,
        color: COLORS.front,
    });
    const bracketX = AXLE_X + 22;
    for (const y of [axleY, STEERING_AXIS_Y]) {
        canvas.drawLine([bracketX - 8, y], [bracketX, y], COLORS.rear, 1.5);
    }
    canvas.drawLine([bracketX, axleY], [bracketX, 140], COLORS.rear, 1.5);
    canvas.drawText(`Offset: ${offsetMm} mm`, [bracketX + 4, 150], {
        align: 'right',
        color: COLORS.rear,
        weight: 'bold',
    });
    drawCaption(canvas, caption);
});
