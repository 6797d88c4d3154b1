import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveRating } from '../../hooks/useSaveRating';
import { RATING_KEYS, RATING_LABELS } from '../../models/ratings';
import type { Run } from '../../models/run';
import { SPACE, TOUCH_TARGET } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { layoutStyles } from '../common/layoutStyles';
import { TextButton } from '../common/TextButton';
import { RatingScale } from './RatingScale';

export function RatingsCard({ run }: { run: Run }): ReactElement {
    const { ratings } = run;
    const saveRating = useSaveRating(run.id);
    return (
        <Card style={styles.card}>
            <CardHeader title="Ratings" detail={ratings ? 'Saved as you tap' : 'Not rated'} />
            {RATING_KEYS.map((key) => {
                const rating = ratings?.[key];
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
                                    onPress={() => saveRating(key, null)}
                                />
                            )}
                        </View>
                        <RatingScale
                            ratingKey={key}
                            value={rating}
                            onChange={(value) => saveRating(key, value)}
                        />
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACE.md },
    labelRow: { minHeight: TOUCH_TARGET.regular },
});
