import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET, useIsLargeText } from '../../theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

interface SectionHeaderProps {
    title: string;
    action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
    const isLargeText = useIsLargeText();
    return (
        <View
            style={[layoutStyles.spreadRow, styles.header, isLargeText && styles.largeTextHeader]}
        >
            <AppText
                role="heading"
                variant="overline"
                color="textMuted"
                style={layoutStyles.shrink}
            >
                {title}
            </AppText>
            {action}
        </View>
    );
}

const styles = StyleSheet.create({
    // The action's touch target extends into the gaps between cards.
    header: {
        minHeight: TOUCH_TARGET.regular,
        alignContent: 'center',
        marginTop: -SPACE.xs,
        marginBottom: -SPACE.md,
    },
    largeTextHeader: { marginTop: SPACE.sm, marginBottom: -SPACE.xs },
});
