import type { BracketPoint } from '../../models/bracket';
import { MAX_RATING, MIN_RATING } from '../../models/ratings';
import { formatFieldValue, type SetupField } from '../../models/setupFields';
import { createRange } from '../../utils/arrays';
import { createLinearScale } from '../../utils/scale';

export const PLOT = { left: 20, top: 34, bottom: 110 };
export const MARKER_RADIUS = 11;

const X_INSET = 22;

export const scaleRating = createLinearScale([MIN_RATING, MAX_RATING], [PLOT.bottom, PLOT.top]);

interface PositionedLabel {
    x: number;
    text: string;
}

interface Marker extends PositionedLabel {
    y: number;
}

export interface BracketChartLayout {
    ticks: PositionedLabel[];
    markers: Marker[];
    /** The newest plotted run, if it has no overall rating yet. */
    pendingRun: PositionedLabel | null;
}

/** Tried values take precedence; for counts, the whole numbers between them fill the gaps. */
function selectTickValues(
    field: SetupField,
    triedValues: number[],
    domain: [number, number],
    scaleX: (value: number) => number,
): number[] {
    const isCount = field.unit.maxDecimalCount === 0;
    const minSpacing = isCount ? 24 : 38;
    const tickValues: number[] = [];
    for (const value of [...triedValues, ...(isCount ? createRange(...domain) : [])]) {
        if (
            tickValues.every(
                (tickValue) => Math.abs(scaleX(tickValue) - scaleX(value)) >= minSpacing,
            )
        ) {
            tickValues.push(value);
        }
    }
    return tickValues;
}

/** Runs that would hide each other's numbers share one marker, such as `1,5`. */
function mergeOverlappingMarkers(markers: Marker[]): Marker[] {
    const mergedMarkers: Marker[] = [];
    for (const marker of markers) {
        const overlapped = mergedMarkers.find(
            ({ x, y }) => y === marker.y && Math.abs(x - marker.x) < MARKER_RADIUS,
        );
        if (overlapped) {
            overlapped.text += `,${marker.text}`;
        } else {
            mergedMarkers.push({ ...marker });
        }
    }
    return mergedMarkers;
}

export function createBracketChartLayout(
    field: SetupField,
    points: BracketPoint[],
    width: number,
): BracketChartLayout {
    const values = points.map(({ value }) => value);
    const margin = field.step * field.unit.scale;
    const [lowestValue, highestValue] = [Math.min(...values), Math.max(...values)];
    const domain: [number, number] = [
        Math.max(field.minValue, lowestValue - margin),
        Math.max(highestValue, Math.min(field.maxValue, highestValue + margin)),
    ];
    const scaleX = createLinearScale(domain, [PLOT.left + X_INSET, width - X_INSET]);

    const markers = points.flatMap(({ run, value }) =>
        run.ratings?.overall
            ? { x: scaleX(value), y: scaleRating(run.ratings.overall), text: String(run.index) }
            : [],
    );
    const newestPoint = points.at(-1);
    return {
        ticks: selectTickValues(field, values, domain, scaleX).map((value) => ({
            x: scaleX(value),
            text: formatFieldValue(field, value),
        })),
        markers: mergeOverlappingMarkers(markers),
        pendingRun:
            newestPoint && !newestPoint.run.ratings?.overall
                ? { x: scaleX(newestPoint.value), text: `Run ${newestPoint.run.index}` }
                : null,
    };
}
