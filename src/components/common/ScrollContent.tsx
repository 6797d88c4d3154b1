import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SCREEN_GUTTER, SPACE } from '../../theme';
import { FooterHeightContext } from './ScreenLayout';

// Distance from the caret to the footer: the rest of the field and one error line.
const CARET_CLEARANCE = 52;

interface ScrollContentProps {
    children: ReactNode;
    /** False suspends scrolling to the focused input. */
    isKeyboardAware?: boolean;
    ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function ScrollContent({
    children,
    isKeyboardAware,
    ref,
}: ScrollContentProps): ReactElement {
    const footerHeight = useContext(FooterHeightContext);
    return (
        <KeyboardAwareScrollView
            ref={ref}
            enabled={isKeyboardAware}
            bottomOffset={footerHeight + CARET_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        gap: SPACE.md,
        paddingHorizontal: SCREEN_GUTTER,
        paddingTop: SPACE.xs,
        paddingBottom: SPACE.lg,
    },
});
