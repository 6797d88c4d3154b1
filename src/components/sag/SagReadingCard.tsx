import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCollections } from '../../hooks/useCollections';
import { describeSprings, formatSetupTitle } from '../../models/queries/setupQueries';
import { findRecord } from '../../models/records';
import { describeSagChange, describeSagLengths, type SagReading } from '../../models/sag';
import { SPACE } from '../../theme';
import { formatFullDate, formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconButton } from '../common/IconButton';
import { IconNote } from '../common/IconNote';
import { layoutStyles } from '../common/layoutStyles';
import { SagStats } from './SagOverview';

interface SagReadingCardProps {
    reading: SagReading;
    previousReading?: SagReading;
    onDelete: () => void;
}

export function SagReadingCard({
    reading,
    previousReading,
    onDelete,
}: SagReadingCardProps): ReactElement {
    const collections = useCollections();
    const setup = findRecord(collections.setups, reading.setupId);
    const title = `${formatFullDate(reading.takenAt)} · ${formatTime(reading.takenAt)}`;
    return (
        <Card>
            <View style={[layoutStyles.row, styles.header]}>
                <AppText variant="overline" color="textMuted" style={layoutStyles.fill}>
                    {title}
                </AppText>
                <IconButton
                    icon="delete-outline"
                    label={`Delete reading of ${title}`}
                    color="textMuted"
                    onPress={onDelete}
                />
            </View>
            <SagStats
                frontPct={reading.frontPct}
                rearPct={reading.rearPct}
                hasRear={reading.rearPct !== null}
            />
            <Divider />
            <IconNote
                icon="straighten"
                text={describeSagLengths(reading, collections.prefs.lengthUnit)}
            />
            {previousReading && (
                <IconNote icon="swap-vert" text={describeSagChange(reading, previousReading)} />
            )}
            {setup && (
                <IconNote
                    icon="tune"
                    text={joinParts(
                        [formatSetupTitle(collections, setup), describeSprings(collections, setup)],
                        ': ',
                    )}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ header: { marginVertical: -SPACE.md, marginRight: -SPACE.md } });
