import type { Canvas } from './Canvas';
import { createRange, createScale, type Box, type Interval, type Point } from './geometry';
import { blendColor, COLORS } from './palette';

interface CoilStyle {
    diameter: number;
    wireWidth: number;
    turnCount: number;
    color: string;
    /** Values above 1 wind the first turns closer together. */
    pitchExponent?: number;
}

/** Draws cylindrical parts in side view, centred on one horizontal axis. */
export class PartAxis {
    constructor(
        private readonly canvas: Canvas,
        readonly y: number,
    ) {}

    drawSection([startX, endX]: Interval, diameter: number, color: string, radius = 1): void {
        this.canvas.fillRect(
            [startX, this.y - diameter / 2, endX - startX, diameter],
            color,
            radius,
        );
    }

    drawTube([startX, endX]: Interval, diameter: number, color: string, radius = 0): void {
        this.drawSection([startX, endX], diameter, color, radius);
        const inset = radius * 0.7;
        this.canvas.fillRect(
            [startX + inset, this.y - diameter * 0.35, endX - startX - 2 * inset, diameter * 0.12],
            blendColor(COLORS.text, color === COLORS.casting ? 0.12 : 0.42, color),
            radius,
        );
    }

    drawKnob([startX, endX]: Interval, diameter: number, color: string): void {
        this.drawSection([startX, endX], diameter, color, 2.5);
        const grooveCount = Math.floor(diameter / 5);
        for (const index of createRange(grooveCount)) {
            const y = this.y + (index - (grooveCount - 1) / 2) * 4.5;
            this.canvas.drawLine([startX + 2, y], [endX - 2, y], blendColor(color, 0.55));
        }
    }

    drawEyelet(x: number, radius: number): void {
        this.canvas.drawCircle([x, this.y], radius, { fill: COLORS.alloy });
        this.canvas.drawCircle([x, this.y], radius * 0.5, {
            fill: COLORS.cavity,
            stroke: COLORS.steel,
            strokeWidth: radius * 0.2,
        });
    }

    /** drawCore draws the parts inside the coil, between its far and near wires. */
    drawCoil([startX, endX]: Interval, style: CoilStyle, drawCore?: () => void): void {
        const { diameter, wireWidth, turnCount, color, pitchExponent = 1 } = style;
        const scaleX = createScale([0, 1], [startX + wireWidth / 2, endX - wireWidth / 2]);
        const radius = (diameter - wireWidth) / 2;
        const drawWire = (topTurn: number, bottomTurn: number, stroke: string): void => {
            const getX = (turn: number): number => scaleX((turn / turnCount) ** pitchExponent);
            this.canvas.drawLine(
                [getX(topTurn), this.y - radius],
                [getX(bottomTurn), this.y + radius],
                stroke,
                wireWidth,
            );
        };
        createRange(turnCount).forEach((turn) =>
            drawWire(turn + 1, turn + 0.5, blendColor(color, 0.45)),
        );
        drawCore?.();
        createRange(turnCount).forEach((turn) => drawWire(turn, turn + 0.5, color));
        [0, turnCount].forEach((turn) => drawWire(turn, turn, color));
    }
}

/** Scatters points over a box with the R2 low-discrepancy sequence, so builds are deterministic. */
export function scatterPoints([x, y, width, height]: Box, count: number): Point[] {
    if (width <= 0 || height <= 0) {
        throw new Error(`Cannot scatter points in an empty box: width=${width}, height=${height}`);
    }
    // Sampling a square and rejecting points keeps the spacing equal on both axes.
    const sideLength = Math.max(width, height);
    const points: Point[] = [];
    for (let index = 0; points.length < count; index += 1) {
        const offsetX = sideLength * ((0.5 + index * 0.7548777) % 1);
        const offsetY = sideLength * ((0.5 + index * 0.5698403) % 1);
        if (offsetX <= width && offsetY <= height) {
            points.push([x + offsetX, y + offsetY]);
        }
    }
    return points;
}
