import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, usePalette, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ColorRole;
    backgroundColor?: ColorRole;
    isBusy?: boolean;
    /** False keeps the press when an ancestor's pan responder requests the touch. */
    isCancelable?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    color = 'text',
    backgroundColor,
    isBusy = false,
    isCancelable,
}: IconButtonProps): ReactElement {
    const palette = usePalette();
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            cancelable={isCancelable}
            onPress={onPress}
            style={[
                styles.button,
                backgroundColor && { backgroundColor: palette[backgroundColor] },
            ]}
        >
            {isBusy ? (
                <ActivityIndicator color={palette[color]} aria-hidden />
            ) : (
                <Icon name={icon} color={color} />
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
});
