import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RecordList } from '../components/common/RecordList';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ScreenLayout } from '../components/common/ScreenLayout';
import { SagReadingCard } from '../components/sag/SagReadingCard';
import { SagTrendCard } from '../components/sag/SagTrendCard';
import { useActions } from '../hooks/useAppContext';
import { useBike } from '../hooks/useBike';
import { useConfirmedDelete } from '../hooks/useConfirmedDelete';
import { getBikeSagReadings } from '../models/queries/bikeQueries';
import type { SagReading } from '../models/sag';
import type { GarageScreenProps } from '../navigation/types';
import { formatFullDate } from '../utils/dates';

export function SagHistoryScreen({
    navigation,
    route,
}: GarageScreenProps<'SagHistory'>): ReactElement {
    const { collections, bike } = useBike(route.params.bikeId);
    const { deleteSagReading } = useActions();
    const confirmDelete = useConfirmedDelete();
    const readings = getBikeSagReadings(collections, bike.id);

    function requestDelete(reading: SagReading): void {
        confirmDelete({
            title: 'Delete this reading?',
            message: `The sag reading of ${formatFullDate(reading.takenAt)} will be removed.`,
            onDelete: () => deleteSagReading(reading.id),
        });
    }

    return (
        <ScreenLayout
            header={<ScreenHeader title="Sag history" subtitle={bike.name} />}
            footer={
                <Button
                    label="Measure sag"
                    icon="straighten"
                    onPress={() => navigation.navigate('Sag', { bikeId: bike.id }, { pop: true })}
                />
            }
        >
            <RecordList
                items={readings}
                header={readings.length > 1 && <SagTrendCard readings={readings} />}
                renderRow={(reading, index) => (
                    <SagReadingCard
                        reading={reading}
                        previousReading={readings[index + 1]}
                        onDelete={() => requestDelete(reading)}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="straighten"
                        title="No readings yet"
                        message="Each sag reading you save appears here, with how it has moved."
                    />
                }
            />
        </ScreenLayout>
    );
}
