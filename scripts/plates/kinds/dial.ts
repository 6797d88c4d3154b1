import { z } from 'zod';

import { createColorSchema, defineKind, labelSchema } from '../diagramSchema';
import { drawArrow } from '../drawing/annotations';
import type { Canvas } from '../drawing/Canvas';
import {
    createScale,
    getCellCenter,
    getPolarPoint,
    sampleInterval,
    type Interval,
    type Point,
} from '../drawing/geometry';
import { blendColor, COLORS } from '../drawing/palette';
import { MIN_FONT_SIZE } from '../drawing/typography';

const dialSchema = z
    .strictObject({
        title: labelSchema,
        note: labelSchema.optional(),
        color: createColorSchema('rebound'),
        /** 0 draws an adjuster without detents; `value` is then a percentage of its range. */
        clicks: z.int().min(0).max(40),
        value: z.number().min(0),
        centerLabel: labelSchema.optional(),
        innerColor: createColorSchema('text').nullable().default(null),
        lever: z.boolean().default(false),
        /** Shows the dial from behind, where it closes anticlockwise. */
        mirrored: z.boolean().default(false),
        arrow: z.enum(['opening', 'closing']).optional(),
        endLabels: z.tuple([labelSchema, labelSchema]).default(['Closed', 'Open']),
    })
    .refine(({ clicks, value }) => value <= (clicks || 100), 'value exceeds the range of the dial');

const schema = z.strictObject({ dials: z.array(dialSchema).min(1).max(3) });

type Dial = z.infer<typeof dialSchema>;

// Closed is the clockwise stop, so the angle decreases as the adjuster opens.
const SWEEP_DEGREES: Interval = [50, -230];
const MIRRORED_SWEEP_DEGREES: Interval = [130, 410];
const ARROW_START_FRACTION = 0.03;
const MIN_ARROW_END_FRACTION = 0.2;

/** Returns the angle at a fraction of the sweep, from 0 (closed) to 1 (open). */
function getSweepDegrees({ mirrored }: Dial, fraction: number): number {
    return createScale([0, 1], mirrored ? MIRRORED_SWEEP_DEGREES : SWEEP_DEGREES)(fraction);
}

function getValueFraction({ value, clicks }: Dial): number {
    return value / (clicks || 100);
}

function drawLever(
    canvas: Canvas,
    { color }: Dial,
    center: Point,
    radius: number,
    angle: number,
): void {
    const tipCenter = getPolarPoint(center, radius * 0.92, angle);
    const hub = sampleInterval([70, 290], 24).map((offset) =>
        getPolarPoint(center, radius * 0.46, angle + offset),
    );
    const tip = sampleInterval([-70, 70], 12).map((offset) =>
        getPolarPoint(tipCenter, radius * 0.15, angle + offset),
    );
    canvas.drawCircle(center, radius * 0.8, {
        fill: COLORS.casting,
        stroke: COLORS.steel,
        strokeWidth: 2,
    });
    canvas.drawPolygon([...hub, ...tip], { fill: color });
    canvas.drawCircle(center, radius * 0.16, { fill: COLORS.cavity });
}

function drawKnob(canvas: Canvas, dial: Dial, center: Point, radius: number, angle: number): void {
    const { color, innerColor } = dial;
    const outline = sampleInterval([0, 360], 180).map((offset) =>
        getPolarPoint(
            center,
            radius * (0.965 + 0.035 * Math.cos((offset * Math.PI) / 15)),
            angle + offset,
        ),
    );
    canvas.drawPolygon(outline, { fill: blendColor(color, 0.68) });
    canvas.drawCircle(center, radius * 0.83, { fill: color });
    canvas.drawLine(
        getPolarPoint(center, radius * 0.6, angle),
        getPolarPoint(center, radius * 0.88, angle),
        COLORS.cavity,
        radius * 0.09,
    );
    canvas.drawCircle(center, radius * 0.48, {
        fill: innerColor ?? COLORS.cavity,
        stroke: COLORS.cavity,
        strokeWidth: 2,
    });
    const label = dial.centerLabel ?? (dial.clicks > 0 ? String(dial.value) : '');
    canvas.drawText(label, center, {
        color: innerColor ? COLORS.accentForeground : COLORS.text,
        weight: 'bold',
        size: Math.max(MIN_FONT_SIZE, radius * (label.length > 2 ? 0.3 : 0.48)),
    });
}

function drawScale(canvas: Canvas, dial: Dial, center: Point, radius: number): void {
    const valueFraction = getValueFraction(dial);
    const getPoint = (fraction: number, distance: number): Point =>
        getPolarPoint(center, distance, getSweepDegrees(dial, fraction));
    const getArc = (fractions: Interval, arcRadius: number): Point[] =>
        sampleInterval(fractions, 60).map((fraction) => getPoint(fraction, arcRadius));
    if (dial.clicks === 0) {
        canvas.drawCurve(getArc([0, 1], radius + 9), {
            stroke: COLORS.steel,
            strokeWidth: 2,
        });
        canvas.drawCurve(getArc([0, valueFraction], radius + 9), {
            stroke: dial.color,
            strokeWidth: 3,
        });
    } else {
        sampleInterval([0, 1], dial.clicks).forEach((fraction, click) => {
            const tickColor = click <= dial.value ? dial.color : COLORS.steel;
            canvas.drawLine(
                getPoint(fraction, radius + 7),
                getPoint(fraction, radius + 12),
                click === 0 ? COLORS.text : tickColor,
                2.4,
            );
        });
    }
    if (dial.arrow) {
        const endFraction = Math.max(valueFraction, MIN_ARROW_END_FRACTION);
        const arc = getArc([ARROW_START_FRACTION, endFraction], radius + 20);
        drawArrow(canvas, dial.arrow === 'opening' ? arc : arc.reverse(), COLORS.text);
    }
    dial.endLabels.forEach((label, index) => {
        const [x, y] = getPoint(index, radius + 12);
        canvas.drawText(label, [x, y + 13]);
    });
}

export const dial = defineKind(schema, (canvas, { dials }) => {
    const radius = [58, 48, 32][dials.length - 1] ?? 0;
    dials.forEach((item, index) => {
        const x = getCellCenter([10, 350], dials.length, index);
        const angle = getSweepDegrees(item, getValueFraction(item));
        const drawAdjuster = item.lever ? drawLever : drawKnob;
        drawAdjuster(canvas, item, [x, 94], radius, angle);
        drawScale(canvas, item, [x, 94], radius);
        canvas.drawText(item.title, [x, 138 + radius * 0.82], {
            color: item.color,
            weight: 'bold',
            size: 13,
        });
        canvas.drawText(item.note, [x, 155 + radius * 0.82], {
            maxWidth: 330 / dials.length - 8,
            verticalAlign: 'top',
        });
    });
});
