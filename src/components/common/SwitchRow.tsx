import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface SwitchRowProps {
    label: string;
    description?: string;
    accessibilityLabel?: string;
    value: boolean;
    onChange: (value: boolean) => void;
    style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, because the platform's control is under the minimum target size. */
export function SwitchRow({
    label,
    description,
    accessibilityLabel = label,
    value,
    onChange,
    style,
}: SwitchRowProps): ReactElement {
    const styles = useStyles();
    return (
        <Touchable
            role="switch"
            aria-label={accessibilityLabel}
            aria-checked={value}
            accessibilityHint={description}
            onPress={() => onChange(!value)}
            style={[styles.row, style]}
        >
            <View style={[styles.track, value && styles.activeTrack]}>
                <View style={[styles.thumb, value && styles.activeThumb]}>
                    {value && <Icon name="check" color="accent" size={14} />}
                </View>
            </View>
            <View style={layoutStyles.shrink}>
                <AppText variant="bodyStrong" color={value ? 'text' : 'textMuted'}>
                    {label}
                </AppText>
                {description ? (
                    <AppText variant="caption" color="textMuted">
                        {description}
                    </AppText>
                ) : null}
            </View>
        </Touchable>
    );
}

const useStyles = defineStyles((palette) => ({
    row: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
    track: {
        width: 46,
        padding: SPACE.xs,
        borderRadius: RADIUS.pill,
        backgroundColor: palette.border,
    },
    activeTrack: { alignItems: 'flex-end', backgroundColor: palette.accent },
    thumb: {
        width: 20,
        height: 20,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.pill,
        backgroundColor: palette.textMuted,
    },
    activeThumb: { backgroundColor: palette.accentForeground },
}));
