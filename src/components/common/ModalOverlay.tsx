import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
    Keyboard,
    Pressable,
    StyleSheet,
    View,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { defineStyles } from '../../theme';
import { DoubleTapOverlay } from './DoubleTapOverlay';

export interface ModalOverlayProps {
    role: 'dialog' | 'alertdialog';
    label: string;
    onDismiss: () => void;
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** An in-tree overlay. A native modal would cover toasts and block the share sheet. */
export function ModalOverlay({
    role,
    label,
    onDismiss,
    children,
    style,
}: ModalOverlayProps): ReactElement {
    const styles = useStyles();
    useHardwareBack(onDismiss);
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <View role={role} aria-label={label} style={[StyleSheet.absoluteFill, style]}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onDismiss}
                style={[StyleSheet.absoluteFill, styles.backdrop]}
            />
            {children}
            <DoubleTapOverlay />
        </View>
    );
}

const useStyles = defineStyles((palette) => ({ backdrop: { backgroundColor: palette.backdrop } }));
