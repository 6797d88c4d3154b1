import type { ReactElement } from 'react';
import { IconButton } from '../components/common/IconButton';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { ScrollContent } from '../components/common/ScrollContent';
import { TabHeader } from '../components/common/TabHeader';
import { BikeCard } from '../components/garage/BikeCard';
import { EmptyGarage } from '../components/garage/EmptyGarage';
import { OpenSessionCard } from '../components/garage/OpenSessionCard';
import { RunDraftCard } from '../components/garage/RunDraftCard';
import { useCollections } from '../hooks/useCollections';
import { getOpenSessions } from '../models/queries/sessionQueries';
import type { GarageScreenProps } from '../navigation/types';

export function GarageScreen({ navigation }: GarageScreenProps<'Garage'>): ReactElement {
    const collections = useCollections();
    const { bikes, runDraft } = collections;
    const sessionsWithoutDraft = getOpenSessions(collections).filter(
        ({ id }) => id !== runDraft?.sessionId,
    );
    const addBike = (): void => navigation.navigate('BikeForm', {});
    return (
        <ScreenLayout
            hasTabBar
            header={
                <TabHeader title="Garage">
                    <IconButton
                        icon="add"
                        label="Add bike"
                        backgroundColor="surfaceRaised"
                        onPress={addBike}
                    />
                </TabHeader>
            }
        >
            <ScrollContent>
                {bikes.length === 0 && <EmptyGarage onAddBike={addBike} />}
                {runDraft && <RunDraftCard draft={runDraft} />}
                {sessionsWithoutDraft.map(({ id }) => (
                    <OpenSessionCard key={id} sessionId={id} />
                ))}
                {bikes.map((bike) => (
                    <BikeCard
                        key={bike.id}
                        collections={collections}
                        bike={bike}
                        onPress={() => navigation.navigate('BikeDetail', { bikeId: bike.id })}
                    />
                ))}
            </ScrollContent>
        </ScreenLayout>
    );
}
