import type { ReactElement } from 'react';
import { Circle, G, Line, Polyline } from 'react-native-svg';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { END_POSITIONS, type BikeEnd } from '../../models/component';
import { formatSagPct, type SagReading } from '../../models/sag';
import { END_COLORS, usePalette } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { createLinearScale } from '../../utils/scale';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { ChartCanvas } from '../common/ChartCanvas';
import { ChartLabel } from '../common/ChartLabel';

const MAX_READING_COUNT = 20;
const PLOT = { left: 50, right: 6, top: 36, bottom: 136 };
const CHART_HEIGHT = 164;
const LEGEND_ITEM_WIDTH = 84;

interface Series {
    end: BikeEnd;
    samples: { readingIndex: number; sagPct: number }[];
}

/** `readings` is newest first. Renders nothing for fewer than two. */
export function SagTrendCard({ readings }: { readings: SagReading[] }): ReactElement | null {
    const palette = usePalette();
    const now = useCurrentTime();
    const plottedReadings = readings.slice(0, MAX_READING_COUNT).reverse();
    const [oldest, newest] = [plottedReadings.at(0), plottedReadings.at(-1)];
    if (!oldest || !newest || oldest === newest) {
        return null;
    }

    const allSeries = [
        createSeries('fork', plottedReadings),
        createSeries('shock', plottedReadings),
    ].filter(({ samples }) => samples.length > 0);
    const percentages = allSeries.flatMap(({ samples }) => samples.map(({ sagPct }) => sagPct));
    // Even bounds give the middle grid line a whole percentage.
    const minPct = Math.max(0, Math.floor((Math.min(...percentages) - 1) / 2) * 2);
    const maxPct = Math.min(100, Math.ceil((Math.max(...percentages) + 1) / 2) * 2);
    const scaleY = createLinearScale([minPct, maxPct], [PLOT.bottom, PLOT.top]);

    const renderChart = (width: number): ReactElement => {
        const right = width - PLOT.right;
        const scaleX = createLinearScale([0, plottedReadings.length - 1], [PLOT.left, right]);
        return (
            <>
                {[minPct, (minPct + maxPct) / 2, maxPct].map((gridPct) => (
                    <G key={gridPct}>
                        <Line
                            x1={PLOT.left}
                            x2={right}
                            y1={scaleY(gridPct)}
                            y2={scaleY(gridPct)}
                            stroke={palette.border}
                        />
                        <ChartLabel text={`${gridPct}%`} x={0} y={scaleY(gridPct)} anchor="start" />
                    </G>
                ))}
                {allSeries.map(({ end, samples }, seriesIndex) => {
                    const legendX = PLOT.left + seriesIndex * LEGEND_ITEM_WIDTH;
                    return (
                        <G key={end}>
                            <SeriesLine end={end} points={[[legendX, 10]]} />
                            <ChartLabel
                                text={END_POSITIONS[end]}
                                x={legendX + 12}
                                y={10}
                                anchor="start"
                            />
                            <SeriesLine
                                end={end}
                                points={samples.map(({ readingIndex, sagPct }) => [
                                    scaleX(readingIndex),
                                    scaleY(sagPct),
                                ])}
                            />
                        </G>
                    );
                })}
                <ChartLabel
                    text={formatShortDate(oldest.takenAt, now)}
                    x={PLOT.left}
                    y={PLOT.bottom + 18}
                    anchor="start"
                />
                <ChartLabel
                    text={formatShortDate(newest.takenAt, now)}
                    x={width}
                    y={PLOT.bottom + 18}
                    anchor="end"
                />
            </>
        );
    };

    return (
        <Card>
            <CardHeader title="Trend" detail={`Last ${plottedReadings.length} readings`} />
            <ChartCanvas
                summary={`Sag trend, oldest first. ${allSeries.map(summarizeSeries).join(' ')}`}
                height={CHART_HEIGHT}
                renderChart={renderChart}
            />
        </Card>
    );
}

/** Front points are filled and rear points hollow, so that colour is not the only signal. */
function SeriesLine({
    end,
    points,
}: {
    end: BikeEnd;
    points: [x: number, y: number][];
}): ReactElement {
    const palette = usePalette();
    const color = palette[END_COLORS[end]];
    return (
        <G stroke={color} strokeWidth={2.5} strokeLinejoin="round">
            <Polyline points={points.join(' ')} fill="none" />
            {points.map(([x, y]) => (
                <Circle
                    key={x}
                    cx={x}
                    cy={y}
                    r={4}
                    fill={end === 'fork' ? color : palette.surface}
                />
            ))}
        </G>
    );
}

function createSeries(end: BikeEnd, readings: SagReading[]): Series {
    const samples = readings.flatMap(({ frontPct, rearPct }, readingIndex) => {
        const sagPct = end === 'fork' ? frontPct : rearPct;
        return sagPct === null ? [] : { readingIndex, sagPct };
    });
    return { end, samples };
}

function summarizeSeries({ end, samples }: Series): string {
    return `${END_POSITIONS[end]}: ${samples.map(({ sagPct }) => formatSagPct(sagPct)).join(', ')}.`;
}
