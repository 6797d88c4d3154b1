import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT_VARIANTS, useFontScale, type ColorRole } from '../../theme';
import { preventUnitWrap } from '../../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';

interface IconNoteProps {
    icon: IconName;
    text: string;
    color?: ColorRole;
}

export function IconNote({ icon, text, color = 'textMuted' }: IconNoteProps): ReactElement {
    const lineHeight = TEXT_VARIANTS.bodySmall.lineHeight * useFontScale();
    return (
        <View style={layoutStyles.row}>
            <View style={[styles.icon, { minHeight: lineHeight }]}>
                <Icon name={icon} color={color} size={18} />
            </View>
            <AppText variant="bodySmall" color={color} style={layoutStyles.fill}>
                {preventUnitWrap(text)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({ icon: { alignSelf: 'flex-start', justifyContent: 'center' } });
