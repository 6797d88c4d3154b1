import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawArrow } from '../drawing/annotations';
import type { Canvas, ShapeStyle } from '../drawing/Canvas';
import {
    createRange,
    getCellCenter,
    getPolarPoint,
    sampleInterval,
    type Point,
} from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';
import { PartAxis } from '../drawing/parts';

const tokenSchema = z.strictObject({
    size: z.number().min(0.4).max(3).default(1),
    label: labelSchema.optional(),
    color: createColorSchema('rear'),
    ghost: z.boolean().default(false),
});

const stackSchema = z
    .strictObject({
        style: z.enum(['threaded', 'clip', 'band', 'ring']).default('threaded'),
        tokens: z.preprocess(
            (value) => (typeof value === 'number' ? createRange(value).map(() => ({})) : value),
            z.array(tokenSchema).max(6),
        ),
        title: labelSchema,
        note: labelSchema.optional(),
    })
    .refine(
        ({ style, tokens }) => style !== 'ring' || tokens.length <= 1,
        'style=ring takes at most one token',
    );

const schema = z.strictObject({
    stacks: z.array(stackSchema).min(1).max(4),
    arrows: z.boolean().default(false),
});

type Stack = z.infer<typeof stackSchema>;
type Token = z.infer<typeof tokenSchema>;

const STACK_TOP = 52;
const STACK_HEIGHT = 102;

function getTokenStyle({ color, ghost }: Token): ShapeStyle {
    return ghost ? { stroke: color, isDashed: true } : { fill: color };
}

function drawForkTop(canvas: Canvas, x: number): void {
    canvas.fillRect([x - 32, 40, 64, 124], COLORS.front, 3);
    canvas.fillRect([x - 28, 40, 56, 124], COLORS.positiveAir);
    canvas.fillRect([x - 5, 15, 10, 12], COLORS.steel, 2);
    canvas.fillRect([x - 19, 24, 38, 10], COLORS.alloy, 2);
    canvas.fillRect([x - 28, 38, 56, 13], COLORS.steel);
    [43, 47].forEach((y) => canvas.drawLine([x - 27, y + 1], [x + 27, y - 1], COLORS.alloy));
    canvas.fillRect([x - 35, 32, 70, 8], COLORS.alloy, 3);
}

function drawAirCan(canvas: Canvas, x: number): void {
    new PartAxis(canvas, 26).drawEyelet(x, 12);
    canvas.fillRect([x - 35, 42, 70, 122], COLORS.casting, 9);
    canvas.fillRect([x - 27, 35, 54, 13], COLORS.steel, 4);
    canvas.fillRect([x - 30, 50, 60, 108], COLORS.positiveAir, 4);
    canvas.fillRect([x - 17, 50, 34, 108], COLORS.steel);
}

function drawRing(canvas: Canvas, x: number, token: Token): void {
    const center: Point = [x, 96];
    const angles = sampleInterval([-68, 248], 48);
    const outerRadius = Math.min(40, 18 + token.size * 9);
    const outline = [
        ...angles.map((angle) => getPolarPoint(center, outerRadius, angle)),
        ...angles.map((angle) => getPolarPoint(center, 11, angle)).reverse(),
    ];
    canvas.drawCircle(center, 44, {
        fill: COLORS.positiveAir,
        stroke: COLORS.steel,
        strokeWidth: 4,
    });
    canvas.drawPolygon(outline, getTokenStyle(token));
    canvas.drawCircle(center, 8, { fill: COLORS.alloy });
    canvas.drawText(token.label, [x, 34], { color: token.color, weight: 'bold' });
}

function drawStack(canvas: Canvas, x: number, { style, tokens }: Stack): void {
    const drawHousing = style === 'band' ? drawAirCan : drawForkTop;
    drawHousing(canvas, x);
    const unitHeight = Math.min(
        22,
        STACK_HEIGHT / tokens.reduce((total, { size }) => total + size, 0),
    );
    const halfWidth = style === 'band' ? 28 : 24;
    let y = STACK_TOP;
    for (const token of tokens) {
        const height = token.size * unitHeight - 3;
        const shadeColor = blendColor(token.color, 0.6);
        if (style !== 'band' && !token.ghost) {
            canvas.fillRect([x - 11, y - 1, 22, 4], shadeColor);
        }
        canvas.drawPanel(
            [x - halfWidth, y + 2, halfWidth * 2, height],
            getTokenStyle(token),
            style === 'clip' ? 8 : 3,
        );
        if (style === 'threaded' && !token.ghost && !token.label) {
            sampleInterval([x - 16, x + 16], 4).forEach((ribX) =>
                canvas.drawLine([ribX, y + 6], [ribX, y + height - 2], shadeColor, 1.6),
            );
        }
        canvas.drawText(token.label, [x, y + 1.5 + height / 2], {
            color: token.ghost ? COLORS.text : COLORS.accentForeground,
            weight: 'bold',
        });
        y += height + 3;
    }
}

export const tokenStack = defineKind(schema, (canvas, { stacks, arrows }) => {
    const cellWidth = 340 / stacks.length;
    stacks.forEach((stack, index) => {
        const x = Math.round(getCellCenter([10, 350], stacks.length, index));
        if (stack.style === 'ring') {
            stack.tokens.forEach((token) => drawRing(canvas, x, token));
        } else {
            drawStack(canvas, x, stack);
        }
        canvas.drawText(stack.title, [x, 180], { color: COLORS.text, weight: 'bold', size: 12 });
        canvas.drawText(stack.note, [x, 196], { maxWidth: cellWidth - 8, verticalAlign: 'top' });
        if (arrows && index > 0) {
            drawArrow(
                canvas,
                [
                    [x - cellWidth / 2 - 6, 96],
                    [x - cellWidth / 2 + 6, 96],
                ],
                COLORS.muted,
            );
        }
    });
});
