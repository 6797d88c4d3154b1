import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { END_POSITIONS, type BikeEnd } from '../../models/component';
import { findSagDifference, formatSagDifference, type SagPercentages } from '../../models/sag';
import { END_COLORS, TEXT_VARIANTS, useIsNarrowScreen } from '../../theme';
import { UNSET_TEXT } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { layoutStyles } from '../common/layoutStyles';
import { SagBarChart } from './SagBarChart';

interface SagResultCardProps extends SagPercentages {
    hasRear: boolean;
}

export function SagResultCard({ hasRear, ...percentages }: SagResultCardProps): ReactElement {
    return (
        <Card>
            <View style={styles.percentages}>
                <EndPercentage end="fork" sagPct={percentages.frontPct} />
                {hasRear && <EndPercentage end="shock" sagPct={percentages.rearPct} />}
            </View>
            <SagBarChart {...percentages} hasRear={hasRear} />
            {hasRear && (
                <>
                    <Divider />
                    <View style={layoutStyles.row}>
                        <View style={layoutStyles.fill}>
                            <AppText variant="bodyStrong">Difference</AppText>
                            <AppText variant="caption" color="textMuted">
                                Front minus rear, in points
                            </AppText>
                        </View>
                        <AppText variant="heading" isNumeric>
                            {formatSagDifference(findSagDifference(percentages))}
                        </AppText>
                    </View>
                </>
            )}
        </Card>
    );
}

function EndPercentage({ end, sagPct }: { end: BikeEnd; sagPct: number | null }): ReactElement {
    // Both ends must fit on one line: a wrap would move the input that is being edited.
    const variant = useIsNarrowScreen() ? 'title' : 'display';
    // A nested text's line height applies to the whole line on Android.
    const { lineHeight } = TEXT_VARIANTS[variant];
    return (
        <View style={layoutStyles.fill}>
            <AppText variant="overline" color={END_COLORS[end]}>
                {END_POSITIONS[end]}
            </AppText>
            <AppText variant={variant} isNumeric maxFontSizeMultiplier={1}>
                {sagPct?.toFixed(1) ?? UNSET_TEXT}
                <AppText variant="heading" maxFontSizeMultiplier={1} style={{ lineHeight }}>
                    {sagPct === null ? ' ' : '%'}
                </AppText>
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({ percentages: { flexDirection: 'row' } });
