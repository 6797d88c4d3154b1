import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, RADIUS, SCREEN_GUTTER, SPACE } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { ListRow, type ListRowProps } from './ListRow';
import { ModalOverlay } from './ModalOverlay';

const MAX_HEIGHT_RATIO = 0.85;

interface SheetProps {
    title: string;
    subtitle?: string;
    onClose: () => void;
    children: ReactNode;
}

/** Opens when it mounts. Pass it to the `sheet` prop of ScreenLayout. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    return (
        <ModalOverlay role="dialog" label={title} onDismiss={onClose}>
            <BottomSheet
                // By default the sheet is one adjustable element, which hides its rows from VoiceOver.
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                enablePanDownToClose
                maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
                onClose={onClose}
                backgroundComponent={SheetBackground}
                handleComponent={SheetHandle}
            >
                <BottomSheetScrollView>
                    <View style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
                        <View style={[layoutStyles.row, styles.header]}>
                            <View style={layoutStyles.fill}>
                                <AppText role="heading" variant="heading">
                                    {title}
                                </AppText>
                                {subtitle ? (
                                    <AppText variant="bodySmall" color="textMuted">
                                        {subtitle}
                                    </AppText>
                                ) : null}
                            </View>
                            <IconButton
                                icon="close"
                                label="Close"
                                color="textMuted"
                                onPress={onClose}
                            />
                        </View>
                        {children}
                    </View>
                </BottomSheetScrollView>
            </BottomSheet>
        </ModalOverlay>
    );
}

export function SheetOption(props: ListRowProps): ReactElement {
    return <ListRow iconColor="accentText" backgroundColor="background" {...props} />;
}

function SheetBackground(): ReactElement {
    return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
    return <View style={useStyles().handle} />;
}

const useStyles = defineStyles((palette) => ({
    background: {
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: palette.surface,
    },
    handle: {
        width: 36,
        height: 4,
        alignSelf: 'center',
        marginVertical: SPACE.md,
        borderRadius: RADIUS.pill,
        backgroundColor: palette.border,
    },
    header: { alignItems: 'flex-start' },
    content: { gap: SPACE.md, paddingHorizontal: SCREEN_GUTTER },
}));
