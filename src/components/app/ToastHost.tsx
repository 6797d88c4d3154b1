import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { hideToast, type ToastOptions } from '../../hooks/toasts';
import {
    defineStyles,
    FontScaleLimitContext,
    HEADER_HEIGHT,
    LIMITED_FONT_SCALE,
    RADIUS,
    SCREEN_GUTTER,
    SPACE,
} from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layoutStyles } from '../common/layoutStyles';
import { TextButton } from '../common/TextButton';

type ToastParams = ToastConfigParams<ToastOptions>;

const TOAST_CONFIG: ToastConfig = {
    success: (params: ToastParams) => <ToastCard {...params} />,
    error: (params: ToastParams) => <ToastCard {...params} />,
};

export function ToastHost(): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <FontScaleLimitContext value={LIMITED_FONT_SCALE}>
            <Toast config={TOAST_CONFIG} topOffset={insets.top + HEADER_HEIGHT} />
        </FontScaleLimitContext>
    );
}

function ToastCard({ type, text1, isVisible, props }: ToastParams): ReactElement | null {
    const styles = useStyles();
    // The library keeps a hidden toast mounted off screen, where a screen reader would find it.
    if (!isVisible) {
        return null;
    }
    const isError = type === 'error';
    return (
        <View
            style={[layoutStyles.row, styles.card, isError ? styles.errorCard : styles.successCard]}
        >
            <Icon
                name={isError ? 'error' : 'check-circle'}
                color={isError ? 'danger' : 'accentText'}
            />
            <AppText variant="label" style={styles.message}>
                {text1}
            </AppText>
            {/* The library's swipe handler captures a touch that moves by more than 2 pt. */}
            {props.onRetry && (
                <TextButton label="Retry" isCancelable={false} onPress={props.onRetry} />
            )}
            {isError && (
                <IconButton
                    icon="close"
                    label="Dismiss"
                    color="textMuted"
                    isCancelable={false}
                    onPress={hideToast}
                />
            )}
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    card: {
        minHeight: 52,
        alignSelf: 'stretch',
        marginHorizontal: SCREEN_GUTTER,
        paddingLeft: SPACE.lg,
        paddingRight: SPACE.xs,
        borderWidth: 1,
        borderRadius: RADIUS.card,
        backgroundColor: palette.surface,
        boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
    },
    errorCard: { borderColor: palette.danger },
    // Taps reach the header underneath.
    successCard: { borderColor: palette.accentBorder, pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: SPACE.md },
}));
