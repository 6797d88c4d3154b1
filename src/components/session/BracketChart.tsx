import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import type { BracketPoint } from '../../models/bracket';
import { formatFieldName, type SetupField } from '../../models/setupFields';
import { usePalette } from '../../theme';
import { formatQuantity } from '../../utils/quantity';
import { ChartCanvas } from '../common/ChartCanvas';
import { ChartLabel } from '../common/ChartLabel';
import { createBracketChartLayout, MARKER_RADIUS, PLOT, scaleRating } from './bracketChartLayout';

const GRID_RATINGS = [1, 3, 5];
const TICK_Y = PLOT.bottom + 24;
const CHARACTER_WIDTH = 6.5;

interface BracketChartProps {
    field: SetupField;
    points: BracketPoint[];
}

export function BracketChart({ field, points }: BracketChartProps): ReactElement {
    const palette = usePalette();

    function renderChart(width: number): ReactElement {
        const { ticks, markers, pendingRun } = createBracketChartLayout(field, points, width);
        return (
            <>
                {GRID_RATINGS.map((rating) => (
                    <G key={rating}>
                        <Line
                            x1={PLOT.left}
                            x2={width}
                            y1={scaleRating(rating)}
                            y2={scaleRating(rating)}
                            stroke={palette.border}
                        />
                        <ChartLabel text={String(rating)} x={4} y={scaleRating(rating)} />
                    </G>
                ))}
                {ticks.map(({ x, text }) => (
                    <ChartLabel key={x} text={text} x={x} y={TICK_Y} />
                ))}
                {pendingRun && (
                    <G>
                        <Line
                            x1={pendingRun.x}
                            x2={pendingRun.x}
                            y1={18}
                            y2={PLOT.bottom + 10}
                            stroke={palette.textMuted}
                            strokeDasharray="3 4"
                        />
                        <ChartLabel text={pendingRun.text} x={pendingRun.x} y={8} />
                    </G>
                )}
                {markers.map(({ x, y, text }) => {
                    const halfWidth = MARKER_RADIUS + ((text.length - 1) * CHARACTER_WIDTH) / 2;
                    return (
                        <G key={text}>
                            <Rect
                                x={x - halfWidth}
                                y={y - MARKER_RADIUS}
                                width={2 * halfWidth}
                                height={2 * MARKER_RADIUS}
                                rx={MARKER_RADIUS}
                                fill={palette.accent}
                                stroke={palette.surface}
                            />
                            <ChartLabel text={text} x={x} y={y} color="accentForeground" isBold />
                        </G>
                    );
                })}
            </>
        );
    }

    const pointSummaries = points.map(
        ({ run, value }) =>
            `Run ${run.index} at ${formatQuantity(value, field.unit)}: ${run.ratings?.overall ?? 'not rated'}.`,
    );
    return (
        <ChartCanvas
            summary={`Overall rating by ${formatFieldName(field)}. ${pointSummaries.join(' ')}`}
            height={TICK_Y + 8}
            renderChart={renderChart}
        />
    );
}
