import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
    calculateRatingAverage,
    MAX_RATING,
    RATING_KEYS,
    RATING_LABELS,
} from '../../models/ratings';
import type { Run } from '../../models/run';
import { defineStyles, RADIUS, SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { layoutStyles } from '../common/layoutStyles';

/** Renders nothing until a run is rated. */
export function AveragesCard({ runs }: { runs: readonly Run[] }): ReactElement | null {
    const styles = useStyles();
    if (runs.every(({ ratings }) => ratings === null)) {
        return null;
    }
    return (
        <Card style={styles.card}>
            <CardHeader title="Averages" detail="Unrated runs left out" />
            {RATING_KEYS.map((key) => {
                const { average, ratedCount } = calculateRatingAverage(runs, key);
                if (average === null) {
                    return null;
                }
                return (
                    <View key={key} style={styles.rating}>
                        <View style={layoutStyles.spreadRow}>
                            <AppText variant="bodySmall">{RATING_LABELS[key]}</AppText>
                            <View style={layoutStyles.row}>
                                <AppText
                                    variant="caption"
                                    color="textMuted"
                                >{`${ratedCount} rated`}</AppText>
                                <AppText variant="bodyStrong" isNumeric style={styles.average}>
                                    {average.toFixed(1)}
                                </AppText>
                            </View>
                        </View>
                        <View style={styles.track}>
                            <View
                                style={[styles.fill, { width: `${(average / MAX_RATING) * 100}%` }]}
                            />
                        </View>
                    </View>
                );
            })}
        </Card>
    );
}

const useStyles = defineStyles((palette) => ({
    card: { gap: SPACE.md },
    rating: { gap: SPACE.xs },
    average: { minWidth: 28, textAlign: 'right' },
    track: { borderRadius: RADIUS.pill, backgroundColor: palette.surfaceRaised },
    fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: palette.accentText },
}));
