import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RecordList } from '../components/common/RecordList';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SessionCard } from '../components/session/SessionCard';
import { useBike } from '../hooks/useBike';
import { getBikeSessions } from '../models/queries/sessionQueries';
import type { GarageScreenProps } from '../navigation/types';
import { formatCount } from '../utils/text';

export function SessionListScreen({
    navigation,
    route,
}: GarageScreenProps<'SessionList'>): ReactElement {
    const { bikeId } = route.params;
    const { collections, bike } = useBike(bikeId);
    const sessions = getBikeSessions(collections, bikeId);
    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title="All sessions"
                    subtitle={`${bike.name} · ${formatCount(sessions.length, 'session')}`}
                />
            }
            footer={
                sessions.length > 0 ? (
                    <Button
                        label="Compare runs"
                        icon="view-week"
                        onPress={() => navigation.navigate('RunSelection', { bikeId })}
                    />
                ) : (
                    <Button label="Back to the bike" onPress={() => navigation.goBack()} />
                )
            }
        >
            <RecordList
                items={sessions}
                renderRow={(session) => (
                    <SessionCard
                        collections={collections}
                        session={session}
                        onPress={() => navigation.navigate('Session', { sessionId: session.id })}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="flag"
                        title="No sessions yet"
                        message="Start one from the bike to try one change at a time."
                    />
                }
            />
        </ScreenLayout>
    );
}
