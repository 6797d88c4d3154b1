import { createRange } from '../../../utils/arrays';
import { renderHtml } from '../layout/html';
import type { LayoutNode } from '../layout/nodes';
import { PRINT_COLORS, type PrintColor } from '../layout/printTheme';

const TRACK_HEIGHT = 7;
const MAX_SEGMENT_GAP = 2.5;

/** Draws `segmentCount` segments, the first `filledCount` of them in `color`. */
export function createSegmentTrack(
    filledCount: number,
    segmentCount: number,
    color: PrintColor,
): LayoutNode {
    return (width) => {
        const pitch = width / segmentCount;
        const segmentWidth = pitch - Math.min(MAX_SEGMENT_GAP, pitch / 3);
        const segments = createRange(0, segmentCount - 1).map(
            (index) => renderHtml`<rect x="${index * pitch}" width="${segmentWidth}" rx="2"
                height="${TRACK_HEIGHT}" fill="${PRINT_COLORS[index < filledCount ? color : 'track']}"/>`,
        );
        const html = renderHtml`<svg width="${width}" height="${TRACK_HEIGHT}">${segments}</svg>`;
        return [{ height: TRACK_HEIGHT, html }];
    };
}
