import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getRunDetails } from '../../models/queries/runQueries';
import { getBikeRuns, getBikeSessions } from '../../models/queries/sessionQueries';
import { getRecord } from '../../models/records';
import type { GarageNavigation } from '../../navigation/types';
import { SPACE } from '../../theme';
import { groupItems } from '../../utils/arrays';
import { formatRelativeDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { RunHeadline } from '../run/RunHeadline';
import type { BikeSectionProps } from './bikeSectionProps';

const RECENT_RUN_COUNT = 5;

export function RecentRunsSection({ collections, bikeId }: BikeSectionProps): ReactElement {
    const navigation = useNavigation<GarageNavigation>();
    const now = useCurrentTime();
    const runs = getBikeRuns(collections, bikeId, RECENT_RUN_COUNT);
    const hasSessions = getBikeSessions(collections, bikeId).length > 0;
    return (
        <>
            <SectionHeader
                title="Recent runs"
                action={
                    hasSessions && (
                        <TextButton
                            label="All sessions"
                            onPress={() => navigation.navigate('SessionList', { bikeId })}
                        />
                    )
                }
            />
            {runs.length === 0 && (
                <ListRow
                    icon="flag"
                    title="No runs yet"
                    subtitle="A session tries one change per run"
                />
            )}
            {[...groupItems(runs, ({ sessionId }) => sessionId)].map(([sessionId, sessionRuns]) => {
                const { conditionId, startedAt } = getRecord(collections.sessions, sessionId);
                return (
                    <Card key={sessionId} style={styles.card}>
                        <AppText
                            variant="caption"
                            color="textMuted"
                        >{`${getRecord(collections.conditions, conditionId).name} · ${formatRelativeDate(startedAt, now)}`}</AppText>
                        {sessionRuns.map((run) => (
                            <Touchable
                                key={run.id}
                                onPress={() => navigation.navigate('Run', { runId: run.id })}
                                style={styles.run}
                            >
                                <RunHeadline details={getRunDetails(collections, run)} />
                            </Touchable>
                        ))}
                    </Card>
                );
            })}
        </>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: SPACE.md, paddingBottom: SPACE.xs + 2 },
    run: { justifyContent: 'center', paddingVertical: SPACE.sm },
});
