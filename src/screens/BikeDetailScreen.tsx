import { useState, type ReactElement } from 'react';
import { BikeShortcuts } from '../components/bike/BikeShortcuts';
import { ConditionsSection } from '../components/bike/ConditionsSection';
import { RecentRunsSection } from '../components/bike/RecentRunsSection';
import { SagSummaryCard } from '../components/bike/SagSummaryCard';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { ListRow } from '../components/common/ListRow';
import { NotesCard } from '../components/common/NotesCard';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { ExportSheet } from '../components/export/ExportSheet';
import { NewSessionSheet } from '../components/session/NewSessionSheet';
import { useBike } from '../hooks/useBike';
import { useNewSession } from '../hooks/useNewSession';
import { listComponents } from '../models/component';
import { getBikeConditions } from '../models/queries/bikeQueries';
import { findOpenSession } from '../models/queries/sessionQueries';
import { getRecord } from '../models/records';
import type { GarageScreenProps } from '../navigation/types';
import { joinParts } from '../utils/text';

const SHEETS = { newSession: NewSessionSheet, export: ExportSheet };

export function BikeDetailScreen({
    navigation,
    route,
}: GarageScreenProps<'BikeDetail'>): ReactElement {
    const { bikeId } = route.params;
    const { collections, bike, suspension } = useBike(bikeId);
    const [openSheet, setOpenSheet] = useState<keyof typeof SHEETS | null>(null);
    const OpenSheet = openSheet && SHEETS[openSheet];
    const requestNewSession = useNewSession(bikeId, () => setOpenSheet('newSession'));
    const openSession = findOpenSession(collections, bikeId);
    return (
        <ScreenLayout
            header={
                <ScreenHeader
                    title={bike.name}
                    subtitle={joinParts(listComponents(suspension).map(({ model }) => model))}
                >
                    <IconButton
                        icon="edit"
                        label="Edit bike"
                        onPress={() => navigation.navigate('BikeForm', { bikeId })}
                    />
                </ScreenHeader>
            }
            footer={<Button label="New Session" onPress={requestNewSession} />}
            sheet={OpenSheet && <OpenSheet bikeId={bikeId} onClose={() => setOpenSheet(null)} />}
        >
            <ScrollContent>
                <BikeShortcuts
                    shortcuts={[
                        {
                            label: 'Sag',
                            icon: 'straighten',
                            onPress: () => navigation.navigate('Sag', { bikeId }),
                        },
                        {
                            label: 'Timeline',
                            icon: 'build',
                            onPress: () => navigation.navigate('Timeline', { bikeId }),
                        },
                        {
                            label: 'Export',
                            icon: 'ios-share',
                            onPress: () => setOpenSheet('export'),
                        },
                    ]}
                />
                {openSession && (
                    <ListRow
                        icon="play-arrow"
                        iconColor="accentText"
                        title="Open session"
                        subtitle={getRecord(collections.conditions, openSession.conditionId).name}
                        onPress={() =>
                            navigation.navigate('Session', { sessionId: openSession.id })
                        }
                    />
                )}
                <SagSummaryCard collections={collections} bikeId={bikeId} />
                <ConditionsSection collections={collections} bikeId={bikeId} />
                <RecentRunsSection collections={collections} bikeId={bikeId} />
                {getBikeConditions(collections, bikeId).length > 0 && (
                    <ListRow
                        icon="tune"
                        title="Saved setups"
                        subtitle="Current and former baselines"
                        onPress={() => navigation.navigate('SavedSetups', { bikeId })}
                    />
                )}
                <NotesCard title="Notes" text={bike.notes} />
            </ScrollContent>
        </ScreenLayout>
    );
}
