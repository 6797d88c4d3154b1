import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../../theme';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 4;
const MAX_TAP_DISTANCE = 20;
const TIMING = { duration: ANIMATION_DURATION_MS };

/** Keeps the edges of the scaled content outside the frame. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
    'worklet';
    const maxOffset = (frameLength * (scale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomView({ children }: { children: ReactNode }): ReactElement {
    const frameSize = useSharedValue({ width: 0, height: 0 });
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);

    const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
        scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    });
    const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
        offsetX.set(clampOffset(offsetX.get() + changeX, frameSize.get().width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, frameSize.get().height, scale.get()));
    });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(() => {
            scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, TIMING));
            offsetX.set(withTiming(0, TIMING));
            offsetY.set(withTiming(0, TIMING));
        });

    const zoomStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: clampOffset(offsetX.get(), frameSize.get().width, scale.get()) },
            { translateY: clampOffset(offsetY.get(), frameSize.get().height, scale.get()) },
            { scale: scale.get() },
        ],
    }));

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
            <View
                style={styles.frame}
                onLayout={(event) => frameSize.set(event.nativeEvent.layout)}
            >
                <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, overflow: 'hidden' },
    content: { flex: 1, pointerEvents: 'none' },
});
