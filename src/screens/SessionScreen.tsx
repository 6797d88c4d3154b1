import type { ReactElement } from 'react';
import { Card } from '../components/common/Card';
import { CardHeader } from '../components/common/CardHeader';
import { EmptyState } from '../components/common/EmptyState';
import { ListRow } from '../components/common/ListRow';
import { RecordList } from '../components/common/RecordList';
import { HeaderTextButton, ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { TextButton } from '../components/common/TextButton';
import { NewestRunCard } from '../components/run/NewestRunCard';
import { RunCard } from '../components/run/RunCard';
import { AveragesCard } from '../components/session/AveragesCard';
import { BracketCard } from '../components/session/BracketCard';
import { ClosedSessionBanner } from '../components/session/ClosedSessionBanner';
import { SessionFooter } from '../components/session/SessionFooter';
import { SetupGrid } from '../components/setup/SetupGrid';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useSession } from '../hooks/useSession';
import { useSessionCommands } from '../hooks/useSessionCommands';
import { BRACKETING_INTRODUCTION_PLATE_ID } from '../models/plate';
import { getRunDetails, getSessionRunDetails } from '../models/queries/runQueries';
import { getRecord } from '../models/records';
import type { Run } from '../models/run';
import { describeSessionStart } from '../models/session';
import type { GarageScreenProps } from '../navigation/types';

export function SessionScreen({ navigation, route }: GarageScreenProps<'Session'>): ReactElement {
    const view = useSession(route.params.sessionId);
    const { collections, session, bike, condition, fields, runs } = view;
    const { requestEnd, requestDelete } = useSessionCommands(view);
    const isOpen = session.state === 'open';
    const status = describeSessionStart(session, useCurrentTime());

    function renderRun(run: Run, rowIndex: number): ReactElement {
        const details = getRunDetails(collections, run);
        const openRun = (): void => navigation.navigate('Run', { runId: run.id });
        if (rowIndex > 0) {
            return <RunCard details={details} onPress={openRun} />;
        }
        return (
            <>
                <NewestRunCard details={details} onOpen={openRun} />
                <BracketCard
                    fields={fields}
                    sessionRuns={getSessionRunDetails(collections, session.id)}
                />
            </>
        );
    }

    const listFooter = (
        <>
            <AveragesCard runs={runs} />
            <ListRow
                icon="menu-book"
                title="How bracketing works"
                subtitle="From the reference"
                onPress={() =>
                    navigation.navigate('Plate', { plateId: BRACKETING_INTRODUCTION_PLATE_ID })
                }
            />
            <TextButton
                label="Delete session"
                icon="delete-outline"
                color="danger"
                onPress={requestDelete}
            />
        </>
    );

    return (
        <ScreenLayout
            header={
                <ScreenHeader title={condition.name} subtitle={`${bike.name} · ${status}`}>
                    {isOpen && <HeaderTextButton label="End session" onPress={requestEnd} />}
                </ScreenHeader>
            }
            footer={<SessionFooter view={view} />}
        >
            <RecordList
                // A new run resets the scroll position and the charted field.
                key={runs.at(-1)?.id}
                items={[...runs].reverse()}
                getItemType={(_, rowIndex) => (rowIndex === 0 ? 'newest' : 'earlier')}
                renderRow={renderRun}
                header={!isOpen && <ClosedSessionBanner />}
                footer={listFooter}
                emptyState={
                    <>
                        {isOpen ? (
                            <EmptyState
                                icon="flag"
                                title="Ready for run 1"
                                message="Ride the baseline as it is, or change one thing and see how it feels."
                            />
                        ) : (
                            <EmptyState
                                icon="flag"
                                title="No runs"
                                message="This session closed before a run was added."
                            />
                        )}
                        <Card>
                            <CardHeader title="Starting setup" />
                            <SetupGrid
                                collections={collections}
                                setup={getRecord(collections.setups, session.initialSetupId)}
                            />
                        </Card>
                        {listFooter}
                    </>
                }
            />
        </ScreenLayout>
    );
}
