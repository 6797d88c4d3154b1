import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SPACE } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    /** Actions at the trailing edge. */
    children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
    const navigation = useNavigation();
    return (
        <View style={styles.header}>
            <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
            <View style={[layoutStyles.fill, !children && styles.trailingTitles]}>
                <AppText role="heading" variant="subheading" numberOfLines={1}>
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="caption" color="textMuted" numberOfLines={1}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
            {children}
        </View>
    );
}

export function HeaderTextButton({
    label,
    onPress,
}: {
    label: string;
    onPress: () => void;
}): ReactElement {
    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.textButton}>
            <AppText variant="label" color="accentText">
                {label}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    trailingTitles: { paddingRight: SPACE.sm + 2 },
    textButton: { justifyContent: 'center', paddingHorizontal: SPACE.sm + 2 },
    header: {
        minHeight: HEADER_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.xs,
        paddingHorizontal: SPACE.xs + 2,
        paddingVertical: SPACE.xs,
    },
});
