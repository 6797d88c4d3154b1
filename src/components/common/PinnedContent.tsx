import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimitContext, LIMITED_FONT_SCALE, SCREEN_GUTTER, SPACE } from '../../theme';

/** Content that stays fixed between a screen's header and its scrolling area. */
export function PinnedContent({ children }: { children: ReactNode }): ReactElement {
    return (
        <View style={styles.container}>
            <FontScaleLimitContext value={LIMITED_FONT_SCALE}>{children}</FontScaleLimitContext>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: SPACE.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACE.xs },
});
