import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBracketedFields } from '../../models/bracket';
import type { Collections } from '../../models/collections';
import { getSetupFields } from '../../models/queries/bikeQueries';
import { getSessionRuns } from '../../models/queries/sessionQueries';
import { calculateRatingAverage } from '../../models/ratings';
import { getRecord } from '../../models/records';
import type { Session } from '../../models/session';
import { formatFieldName } from '../../models/setupFields';
import { formatFullDate } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { Icon } from '../common/Icon';
import { layoutStyles } from '../common/layoutStyles';
import { Tag } from '../common/Tag';

interface SessionCardProps {
    collections: Collections;
    session: Session;
    onPress: () => void;
}

export function SessionCard({ collections, session, onPress }: SessionCardProps): ReactElement {
    const runs = getSessionRuns(collections, session.id);
    const triedFields = getBracketedFields(getSetupFields(collections, session.bikeId), runs);
    const { average } = calculateRatingAverage(runs, 'overall');
    const isOpen = session.state === 'open';
    return (
        <Card onPress={onPress} isHighlighted={isOpen}>
            <CardHeader
                title={joinParts([isOpen && 'Open', formatFullDate(session.startedAt)])}
                color={isOpen ? 'accentText' : 'textMuted'}
            />
            <View style={layoutStyles.row}>
                <View style={layoutStyles.fill}>
                    <AppText variant="subheading">
                        {getRecord(collections.conditions, session.conditionId).name}
                    </AppText>
                    <AppText variant="bodySmall" color="textMuted">
                        {joinParts([
                            formatCount(runs.length, 'run'),
                            average !== null && `${average.toFixed(1)} overall average`,
                        ])}
                    </AppText>
                </View>
                <Icon name="chevron-right" color="textMuted" />
            </View>
            {triedFields.length > 0 && (
                <View style={layoutStyles.wrappingRow}>
                    {triedFields.map((field) => (
                        <Tag key={field.key} label={formatFieldName(field)} tone="accent" />
                    ))}
                </View>
            )}
        </Card>
    );
}
