import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRateRun } from '../../hooks/useRateRun';
import { RATING_KEYS, RATING_LABELS } from '../../models/ratings';
import type { Run } from '../../models/run';
import { TOUCH_TARGET } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { layoutStyles } from '../common/layoutStyles';
import { TextButton } from '../common/TextButton';
import { RatingScale } from './RatingScale';

export function RatingsCard({ run }: { run: Run }): ReactElement {
    const rateRun = useRateRun();
    return (
        <Card style={styles.card}>
            <CardHeader title="Ratings" detail={run.ratings ? 'Saved as you tap' : 'Not rated'} />
            {RATING_KEYS.map((key) => {
                const rating = run.ratings?.[key];
                const label = RATING_LABELS[key];
                return (
                    <View key={key}>
                        <View style={[layoutStyles.row, styles.labelRow]}>
                            <AppText variant="bodyStrong" style={layoutStyles.fill}>
                                {label}
                            </AppText>
                            {rating !== undefined && (
                                <TextButton
                                    label="Clear"
                                    accessibilityLabel={`Clear ${label.toLowerCase()} rating`}
                                    color="textMuted"
                                    onPress={() => rateRun({ runId: run.id, key, value: null })}
                                />
                            )}
                        </View>
                        <RatingScale
                            ratingKey={key}
                            value={rating}
                            onChange={(value) => rateRun({ runId: run.id, key, value })}
                        />
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0 },
    labelRow: { minHeight: TOUCH_TARGET.regular },
});
