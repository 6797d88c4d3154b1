import type { Canvas } from './Canvas';
import {
    CANVAS_HEIGHT,
    CENTER_X,
    createRange,
    getAngleDegrees,
    getPolarPoint,
    type Interval,
    type Point,
} from './geometry';
import { COLORS } from './palette';
import { measureText } from './typography';

export interface Annotation {
    label?: string;
    color: string;
}

export function drawArrow(
    canvas: Canvas,
    points: readonly Point[],
    color: string,
    strokeWidth = 1.6,
): void {
    const [previous, tip] = points.slice(-2);
    if (!previous || !tip) {
        throw new Error(`An arrow needs two points: pointCount=${points.length}`);
    }
    const angle = getAngleDegrees(tip, previous);
    const corners = [-28, 28].map((offset) =>
        getPolarPoint(tip, 3.5 + strokeWidth, angle + offset),
    );
    canvas.drawCurve(points, { stroke: color, strokeWidth });
    canvas.drawPolygon([tip, ...corners], { fill: color, stroke: color, strokeWidth });
}

/** Draws a horizontal dimension bracket with its label on the given side. */
export function drawDimension(
    canvas: Canvas,
    [startX, endX]: Interval,
    y: number,
    side: 'top' | 'bottom',
    { label, color }: Annotation,
): void {
    const direction = side === 'top' ? -1 : 1;
    const tickY = y - direction * 6;
    canvas.drawCurve(
        [
            [startX, tickY],
            [startX, y],
            [endX, y],
            [endX, tickY],
        ],
        { stroke: color, strokeWidth: 1.5 },
    );
    canvas.drawText(label, [(startX + endX) / 2, y + direction * 10], { color, weight: 'bold' });
}

export function drawCaption(canvas: Canvas, caption: string | undefined): void {
    canvas.drawText(caption, [CENTER_X, CANVAS_HEIGHT - 16]);
}

/** Returns the vertical interval that is free for content, above the optional caption. */
export function getContentInterval(caption: string | undefined): Interval {
    return [12, CANVAS_HEIGHT - (caption ? 28 : 12)];
}

export function drawLegend(
    canvas: Canvas,
    entries: (Annotation & { dashed?: boolean })[],
    y: number,
): void {
    const swatchWidth = 19;
    const gap = 13;
    const items = entries.flatMap((entry) =>
        entry.label ? [{ ...entry, width: swatchWidth + measureText(entry.label) }] : [],
    );
    let x = CENTER_X - items.reduce((total, { width }) => total + width + gap, -gap) / 2;
    for (const { label, color, dashed, width } of items) {
        canvas.drawPolyline(
            [
                [x, y],
                [x + 13, y],
            ],
            { stroke: color, strokeWidth: dashed ? 2 : 4, isDashed: dashed },
        );
        canvas.drawText(label, [x + swatchWidth, y], { align: 'left', color: COLORS.text });
        x += width + gap;
    }
}

export function drawDot(canvas: Canvas, point: Point, color: string, radius = 4): void {
    canvas.drawCircle(point, radius + 1, { fill: color, stroke: COLORS.surface, strokeWidth: 2 });
    canvas.layout.obstacles.push(
        [0, 90, 180, 270, 360].map((angle) => getPolarPoint(point, radius, angle)),
    );
}

export function drawRating(canvas: Canvas, [x, y]: Point, rating: number, color: string): void {
    for (const index of createRange(5)) {
        canvas.drawCircle(
            [x + (index - 2) * 9, y],
            3,
            index < rating ? { fill: color, stroke: color } : { stroke: COLORS.steel },
        );
    }
}
