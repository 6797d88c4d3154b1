import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { usePalette, type ColorRole } from '../../theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
    name: IconName;
    color?: ColorRole;
    size?: number;
}

export function Icon({ name, color = 'text', size = 24 }: IconProps): ReactElement {
    const palette = usePalette();
    return <MaterialIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
