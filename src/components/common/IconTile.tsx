import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, RADIUS, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
    icon: IconName;
    color?: ColorRole;
}

export function IconTile({ icon, color }: IconTileProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.tile, color === 'accentText' && styles.accentTile]}>
            <Icon name={icon} color={color} size={22} />
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    tile: {
        width: 44,
        height: 44,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.input,
        backgroundColor: palette.surfaceRaised,
    },
    accentTile: { backgroundColor: palette.accentSurface },
}));
