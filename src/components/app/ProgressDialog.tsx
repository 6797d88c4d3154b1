import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { defineStyles, RADIUS, SPACE, usePalette } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { layoutStyles } from '../common/layoutStyles';
import { ModalOverlay } from '../common/ModalOverlay';

export interface ProgressDialogProps {
    title: string;
    completedCount: number;
    /** Number of photos; 0 hides the bar. */
    totalCount: number;
}

/** Cannot be dismissed, by the backdrop or by Android's back button. */
export function ProgressDialog({
    title,
    completedCount,
    totalCount,
}: ProgressDialogProps): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    return (
        <ModalOverlay role="dialog" label={title} onDismiss={() => {}} style={styles.overlay}>
            <Card style={styles.dialog}>
                <View style={layoutStyles.row}>
                    <AppText role="heading" variant="subheading" style={layoutStyles.fill}>
                        {title}
                    </AppText>
                    <ActivityIndicator color={palette.accentText} aria-hidden />
                </View>
                {totalCount > 0 && (
                    <View
                        accessible
                        role="progressbar"
                        aria-label="Photos"
                        aria-valuemin={0}
                        aria-valuemax={totalCount}
                        aria-valuenow={completedCount}
                        style={styles.track}
                    >
                        <View
                            style={[
                                styles.fill,
                                { width: `${(completedCount / totalCount) * 100}%` },
                            ]}
                        />
                    </View>
                )}
                <AppText variant="bodySmall" color="textMuted" isNumeric>
                    {totalCount > 0 && `${completedCount} of ${formatCount(totalCount, 'photo')}. `}
                    Keep Stanchion open.
                </AppText>
            </Card>
        </ModalOverlay>
    );
}

const useStyles = defineStyles((palette) => ({
    overlay: { alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
    dialog: {
        width: '100%',
        maxWidth: 350,
        gap: SPACE.md,
        padding: SPACE.xl,
        borderColor: palette.border,
        borderRadius: RADIUS.sheet,
    },
    track: { borderRadius: RADIUS.pill, backgroundColor: palette.surfaceRaised },
    fill: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: palette.accentText },
}));
