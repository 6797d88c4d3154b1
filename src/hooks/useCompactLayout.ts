import { useEffect, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import {
    KeyboardEvents,
    useKeyboardState,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

const MIN_REGULAR_WINDOW_HEIGHT = 560;

interface CompactLayout {
    /** True while the keyboard is open, and in a short window such as a split screen. */
    isCompact: boolean;
    /** For the screen's ScrollContent. */
    scrollProps: { ref: RefObject<KeyboardAwareScrollViewRef | null>; isKeyboardAware: boolean };
}

export function useCompactLayout(): CompactLayout {
    const ref = useRef<KeyboardAwareScrollViewRef>(null);
    const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
    const [isKeyboardSettled, setIsKeyboardSettled] = useState(false);
    const { height } = useWindowDimensions();

    useEffect(() => {
        const subscriptions = [
            KeyboardEvents.addListener('keyboardDidShow', () => setIsKeyboardSettled(true)),
            KeyboardEvents.addListener('keyboardDidHide', () => setIsKeyboardSettled(false)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    // The scroll view measures an input when it gains focus, before the compact layout moves it.
    // Scrolling is therefore deferred until the input can be measured again.
    useEffect(() => {
        if (isKeyboardSettled) {
            ref.current?.assureFocusedInputVisible();
        }
    }, [isKeyboardSettled]);

    return {
        isCompact: isKeyboardVisible || height < MIN_REGULAR_WINDOW_HEIGHT,
        scrollProps: { ref, isKeyboardAware: isKeyboardSettled },
    };
}
