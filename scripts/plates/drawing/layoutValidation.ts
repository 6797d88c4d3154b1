import {
    CANVAS_HEIGHT,
    CANVAS_WIDTH,
    containsBox,
    intersectsBox,
    intersectsPolyline,
    padBox,
    type Box,
    type Point,
} from './geometry';
import { findMissingGlyphs, MIN_FONT_SIZE } from './typography';

export interface Label {
    text: string;
    box: Box;
    size: number;
}

export interface Layout {
    labels: Label[];
    /** Curves and leader lines, which must not cross a label. */
    obstacles: (readonly Point[])[];
}

const SAFE_AREA = padBox([0, 0, CANVAS_WIDTH, CANVAS_HEIGHT], -4);

export function findLabelErrors(
    { text, box, size }: Label,
    { labels, obstacles }: Layout,
): string[] {
    const errors = [
        ...findMissingGlyphs(text).map((character) => `uses the missing glyph "${character}"`),
        ...labels
            .filter((other) => intersectsBox(box, other.box))
            .map((other) => `overlaps label "${other.text}"`),
    ];
    if (size < MIN_FONT_SIZE) {
        errors.push(`has size=${size}, below the minimum of ${MIN_FONT_SIZE}`);
    }
    if (!containsBox(SAFE_AREA, box)) {
        errors.push('leaves the canvas');
    }
    if (obstacles.some((points) => intersectsPolyline(box, points))) {
        errors.push('is crossed by a line');
    }
    return errors.map((error) => `Label "${text}" ${error}`);
}

export function findLayoutErrors({ labels, obstacles }: Layout): string[] {
    return labels.flatMap((label, index) =>
        findLabelErrors(label, { labels: labels.slice(0, index), obstacles }),
    );
}
