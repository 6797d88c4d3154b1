import { z } from 'zod';

import {
    createCalloutsSchema,
    createColorSchema,
    defineKind,
    labelSchema,
    percentSchema,
} from '../diagramSchema';
import { drawArrow, drawCaption, drawDimension, getContentInterval } from '../drawing/annotations';
import { drawCallouts, type Anchors } from '../drawing/callouts';
import type { Canvas } from '../drawing/Canvas';
import { createScale, getCellCenter, sampleInterval } from '../drawing/geometry';
import { COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const PARTS = ['wire', 'gap', 'endCoil', 'collar', 'threads', 'retainer'] as const;

const springSchema = z.strictObject({
    lengthPct: percentSchema.min(40).default(100),
    turns: z.int().min(3).max(12).default(7),
    wire: z.number().min(0.6).max(1.5).default(1),
    progressive: z.boolean().default(false),
    color: createColorSchema('rear'),
    /** Mounts the spring on a damper, with the collar advanced by this percentage of free length. */
    collarPct: percentSchema.max(25).optional(),
    label: labelSchema.optional(),
    force: labelSchema.optional(),
    marking: labelSchema.optional(),
});

const schema = z.strictObject({
    springs: z.array(springSchema).min(1).max(3),
    callouts: createCalloutsSchema(PARTS),
    caption: labelSchema.optional(),
});

const FREE_LENGTH = 232;
const SEAT_X = 60;

function drawSpring(
    canvas: Canvas,
    spring: z.infer<typeof springSchema>,
    y: number,
    diameter: number,
): Anchors<(typeof PARTS)[number]> {
    const axis = new PartAxis(canvas, y);
    const isMounted = spring.collarPct !== undefined;
    const startX = SEAT_X + (FREE_LENGTH * (spring.collarPct ?? 0)) / 100;
    const endX = startX + (FREE_LENGTH * spring.lengthPct) / 100;
    const wireWidth = (3 + diameter * 0.09) * spring.wire;
    const pitchExponent = spring.progressive ? 1.45 : 1;
    axis.drawCoil(
        [startX, endX],
        { diameter, wireWidth, turnCount: spring.turns, color: spring.color, pitchExponent },
        () => {
            if (isMounted) {
                const bodyRadius = diameter * 0.28;
                axis.drawTube([160, endX], diameter * 0.16, COLORS.alloy);
                axis.drawTube([22, 170], bodyRadius * 2, COLORS.casting, 4);
                sampleInterval([28, 118], 18).forEach((x) =>
                    canvas.drawLine(
                        [x, y - bodyRadius + 1],
                        [x + 2, y + bodyRadius - 1],
                        COLORS.steel,
                    ),
                );
            }
        },
    );
    if (isMounted) {
        axis.drawKnob([startX - 12, startX], diameter + 6, COLORS.accent);
    } else {
        axis.drawSection([startX - 6, startX], diameter + 6, COLORS.steel, 2);
    }
    axis.drawSection([endX, endX + 6], diameter + 6, COLORS.alloy, 2);
    if (spring.label) {
        drawDimension(canvas, [startX, endX], y - diameter / 2 - 11, 'top', {
            label: spring.label,
            color: COLORS.text,
        });
    }
    if (spring.marking) {
        const centerX = (startX + endX) / 2;
        canvas.drawPanel([centerX - 50, y - 13, 100, 26], { fill: COLORS.text }, 5);
        canvas.drawText(spring.marking, [centerX, y], {
            color: COLORS.accentForeground,
            weight: 'bold',
            size: 15,
        });
    }
    if (spring.force) {
        drawArrow(
            canvas,
            [
                [endX + 50, y + 6],
                [endX + 12, y + 6],
            ],
            COLORS.accent,
            3,
        );
        canvas.drawText(spring.force, [endX + 14, y - 9], {
            align: 'left',
            color: COLORS.accent,
            weight: 'bold',
            size: 12,
        });
    }
    const scaleX = createScale([0, 1], [startX + wireWidth / 2, endX - wireWidth / 2]);
    const getTurnX = (turn: number): number => scaleX((turn / spring.turns) ** pitchExponent);
    const edgeY = y + diameter / 2 - 5;
    return {
        wire: [getTurnX(1.5), edgeY, 'bottom'],
        gap: [getTurnX(spring.turns - 2), edgeY, 'bottom'],
        endCoil: [endX - wireWidth / 2, edgeY, 'bottom'],
        retainer: [endX + 4, y - diameter / 2 + 4, 'top'],
        ...(isMounted && {
            collar: [startX - 6, edgeY + 4, 'bottom'],
            threads: [34, y - 8, 'top'],
        }),
    };
}

export const coil = defineKind(schema, (canvas, { springs, callouts, caption }) => {
    if (springs.length > 1 && callouts.length > 0) {
        throw new Error(`callouts require a single spring: springCount=${springs.length}`);
    }
    const diameter = [82, 50, 27][springs.length - 1] ?? 0;
    springs.forEach((spring, index) => {
        const y =
            getCellCenter(getContentInterval(caption), springs.length, index) +
            (spring.label ? 11 : 0);
        drawCallouts(canvas, callouts, drawSpring(canvas, spring, y, diameter), {
            bottom: caption ? 174 : 184,
        });
    });
    drawCaption(canvas, caption);
});
