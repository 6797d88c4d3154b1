import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
    defineStyles,
    FontScaleLimitContext,
    LIMITED_FONT_SCALE,
    RADIUS,
    SPACE,
} from '../../theme';
import { ModalOverlay, type ModalOverlayProps } from '../common/ModalOverlay';

interface DialogFrameProps extends Omit<ModalOverlayProps, 'style'> {
    /** Stays visible while `children` scroll. */
    footer?: ReactNode;
}

export function DialogFrame({ children, footer, ...overlayProps }: DialogFrameProps): ReactElement {
    const styles = useStyles();
    return (
        <ModalOverlay {...overlayProps} style={styles.overlay}>
            <View style={styles.dialog}>
                <ScrollView
                    style={styles.body}
                    contentContainerStyle={styles.content}
                    alwaysBounceVertical={false}
                    persistentScrollbar
                >
                    {children}
                </ScrollView>
                {footer && (
                    <View style={styles.footer}>
                        <FontScaleLimitContext value={LIMITED_FONT_SCALE}>
                            {footer}
                        </FontScaleLimitContext>
                    </View>
                )}
            </View>
        </ModalOverlay>
    );
}

const useStyles = defineStyles((palette) => ({
    overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
    dialog: {
        width: '100%',
        maxWidth: 350,
        maxHeight: '85%',
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: RADIUS.sheet,
        backgroundColor: palette.surface,
    },
    body: { flexGrow: 0 },
    content: { gap: SPACE.md, padding: SPACE.xl },
    footer: {
        gap: SPACE.sm,
        paddingHorizontal: SPACE.xl,
        paddingVertical: SPACE.lg,
        borderTopWidth: 1,
        borderTopColor: palette.surfaceRaised,
    },
}));
