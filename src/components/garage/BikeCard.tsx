import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { Bike } from '../../models/bike';
import type { Collections } from '../../models/collections';
import { END_LABELS, listComponents, type Component } from '../../models/component';
import { getSuspension } from '../../models/queries/bikeQueries';
import { getBikeRuns } from '../../models/queries/sessionQueries';
import { END_COLORS, useFontScale } from '../../theme';
import { formatRelativeDate } from '../../utils/dates';
import { formatLength, type LengthUnit } from '../../utils/length';
import { capitalizeText, joinParts } from '../../utils/text';
import { BikeDrawing } from '../bike/BikeDrawing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { layoutStyles } from '../common/layoutStyles';
import { Tag } from '../common/Tag';

const MIN_COMPONENT_WIDTH = 115;

interface BikeCardProps {
    collections: Collections;
    bike: Bike;
    onPress: () => void;
}

export function BikeCard({ collections, bike, onPress }: BikeCardProps): ReactElement {
    const now = useCurrentTime();
    const suspension = getSuspension(collections, bike.id);
    const [lastRun] = getBikeRuns(collections, bike.id, 1);
    return (
        <Card onPress={onPress}>
            <View style={[layoutStyles.row, styles.titleRow]}>
                <View style={layoutStyles.fill}>
                    <AppText variant="heading" numberOfLines={3}>
                        {bike.name}
                    </AppText>
                    <AppText variant="bodySmall" color="textMuted">
                        {lastRun
                            ? `Last run ${formatRelativeDate(lastRun.createdAt, now)}`
                            : 'No runs yet'}
                    </AppText>
                </View>
                {bike.wheelSize && <Tag label={bike.wheelSize} />}
            </View>
            <BikeDrawing shockSpringType={suspension.shock?.springType ?? null} maxWidth={240} />
            <Divider />
            <View style={[layoutStyles.columns, styles.components]}>
                {listComponents(suspension).map((component) => (
                    <ComponentSummary
                        key={component.end}
                        component={component}
                        lengthUnit={collections.prefs.lengthUnit}
                    />
                ))}
            </View>
        </Card>
    );
}

function ComponentSummary({
    component,
    lengthUnit,
}: {
    component: Component;
    lengthUnit: LengthUnit;
}): ReactElement {
    const { end, model, springType } = component;
    const lengthMm = end === 'fork' ? component.travelMm : component.strokeMm;
    const fontScale = useFontScale();
    return (
        <View style={[layoutStyles.fill, { minWidth: MIN_COMPONENT_WIDTH * fontScale }]}>
            <AppText variant="overline" color={END_COLORS[end]}>
                {joinParts([
                    END_LABELS[end],
                    lengthMm !== null && formatLength(lengthMm, lengthUnit),
                ])}
            </AppText>
            <AppText variant="bodyStrong" color={model ? 'text' : 'textMuted'} numberOfLines={3}>
                {model || `${capitalizeText(springType)} ${end}`}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    titleRow: { alignItems: 'flex-start' },
    components: { flexWrap: 'wrap' },
});
