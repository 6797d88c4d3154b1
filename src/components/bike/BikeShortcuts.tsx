import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, SPACE, TOUCH_TARGET } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';

interface Shortcut {
    label: string;
    icon: IconName;
    onPress: () => void;
}

export function BikeShortcuts({ shortcuts }: { shortcuts: Shortcut[] }): ReactElement {
    const styles = useStyles();
    return (
        <View style={layoutStyles.wrappingRow}>
            {shortcuts.map(({ label, icon, onPress }) => (
                <Touchable key={label} aria-label={label} onPress={onPress} style={styles.shortcut}>
                    <Icon name={icon} color="accentText" size={20} />
                    <AppText variant="label">{label}</AppText>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    shortcut: {
        minWidth: '29%',
        minHeight: TOUCH_TARGET.large,
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.xs + 2,
        paddingHorizontal: SPACE.sm,
        borderRadius: RADIUS.card,
        backgroundColor: palette.surfaceRaised,
    },
}));
