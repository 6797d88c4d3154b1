import { z } from 'zod';

import { createCalloutsSchema, defineKind } from '../diagramSchema';
import { drawCallouts } from '../drawing/callouts';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const schema = z.strictObject({
    callouts: createCalloutsSchema(['stanchion', 'wiper', 'foamRing', 'bushing', 'lowers']),
});

const AXIS_Y = 112;

/** The mouth of one lower leg, in section. */
export const forkSeals = defineKind(schema, (canvas, { callouts }) => {
    const axis = new PartAxis(canvas, AXIS_Y);
    axis.drawSection([88, 370], 104, COLORS.casting, 6);
    axis.drawSection([88, 136], 84, COLORS.cavity);
    axis.drawSection([136, 370], 68, COLORS.cavity);
    axis.drawSection([116, 134], 82, COLORS.warning, 4);
    [160, 280].forEach((x) => axis.drawSection([x, x + 44], 68, COLORS.rear));
    for (const direction of [-1, 1]) {
        canvas.drawPolygon(
            [
                [66, AXIS_Y + direction * 26],
                [82, AXIS_Y + direction * 42],
                [112, AXIS_Y + direction * 42],
                [112, AXIS_Y + direction * 26],
                [92, AXIS_Y + direction * 32],
            ],
            { fill: COLORS.text },
        );
    }
    axis.drawTube([-10, 338], 52, COLORS.front, 3);
    drawCallouts(canvas, callouts, {
        wiper: [84, AXIS_Y - 37, 'top'],
        foamRing: [125, AXIS_Y - 35, 'top'],
        bushing: [190, AXIS_Y - 30, 'top', 24],
        stanchion: [44, AXIS_Y + 16, 'bottom'],
        lowers: [240, AXIS_Y + 44, 'bottom'],
    });
});
