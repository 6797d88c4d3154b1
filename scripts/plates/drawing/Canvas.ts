import { CANVAS_HEIGHT, CANVAS_WIDTH, padBox, PIXEL_RATIO, type Box, type Point } from './geometry';
import type { Layout } from './layoutValidation';
import { COLORS } from './palette';
import {
    CAP_HEIGHT_EM,
    LINE_HEIGHT_EM,
    MIN_FONT_SIZE,
    outlineText,
    wrapText,
    type FontStyle,
} from './typography';

export interface ShapeStyle {
    fill?: string;
    stroke?: string;
    strokeWidth?: number;
    isDashed?: boolean;
    opacity?: number;
}

export interface TextStyle extends FontStyle {
    color?: string;
    align?: keyof typeof ALIGN_FRACTIONS;
    /** Which line of a wrapped text is centred on the y coordinate. */
    verticalAlign?: keyof typeof VERTICAL_ALIGN_FRACTIONS;
    maxWidth?: number;
}

const ALIGN_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const VERTICAL_ALIGN_FRACTIONS = { top: 0, middle: 0.5, bottom: 1 };

function formatStyle({
    fill = 'none',
    stroke = 'none',
    strokeWidth = 1,
    isDashed,
    opacity = 1,
}: ShapeStyle): string {
    const dashArray = isDashed ? `${strokeWidth + 2} ${strokeWidth * 1.5 + 2}` : 'none';
    return `fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${dashArray}" opacity="${opacity}"`;
}

function formatLabelMask({ labels }: Layout): string {
    const holes = labels
        .map(({ box }) => padBox(box, 2))
        .map(
            ([x, y, width, height]) =>
                `<rect x="${x}" y="${y}" width="${width}" height="${height}"/>`,
        );
    return `<mask id="labels" maskUnits="userSpaceOnUse"><rect width="100%" height="100%" fill="white"/>${holes.join('')}</mask>`;
}

/** Accumulates SVG elements in design units, and the layout that is validated afterwards. */
export class Canvas {
    readonly layout: Layout = { labels: [], obstacles: [] };
    private readonly shapeElements: string[] = [];
    private readonly textElements: string[] = [];

    drawRect([x, y, width, height]: Box, style: ShapeStyle, radius = 0): void {
        const cornerRadius = Math.min(radius, width / 2, height / 2);
        this.shapeElements.push(
            `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}" ${formatStyle(style)}/>`,
        );
    }

    fillRect(box: Box, fill: string, radius = 0): void {
        this.drawRect(box, { fill }, radius);
    }

    drawCircle([x, y]: Point, radius: number, style: ShapeStyle): void {
        this.shapeElements.push(
            `<circle cx="${x}" cy="${y}" r="${radius}" ${formatStyle(style)}/>`,
        );
    }

    drawPolygon(points: readonly Point[], style: ShapeStyle): void {
        this.shapeElements.push(`<polygon points="${points.join(' ')}" ${formatStyle(style)}/>`);
    }

    drawLine(from: Point, to: Point, stroke: string, strokeWidth = 1): void {
        this.drawPolyline([from, to], { stroke, strokeWidth });
    }

    drawPolyline(points: readonly Point[], style: ShapeStyle): void {
        this.shapeElements.push(`<polyline points="${points.join(' ')}" ${formatStyle(style)}/>`);
    }

    /** Draws a polyline that no label may intersect. */
    drawCurve(points: readonly Point[], style: ShapeStyle): void {
        this.drawPolyline(points, style);
        this.layout.obstacles.push(points);
    }

    /** Draws a thin line that is interrupted wherever it passes behind a label. */
    drawGridLine(from: Point, to: Point): void {
        this.shapeElements.push('<g mask="url(#labels)">');
        this.drawLine(from, to, COLORS.border, 2 / PIXEL_RATIO);
        this.shapeElements.push('</g>');
    }

    /** Draws a rectangle whose edges no label may intersect. */
    drawPanel(box: Box, style: ShapeStyle, radius: number): void {
        const [x, y, width, height] = box;
        this.drawRect(box, style, radius);
        this.layout.obstacles.push([
            [x, y],
            [x + width, y],
            [x + width, y + height],
            [x, y + height],
            [x, y],
        ]);
    }

    /** Draws nothing when text is undefined or empty. */
    drawText(text: string | undefined, [x, y]: Point, style: TextStyle = {}): void {
        if (!text) {
            return;
        }
        const {
            size = MIN_FONT_SIZE,
            color = COLORS.muted,
            align = 'center',
            verticalAlign = 'middle',
        } = style;
        const lines = wrapText(text, style.maxWidth ?? Infinity, style);
        const anchorIndex = (lines.length - 1) * VERTICAL_ALIGN_FRACTIONS[verticalAlign];
        lines.forEach((line, index) => {
            const { pathData, width } = outlineText(line, style);
            const left = x - width * ALIGN_FRACTIONS[align];
            const centerY = y + (index - anchorIndex) * size * LINE_HEIGHT_EM;
            // A baseline on a pixel boundary renders sharper and compresses better.
            const baseline =
                Math.round((centerY + (size * CAP_HEIGHT_EM) / 2) * PIXEL_RATIO) / PIXEL_RATIO;
            this.textElements.push(
                `<path transform="translate(${left} ${baseline})" d="${pathData}" fill="${color}"/>`,
            );
            this.layout.labels.push({
                text: line,
                size,
                box: [left - 1, centerY - size * 0.45, width + 2, size],
            });
        });
    }

    toSvg(): string {
        return [
            `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}"`,
            ` width="${CANVAS_WIDTH * PIXEL_RATIO}" height="${CANVAS_HEIGHT * PIXEL_RATIO}"`,
            ' stroke-linecap="round" stroke-linejoin="round">',
            `<rect width="100%" height="100%" fill="${COLORS.surface}"/>`,
            formatLabelMask(this.layout),
            ...this.shapeElements,
            ...this.textElements,
            '</svg>',
        ].join('');
    }
}
