import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEADER_HEIGHT, SCREEN_GUTTER, SPACE } from '../../theme';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';

interface TabHeaderProps {
    title: string;
    children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
    return (
        <View style={[layoutStyles.spreadRow, styles.header]}>
            <AppText role="heading" variant="title">
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: HEADER_HEIGHT,
        alignContent: 'center',
        paddingHorizontal: SCREEN_GUTTER,
        paddingVertical: SPACE.sm,
    },
});
