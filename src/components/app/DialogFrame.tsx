import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { ModalOverlay, type ModalOverlayProps } from '../common/ModalOverlay';

export function DialogFrame({
    children,
    ...overlayProps
}: Omit<ModalOverlayProps, 'style'>): ReactElement {
    const styles = useStyles();
    return (
        <ModalOverlay {...overlayProps} style={styles.overlay}>
            <ScrollView
                style={styles.dialog}
                contentContainerStyle={styles.content}
                alwaysBounceVertical={false}
            >
                {children}
            </ScrollView>
        </ModalOverlay>
    );
}

const useStyles = defineStyles((palette) => ({
    overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
    dialog: {
        width: '100%',
        maxWidth: 350,
        maxHeight: '85%',
        flexGrow: 0,
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: RADIUS.sheet,
        backgroundColor: palette.surface,
    },
    content: { gap: SPACE.md, padding: SPACE.xl },
}));
