import type { Canvas } from './Canvas';
import { CANVAS_HEIGHT, CANVAS_WIDTH, type Interval, type Point } from './geometry';
import { COLORS } from './palette';
import { LINE_HEIGHT_EM, measureText, MIN_FONT_SIZE, wrapText, type FontStyle } from './typography';

type Side = 'top' | 'bottom' | 'left' | 'right';

/** labelOffset shifts a top or bottom label sideways, so that its leader clears other parts. */
export type Anchor = readonly [x: number, y: number, side: Side, labelOffset?: number];
export type Anchors<Part extends string> = Partial<Record<Part, Anchor>>;

export interface Callout<Part extends string> {
    part: Part;
    label: string;
    color: string;
}

interface AnchoredCallout extends Callout<string> {
    point: Point;
    labelOffset: number;
}

const MARGIN = 12;
const GAP = 12;

/** Moves sorted items from their preferred centres until they fit the interval without overlap. */
function distributeCenters(
    items: { center: number; extent: number }[],
    [start, end]: Interval,
): number[] {
    const placed = items.map((item) => ({ ...item }));
    for (let iteration = 0; iteration < 60; iteration += 1) {
        placed.forEach((item, index) => {
            const previous = placed[index - 1];
            if (previous) {
                const minDistance = (previous.extent + item.extent) / 2 + GAP;
                const overlap = Math.max(0, minDistance - (item.center - previous.center));
                previous.center -= overlap / 2;
                item.center += overlap / 2;
            }
            item.center = Math.min(
                Math.max(item.center, start + item.extent / 2),
                end - item.extent / 2,
            );
        });
    }
    return placed.map(({ center }) => center);
}

function getFontStyle(color: string): FontStyle {
    return { weight: color === COLORS.muted ? 'medium' : 'bold' };
}

function drawLeader(canvas: Canvas, start: Point, { point, color }: AnchoredCallout): void {
    canvas.drawPolyline([start, point], { stroke: COLORS.surface, strokeWidth: 2.4, opacity: 0.6 });
    canvas.drawCurve([start, point], { stroke: color });
    canvas.drawCircle(point, 2.5, { fill: color, stroke: COLORS.rubber });
}

function drawRow(canvas: Canvas, callouts: AnchoredCallout[], isTop: boolean, edgeY: number): void {
    const sorted = [...callouts].sort((first, second) => first.point[0] - second.point[0]);
    const availableWidth = CANVAS_WIDTH - 2 * MARGIN - GAP * (sorted.length - 1);
    const totalWidth = sorted.reduce(
        (total, { label, color }) => total + measureText(label, getFontStyle(color)),
        0,
    );
    const maxWidth = totalWidth > availableWidth * 0.9 ? availableWidth / sorted.length : Infinity;
    const items = sorted.map(({ label, color, point, labelOffset }) => {
        const style = getFontStyle(color);
        const lineWidths = wrapText(label, maxWidth, style).map((line) => measureText(line, style));
        return { center: point[0] + labelOffset, extent: Math.max(...lineWidths) };
    });
    const centers = distributeCenters(items, [MARGIN, CANVAS_WIDTH - MARGIN]);
    sorted.forEach((callout, index) => {
        const { label, color } = callout;
        const x = centers[index] ?? 0;
        drawLeader(canvas, [x, edgeY], callout);
        canvas.drawText(label, [x, edgeY + (isTop ? -10 : 9)], {
            ...getFontStyle(color),
            color,
            maxWidth,
            verticalAlign: isTop ? 'bottom' : 'top',
        });
    });
}

function drawColumn(
    canvas: Canvas,
    callouts: AnchoredCallout[],
    isLeft: boolean,
    edgeX: number,
): void {
    const sorted = [...callouts].sort((first, second) => first.point[1] - second.point[1]);
    const maxWidth = (isLeft ? edgeX : CANVAS_WIDTH - edgeX) - MARGIN;
    const items = sorted.map(({ label, color, point }) => ({
        center: point[1] - 10,
        extent:
            wrapText(label, maxWidth, getFontStyle(color)).length * MIN_FONT_SIZE * LINE_HEIGHT_EM,
    }));
    const centers = distributeCenters(items, [MARGIN, CANVAS_HEIGHT - MARGIN]);
    sorted.forEach((callout, index) => {
        const { label, color } = callout;
        const y = centers[index] ?? 0;
        drawLeader(canvas, [edgeX, y], callout);
        canvas.drawText(label, [edgeX + (isLeft ? -4 : 4), y], {
            ...getFontStyle(color),
            color,
            maxWidth,
            align: isLeft ? 'right' : 'left',
        });
    });
}

/** `edges` gives the coordinate on each side at which leader lines end and labels begin. */
export function drawCallouts<Part extends string>(
    canvas: Canvas,
    callouts: Callout<Part>[],
    anchors: Anchors<Part>,
    edges: Partial<Record<Side, number>> = {},
): void {
    const bySide: Record<Side, AnchoredCallout[]> = { top: [], bottom: [], left: [], right: [] };
    for (const callout of callouts) {
        const anchor: Anchor | undefined = anchors[callout.part];
        if (!anchor) {
            throw new Error(
                `Label "${callout.label}" refers to a part that is not drawn: part=${callout.part}`,
            );
        }
        const [x, y, side, labelOffset = 0] = anchor;
        bySide[side].push({ ...callout, point: [x, y], labelOffset });
    }
    const { top = 42, bottom = 184, left = 75, right = 285 } = edges;
    drawRow(canvas, bySide.top, true, top);
    drawRow(canvas, bySide.bottom, false, bottom);
    drawColumn(canvas, bySide.left, true, left);
    drawColumn(canvas, bySide.right, false, right);
}
