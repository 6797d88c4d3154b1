import { useEffect, type ReactElement } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Rect } from 'react-native-svg';
import { END_INITIALS, type BikeEnd } from '../../models/component';
import { ANIMATION_DURATION_MS, END_COLORS, usePalette } from '../../theme';
import { ChartLabel } from '../common/ChartLabel';

export const TRACK_X = 20;
export const MARKER_WIDTH = 6;

const MARKER_OVERHANG = 4;
const CORNER_RADIUS = 6;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface SagBarProps {
    end: BikeEnd;
    sagPct: number | null;
    centerY: number;
    width: number;
    height: number;
}

export function SagBar({ end, sagPct, centerY, width, height }: SagBarProps): ReactElement {
    const palette = usePalette();
    const targetWidth = (width * (sagPct ?? 0)) / 100;
    const fillWidth = useSharedValue(targetWidth);

    useEffect(() => {
        // withTiming skips the animation when the system's reduced motion setting is on.
        fillWidth.set(withTiming(targetWidth, { duration: ANIMATION_DURATION_MS }));
    }, [fillWidth, targetWidth]);

    const fillProps = useAnimatedProps(() => ({ width: fillWidth.get() }));
    const markerProps = useAnimatedProps(() => ({
        x: TRACK_X + fillWidth.get() - MARKER_WIDTH / 2,
    }));
    const bar = { x: TRACK_X, y: centerY - height / 2, height, rx: CORNER_RADIUS };
    return (
        <>
            <ChartLabel text={END_INITIALS[end]} x={0} y={centerY} anchor="start" />
            <Rect {...bar} width={width} fill={palette.surfaceRaised} />
            <AnimatedRect {...bar} animatedProps={fillProps} fill={palette[END_COLORS[end]]} />
            <AnimatedRect
                animatedProps={markerProps}
                y={bar.y - MARKER_OVERHANG}
                width={MARKER_WIDTH}
                height={height + 2 * MARKER_OVERHANG}
                rx={MARKER_WIDTH / 2}
                fill={palette.text}
                opacity={sagPct === null ? 0 : 1}
            />
        </>
    );
}
