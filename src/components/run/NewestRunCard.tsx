import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSaveRating } from '../../hooks/useSaveRating';
import type { RunDetails } from '../../models/queries/runQueries';
import { ANIMATION_DURATION_MS, SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Touchable } from '../common/Touchable';
import { RatingScale } from './RatingScale';
import { RunHeadline } from './RunHeadline';

/** Takes the overall rating without leaving the session. */
export function NewestRunCard({
    details,
    onOpen,
}: {
    details: RunDetails;
    onOpen: () => void;
}): ReactElement {
    const { run } = details;
    const saveRating = useSaveRating(run.id);
    return (
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)}>
            <Card isHighlighted style={styles.card}>
                <RunHeadline details={details} />
                <AppText variant="bodySmall" color="textMuted">
                    How was it overall?
                </AppText>
                <RatingScale
                    ratingKey="overall"
                    value={run.ratings?.overall}
                    onChange={(value) => saveRating('overall', value)}
                />
                {run.impression ? (
                    <AppText variant="bodySmall" color="textMuted" numberOfLines={2}>
                        {run.impression}
                    </AppText>
                ) : null}
                <Touchable onPress={onOpen} style={[layoutStyles.row, styles.link]}>
                    <AppText variant="label" color="accentText" style={layoutStyles.fill}>
                        All ratings, notes and photo
                    </AppText>
                    <Icon name="chevron-right" color="textMuted" />
                </Touchable>
            </Card>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    card: { paddingBottom: SPACE.xs },
    link: { paddingVertical: SPACE.sm },
});
