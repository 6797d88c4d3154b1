import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFieldValue, type SetupField } from '../../models/setupFields';
import { isTypedField } from '../../models/setupInput';
import { SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { layoutStyles } from '../common/layoutStyles';
import { ClickTrack } from './ClickTrack';

interface StepperLabelsProps {
    field: SetupField;
    value: number | null;
    /** Omitted unless it differs from `value`; `null` if the baseline leaves the field unset. */
    baselineValue?: number | null;
}

export function StepperLabels({ field, value, baselineValue }: StepperLabelsProps): ReactElement {
    const baselineHint = baselineValue !== undefined && (
        <AppText
            variant="caption"
            color="accentText"
        >{`baseline ${formatFieldValue(field, baselineValue)}`}</AppText>
    );
    if (isTypedField(field)) {
        return (
            <>
                <AppText variant="bodyStrong">{field.label}</AppText>
                {baselineHint || (
                    <AppText variant="caption" color="textMuted">
                        Tap the value to type
                    </AppText>
                )}
            </>
        );
    }
    return (
        <>
            <View style={styles.titleRow}>
                <AppText variant="bodyStrong" style={layoutStyles.shrink}>
                    {field.label}
                </AppText>
                {baselineHint}
            </View>
            <AppText variant="caption" color="textMuted">
                {field.description}
            </AppText>
            {field.kind === 'clicks' && (
                <ClickTrack field={field} value={value} markedValue={baselineValue} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    titleRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: SPACE.xs + 2,
    },
});
