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
}

export function TextButton({
    label,
    onPress,
    accessibilityLabel = label,
    icon,
    color = 'accentText',
}: TextButtonProps): ReactElement {
    return (
        <Touchable
            aria-label={accessibilityLabel}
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
