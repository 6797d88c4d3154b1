import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';

interface ChartCanvasProps {
    /** Spoken in place of the chart. */
    summary: string;
    height: number;
    renderChart: (width: number) => ReactNode;
}

export function ChartCanvas({ summary, height, renderChart }: ChartCanvasProps): ReactElement {
    const { width, onLayout } = useLayoutWidth();
    return (
        <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
            {width > 0 && (
                <Svg width={width} height={height}>
                    {renderChart(width)}
                </Svg>
            )}
        </View>
    );
}
