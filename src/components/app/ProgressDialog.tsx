import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { defineStyles, RADIUS, SPACE, usePalette } from '../../theme';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { layoutStyles } from '../common/layoutStyles';
import { DialogFrame } from './DialogFrame';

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
        <DialogFrame role="dialog" label={title} onDismiss={() => {}}>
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
                        style={[styles.fill, { width: `${(completedCount / totalCount) * 100}%` }]}
                    />
                </View>
            )}
            <AppText variant="bodySmall" color="textMuted" isNumeric>
                {totalCount > 0 && `${completedCount} of ${formatCount(totalCount, 'photo')}. `}
                Keep Stanchion open.
            </AppText>
        </DialogFrame>
    );
}

const useStyles = defineStyles((palette) => ({
    track: { borderRadius: RADIUS.pill, backgroundColor: palette.surfaceRaised },
    fill: { height: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: palette.accentText },
}));
