import type { Annotation } from './annotations';
import type { Canvas } from './Canvas';
import {
    CANVAS_HEIGHT,
    CANVAS_WIDTH,
    containsBox,
    getPolarPoint,
    intersectsPolyline,
    padBox,
    type Box,
    type Point,
} from './geometry';
import { findLabelErrors } from './layoutValidation';
import { measureText, MIN_FONT_SIZE } from './typography';

const LABEL_DISTANCES = [9, 18, 28, 40, 54];
const LABEL_ANGLES = [-90, -135, -45, 90, 45, 135, 180, 0];

function isBoxFree(canvas: Canvas, box: Box): boolean {
    return findLabelErrors({ text: '', box, size: MIN_FONT_SIZE }, canvas.layout).length === 0;
}

/** Labels a point at the nearest position inside `bounds` that is clear of labels and curves. */
export function drawPointLabel(
    canvas: Canvas,
    point: Point,
    { label, color }: Annotation,
    bounds: Box = [0, 0, CANVAS_WIDTH, CANVAS_HEIGHT],
): void {
    if (!label) {
        return;
    }
    const size = MIN_FONT_SIZE;
    const width = measureText(label, { weight: 'bold' });
    for (const distance of LABEL_DISTANCES) {
        for (const angle of LABEL_ANGLES) {
            const [unitX, unitY] = getPolarPoint([0, 0], 1, angle);
            const x = point[0] + unitX * distance + (Math.round(unitX) * width) / 2;
            const y = point[1] + unitY * distance + (Math.round(unitY) * size) / 2;
            const box = padBox([x - width / 2, y - size / 2, width, size], 3);
            const leader = [6, distance - 3].map((radius) => getPolarPoint(point, radius, angle));
            const isClear =
                containsBox(bounds, box) &&
                isBoxFree(canvas, box) &&
                !canvas.layout.labels.some((other) => intersectsPolyline(other.box, leader));
            if (isClear) {
                if (distance !== LABEL_DISTANCES[0]) {
                    canvas.drawCurve(leader, { stroke: color });
                }
                canvas.drawText(label, [x, y], { color, weight: 'bold' });
                return;
            }
        }
    }
    throw new Error(`Label "${label}" has no free position near its point`);
}

/** Labels an area at its first free position. xFractions lists horizontal positions by preference. */
export function drawAreaLabel(
    canvas: Canvas,
    [left, top, areaWidth, areaHeight]: Box,
    { label, color }: Annotation,
    xFractions = [0.5, 1, 0],
): void {
    if (!label) {
        return;
    }
    const width = measureText(label, { weight: 'bold' });
    for (const xFraction of xFractions) {
        for (const yFraction of [0, 1, 0.25, 0.75, 0.5]) {
            const x = left + 5 + width / 2 + (areaWidth - width - 10) * xFraction;
            const y = top + 10 + (areaHeight - 20) * yFraction;
            if (
                isBoxFree(
                    canvas,
                    padBox([x - width / 2, y - MIN_FONT_SIZE / 2, width, MIN_FONT_SIZE], 2.5),
                )
            ) {
                canvas.drawText(label, [x, y], { color, weight: 'bold' });
                return;
            }
        }
    }
    throw new Error(`Label "${label}" has no free position in its area`);
}
