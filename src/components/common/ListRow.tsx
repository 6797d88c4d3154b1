import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useIsLargeText, usePalette, type ColorRole } from '../../theme';
import { preventUnitWrap } from '../../utils/text';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './layoutStyles';

export interface ListRowProps {
    icon: IconName;
    title: string;
    subtitle?: string;
    iconColor?: ColorRole;
    titleColor?: ColorRole;
    backgroundColor?: ColorRole;
    /** Without it, the row is static. */
    onPress?: () => void;
    /** Replaces the chevron. */
    trailing?: ReactNode;
}

export function ListRow({
    icon,
    title,
    subtitle,
    iconColor,
    titleColor,
    backgroundColor = 'surface',
    onPress,
    trailing,
}: ListRowProps): ReactElement {
    const palette = usePalette();
    const isLargeText = useIsLargeText();
    return (
        <Card
            onPress={onPress}
            style={[
                styles.row,
                isLargeText && styles.largeTextRow,
                { backgroundColor: palette[backgroundColor] },
            ]}
        >
            {!isLargeText && <IconTile icon={icon} color={iconColor} />}
            <View style={layoutStyles.fill}>
                <AppText variant="bodyStrong" color={titleColor}>
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="bodySmall" color="textMuted">
                        {preventUnitWrap(subtitle)}
                    </AppText>
                ) : null}
            </View>
            {trailing ?? (onPress && <Icon name="chevron-right" color="textMuted" />)}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        padding: SPACE.md,
    },
    largeTextRow: { paddingLeft: SPACE.lg },
});
