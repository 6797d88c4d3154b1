import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunDetails } from '../../models/queries/runQueries';
import { MAX_RATING, type Ratings } from '../../models/ratings';
import { formatRunTitle } from '../../models/run';
import { LIMITED_FONT_SCALE, SPACE, TEXT_VARIANTS, useFontScale } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { RunTags } from './RunTags';

// Makes the title as high as a tag, so that the first line has one height with or without tags.
const TITLE_PADDING = 3;

/** A run's number, change labels and overall rating. */
export function RunHeadline({ details }: { details: RunDetails }): ReactElement {
    const firstLineHeight =
        TEXT_VARIANTS.bodyStrong.lineHeight * useFontScale() + 2 * TITLE_PADDING;
    return (
        <View style={styles.headline}>
            <View style={[layoutStyles.wrappingRow, layoutStyles.fill]}>
                <AppText variant="bodyStrong" isNumeric style={styles.title}>
                    {formatRunTitle(details.run)}
                </AppText>
                <RunTags details={details} />
            </View>
            <View style={[styles.rating, { minHeight: firstLineHeight }]}>
                {details.run.photoUri !== null && <Icon name="photo" color="textMuted" size={18} />}
                <OverallRating ratings={details.run.ratings} />
            </View>
        </View>
    );
}

function OverallRating({ ratings }: { ratings: Ratings | null }): ReactElement {
    if (!ratings?.overall) {
        return (
            <AppText
                variant="bodySmall"
                color="textMuted"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
                {ratings ? 'Partly rated' : 'Not rated'}
            </AppText>
        );
    }
    return (
        <>
            <AppText
                variant="bodyStrong"
                isNumeric
                aria-label={`Rated ${ratings.overall} of ${MAX_RATING}`}
            >
                {ratings.overall}
            </AppText>
            <Icon name="star" color="accentText" size={16} />
        </>
    );
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
    title: { paddingVertical: TITLE_PADDING },
    rating: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
