import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
    defineStyles,
    FONT_FAMILY,
    RADIUS,
    SPACE,
    TOUCH_TARGET,
    usePalette,
    type ColorRole,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    icon?: IconName;
    trailingIcon?: IconName;
    isDisabled?: boolean;
    isBusy?: boolean;
    style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
    primary: 'accentForeground',
    secondary: 'text',
    danger: 'danger',
};

export function Button({
    label,
    onPress,
    variant = 'primary',
    icon,
    trailingIcon,
    isDisabled = false,
    isBusy = false,
    style,
}: ButtonProps): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    const hasGradient = variant === 'primary' && !isDisabled;
    const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled}
            onPress={onPress}
            style={[
                styles.button,
                hasGradient && styles.glow,
                isDisabled && variant === 'secondary' && styles.outline,
                style,
            ]}
        >
            {hasGradient && (
                <LinearGradient
                    colors={[palette.accent, palette.accentGradientEnd]}
                    start={{ x: 0, y: 0 }}
                    end={{ x: 1, y: 0 }}
                    style={[StyleSheet.absoluteFill, styles.gradient]}
                />
            )}
            {isBusy && <ActivityIndicator color={palette[color]} aria-hidden />}
            {icon && !isBusy && <Icon name={icon} color={color} size={22} />}
            <AppText
                variant="bodyStrong"
                color={color}
                isCentered
                style={[layoutStyles.shrink, variant === 'primary' && styles.primaryLabel]}
            >
                {label}
            </AppText>
            {trailingIcon && <Icon name={trailingIcon} color={color} size={22} />}
        </Touchable>
    );
}

const useStyles = defineStyles((palette) => ({
    button: {
        minHeight: TOUCH_TARGET.large,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.sm,
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.sm,
        borderRadius: RADIUS.button,
        backgroundColor: palette.surfaceRaised,
    },
    glow: { backgroundColor: palette.accent, boxShadow: '0 6px 18px rgba(247, 162, 27, 0.24)' },
    outline: { borderWidth: 1, borderColor: palette.border, backgroundColor: 'transparent' },
    gradient: { borderRadius: RADIUS.button },
    primaryLabel: {
        fontFamily: FONT_FAMILY.extraBold,
        letterSpacing: 1,
        textTransform: 'uppercase',
    },
}));
