import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusCount } from '../../hooks/useFocusCount';
import {
    defineStyles,
    FontScaleLimitContext,
    LIMITED_FONT_SCALE,
    SCREEN_GUTTER,
    SPACE,
} from '../../theme';
import { DoubleTapOverlay } from './DoubleTapOverlay';
import { layoutStyles } from './layoutStyles';
import { ModalUnderlay } from './ModalUnderlay';

interface ScreenLayoutProps {
    header?: ReactNode;
    children: ReactNode;
    /** Pinned above the safe area and the keyboard. */
    footer?: ReactNode;
    /** An open sheet. The rest of the screen is hidden from screen readers meanwhile. */
    sheet?: ReactNode;
    /** True for the root screen of a tab, where the tab bar occupies the bottom inset. */
    hasTabBar?: boolean;
}

/** The height of the footer while it rests on the keyboard. */
export const FooterHeightContext = createContext(0);

export function ScreenLayout({
    header,
    children,
    footer,
    sheet,
    hasTabBar,
}: ScreenLayoutProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const focusCount = useFocusCount();
    const [footerHeight, setFooterHeight] = useState(0);
    const bottomInset = hasTabBar ? 0 : insets.bottom;
    return (
        <View style={styles.screen}>
            <ModalUnderlay
                isCovered={Boolean(sheet)}
                style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
            >
                <FontScaleLimitContext value={LIMITED_FONT_SCALE}>{header}</FontScaleLimitContext>
                <View style={layoutStyles.fill}>
                    <FooterHeightContext value={footer ? footerHeight : 0}>
                        <View style={layoutStyles.fill}>{children}</View>
                    </FooterHeightContext>
                    {footer ? (
                        <KeyboardStickyView offset={{ opened: bottomInset }}>
                            <View
                                style={styles.footer}
                                onLayout={(event) =>
                                    setFooterHeight(event.nativeEvent.layout.height)
                                }
                            >
                                <FontScaleLimitContext value={LIMITED_FONT_SCALE}>
                                    {footer}
                                </FontScaleLimitContext>
                            </View>
                        </KeyboardStickyView>
                    ) : null}
                    {!hasTabBar && <DoubleTapOverlay key={focusCount} />}
                </View>
            </ModalUnderlay>
            {sheet}
        </View>
    );
}

const useStyles = defineStyles((palette) => ({
    screen: { flex: 1, backgroundColor: palette.background },
    footer: {
        gap: SPACE.sm,
        paddingHorizontal: SCREEN_GUTTER,
        paddingVertical: SPACE.md,
        borderTopWidth: 1,
        borderTopColor: palette.surfaceRaised,
        backgroundColor: palette.background,
    },
}));
