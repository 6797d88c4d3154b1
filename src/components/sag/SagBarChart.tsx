import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import { findSagDifference, type SagPercentages } from '../../models/sag';
import { usePalette } from '../../theme';
import { createRange } from '../../utils/arrays';
import { joinParts } from '../../utils/text';
import { ChartCanvas } from '../common/ChartCanvas';
import { ChartLabel } from '../common/ChartLabel';
import { MARKER_WIDTH, SagBar, TRACK_X } from './SagBar';

const REGULAR_SIZE = { barHeight: 30, rowHeight: 46, axisHeight: 28 };
const COMPACT_SIZE = { barHeight: 16, rowHeight: 26, axisHeight: 0 };
const TICK_PERCENTAGES = createRange(0, 20).map((tickIndex) => tickIndex * 5);

interface SagBarChartProps extends SagPercentages {
    hasRear: boolean;
    isCompact?: boolean;
}

export function SagBarChart({
    frontPct,
    rearPct,
    hasRear,
    isCompact,
}: SagBarChartProps): ReactElement {
    const { barHeight, rowHeight, axisHeight } = isCompact ? COMPACT_SIZE : REGULAR_SIZE;
    const barsHeight = rowHeight * (hasRear ? 2 : 1);
    return (
        <ChartCanvas
            summary={summarizeSag({ frontPct, rearPct }, hasRear)}
            height={barsHeight + axisHeight}
            renderChart={(width) => {
                const trackWidth = width - TRACK_X - MARKER_WIDTH / 2;
                const barSize = { width: trackWidth, height: barHeight };
                return (
                    <>
                        <SagBar end="fork" sagPct={frontPct} centerY={rowHeight / 2} {...barSize} />
                        {hasRear && (
                            <SagBar
                                end="shock"
                                sagPct={rearPct}
                                centerY={rowHeight * 1.5}
                                {...barSize}
                            />
                        )}
                        {!isCompact && <PercentageAxis y={barsHeight} width={trackWidth} />}
                    </>
                );
            }}
        />
    );
}

function PercentageAxis({ y, width }: { y: number; width: number }): ReactElement[] {
    const palette = usePalette();
    return TICK_PERCENTAGES.map((percentage) => {
        const x = TRACK_X + (width * percentage) / 100;
        const isMajor = percentage % 25 === 0;
        const isLast = percentage === 100;
        return (
            <G key={percentage}>
                <Line x1={x} x2={x} y1={y} y2={y + (isMajor ? 8 : 4)} stroke={palette.textMuted} />
                {isMajor && (
                    <ChartLabel
                        text={isLast ? '100%' : String(percentage)}
                        x={isLast ? x + 2 : x}
                        y={y + 19}
                        anchor={isLast ? 'end' : 'middle'}
                    />
                )}
            </G>
        );
    });
}

function summarizeSag(percentages: SagPercentages, hasRear: boolean): string {
    const describePct = (sagPct: number | null): string =>
        sagPct === null ? 'not measured' : `${sagPct.toFixed(1)} percent`;
    const difference = findSagDifference(percentages);
    return joinParts(
        [
            `Sag chart. Front ${describePct(percentages.frontPct)}`,
            hasRear && `rear ${describePct(percentages.rearPct)}`,
            difference !== null &&
                `difference ${difference.toFixed(1).replace('-', 'minus ')} points`,
        ],
        ', ',
    );
}
