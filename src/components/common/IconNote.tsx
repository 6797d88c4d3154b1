import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface IconNoteProps {
    icon: IconName;
    text: string;
    color?: ColorRole;
}

export function IconNote({ icon, text, color = 'textMuted' }: IconNoteProps): ReactElement {
    return (
        <View style={layoutStyles.row}>
            <Icon name={icon} color={color} size={18} />
            <AppText variant="bodySmall" color={color} style={layoutStyles.fill}>
                {text}
            </AppText>
        </View>
    );
}
