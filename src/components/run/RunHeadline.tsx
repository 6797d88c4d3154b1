import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunDetails } from '../../models/queries/runQueries';
import { MAX_RATING, type Ratings } from '../../models/ratings';
import { formatRunTitle } from '../../models/run';
import { SPACE } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { RunTags } from './RunTags';

/** A run's number, change labels and overall rating. */
export function RunHeadline({ details }: { details: RunDetails }): ReactElement {
    return (
        <View style={layoutStyles.wrappingRow}>
            <AppText variant="bodyStrong" isNumeric>
                {formatRunTitle(details.run)}
            </AppText>
            <RunTags details={details} />
            <View style={styles.rating}>
                {details.run.photoUri !== null && <Icon name="photo" color="textMuted" size={18} />}
                <OverallRating ratings={details.run.ratings} />
            </View>
        </View>
    );
}

function OverallRating({ ratings }: { ratings: Ratings | null }): ReactElement {
    if (!ratings?.overall) {
        return (
            <AppText variant="bodySmall" color="textMuted">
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
    rating: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
