import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface TextButtonProps {
    label: string;
    onPress: () => void;
    /** Replaces `label` for screen readers where the label alone is ambiguous. */
    accessibilityLabel?: string;
    icon?: IconName;
    color?: ColorRole;
    /** False keeps the press when an ancestor's pan responder requests the touch. */
    isCancelable?: boolean;
}

export function TextButton({
    label,
    onPress,
    accessibilityLabel = label,
    icon,
    color = 'accentText',
    isCancelable,
}: TextButtonProps): ReactElement {
    return (
        <Touchable
            aria-label={accessibilityLabel}
            cancelable={isCancelable}
            onPress={onPress}
            style={[layoutStyles.row, styles.button]}
        >
            {icon && <Icon name={icon} color={color} size={20} />}
            <AppText variant="label" color={color} style={layoutStyles.shrink}>
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({ button: { maxWidth: '100%', justifyContent: 'center' } });
