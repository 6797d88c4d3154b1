import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { DoubleTapOverlay } from './DoubleTapOverlay';
import { layoutStyles } from './layoutStyles';

interface ModalUnderlayProps {
    isCovered: boolean;
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** Hides its children from screen readers while a ModalOverlay covers them. */
export function ModalUnderlay({ isCovered, children, style }: ModalUnderlayProps): ReactElement {
    const [wasCovered, setWasCovered] = useState(false);
    if (isCovered && !wasCovered) {
        setWasCovered(true);
    }
    return (
        <View
            aria-hidden={isCovered}
            // Toggling aria-hidden on a flattened view reparents its native children, which
            // destroys the fragment of every screen on Android.
            collapsable={false}
            style={[layoutStyles.fill, style]}
        >
            {children}
            {wasCovered && !isCovered && <DoubleTapOverlay />}
        </View>
    );
}
