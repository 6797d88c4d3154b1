export type Point = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];
export type Interval = readonly [start: number, end: number];
export type Scale = (value: number) => number;

export const CANVAS_WIDTH = 360;
export const CANVAS_HEIGHT = 225;
export const PIXEL_RATIO = 3;
export const CENTER_X = CANVAS_WIDTH / 2;

export function createScale([domainStart, domainEnd]: Interval, [start, end]: Interval): Scale {
    return (value) => start + ((value - domainStart) / (domainEnd - domainStart)) * (end - start);
}

export function createRange(count: number): number[] {
    return Array.from({ length: count }, (_, index) => index);
}

/** Returns stepCount + 1 evenly spaced values, including both ends of the interval. */
export function sampleInterval(interval: Interval, stepCount: number): number[] {
    return createRange(stepCount + 1).map(createScale([0, stepCount], interval));
}

/** Returns the centre of cell `index` when the interval is divided into cellCount equal cells. */
export function getCellCenter(interval: Interval, cellCount: number, index: number): number {
    return createScale([0, cellCount], interval)(index + 0.5);
}

/** Positive degrees rotate clockwise, because the y axis points down. */
export function rotatePoint([x, y]: Point, [pivotX, pivotY]: Point, degrees: number): Point {
    const cosine = Math.cos((degrees * Math.PI) / 180);
    const sine = Math.sin((degrees * Math.PI) / 180);
    return [
        pivotX + (x - pivotX) * cosine - (y - pivotY) * sine,
        pivotY + (x - pivotX) * sine + (y - pivotY) * cosine,
    ];
}

export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
    return rotatePoint([center[0] + radius, center[1]], center, degrees);
}

export function getAngleDegrees(from: Point, to: Point): number {
    return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function padBox([x, y, width, height]: Box, padding: number): Box {
    return [x - padding, y - padding, width + 2 * padding, height + 2 * padding];
}

export function containsBox([x, y, width, height]: Box, inner: Box): boolean {
    const [innerX, innerY, innerWidth, innerHeight] = inner;
    return (
        innerX >= x &&
        innerY >= y &&
        innerX + innerWidth <= x + width &&
        innerY + innerHeight <= y + height
    );
}

export function intersectsBox([x, y, width, height]: Box, other: Box): boolean {
    const [otherX, otherY, otherWidth, otherHeight] = other;
    return (
        x < otherX + otherWidth &&
        otherX < x + width &&
        y < otherY + otherHeight &&
        otherY < y + height
    );
}

export function intersectsPolyline(box: Box, points: readonly Point[]): boolean {
    return points.some(([endX, endY], index) => {
        const [startX, startY] = points[index - 1] ?? [endX, endY];
        const stepCount = Math.max(1, Math.ceil(Math.hypot(endX - startX, endY - startY)));
        return sampleInterval([0, 1], stepCount).some((fraction) =>
            intersectsBox(box, [
                startX + (endX - startX) * fraction,
                startY + (endY - startY) * fraction,
                0,
                0,
            ]),
        );
    });
}

/** Rounds the corners of an open polyline by Chaikin subdivision. */
export function smoothPolyline(points: readonly Point[], iterationCount = 3): readonly Point[] {
    if (iterationCount === 0) {
        return points;
    }
    const subdivided = points.flatMap(([x, y], index): Point[] => {
        const previous = points[index - 1];
        const next = points[index + 1];
        return previous && next
            ? [previous, next].map(([otherX, otherY]) => [
                  0.75 * x + 0.25 * otherX,
                  0.75 * y + 0.25 * otherY,
              ])
            : [[x, y]];
    });
    return smoothPolyline(subdivided, iterationCount - 1);
}
