import { END_INITIALS, type BikeEnd } from '../../../models/component';
import type { SagReading } from '../../../models/sag';
import { createRange } from '../../../utils/arrays';
import { createLinearScale } from '../../../utils/scale';
import { renderHtml, type Html } from '../layout/html';
import type { LayoutNode } from '../layout/nodes';
import { PRINT_COLORS } from '../layout/printTheme';

const TRACK_INSET = 16;
const BAR_HEIGHT = 13;
const ROW_HEIGHT = 20;
const AXIS_HEIGHT = 17;
const MARKER_OVERHANG = 2;
const TICK_PERCENTAGES = createRange(0, 20).map((tickIndex) => tickIndex * 5);
const BAR_COLORS = { fork: PRINT_COLORS.accent, shock: PRINT_COLORS.shock };

type Scale = (percentage: number) => number;

function renderBar(end: BikeEnd, sagPct: number, getX: Scale): Html {
    const y = MARKER_OVERHANG + (end === 'fork' ? 0 : ROW_HEIGHT);
    const bounds = renderHtml`x="${getX(0)}" y="${y}" height="${BAR_HEIGHT}" rx="3"`;
    return renderHtml`
        <text y="${y + 10}" font-weight="700">${END_INITIALS[end]}</text>
        <rect ${bounds} width="${getX(100) - getX(0)}" fill="${PRINT_COLORS.track}"/>
        <rect ${bounds} width="${getX(sagPct) - getX(0)}" fill="${BAR_COLORS[end]}"/>
        <rect x="${getX(sagPct) - 2}" y="${y - MARKER_OVERHANG}" width="4" rx="2"
            height="${BAR_HEIGHT + 2 * MARKER_OVERHANG}" fill="${PRINT_COLORS.text}"/>`;
}

function renderTick(percentage: number, y: number, getX: Scale): Html {
    const x = getX(percentage);
    const isMajor = percentage % 25 === 0;
    const tick = renderHtml`<rect x="${x - 0.4}" y="${y}" width="0.8" height="${isMajor ? 5 : 3}"/>`;
    const label = percentage === 100 ? '100%' : percentage;
    return isMajor
        ? renderHtml`${tick}<text x="${x}" y="${y + 14}" text-anchor="middle">${label}</text>`
        : tick;
}

export function createSagChart({ frontPct, rearPct }: SagReading): LayoutNode {
    return (width) => {
        const getX = createLinearScale([0, 100], [TRACK_INSET, width - TRACK_INSET]);
        const frontBar = renderBar('fork', frontPct, getX);
        const bars = rearPct === null ? [frontBar] : [frontBar, renderBar('shock', rearPct, getX)];
        const axisY = bars.length * ROW_HEIGHT;
        const ticks = TICK_PERCENTAGES.map((percentage) => renderTick(percentage, axisY, getX));
        const height = axisY + AXIS_HEIGHT;
        const html = renderHtml`<svg width="${width}" height="${height}" font-size="9"
            fill="${PRINT_COLORS.textMuted}">${bars}${ticks}</svg>`;
        return [{ height, html }];
    };
}
