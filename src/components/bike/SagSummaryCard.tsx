import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { getBikeSagReadings } from '../../models/queries/bikeQueries';
import type { GarageNavigation } from '../../navigation/types';
import { formatRelativeDate } from '../../utils/dates';
import { capitalizeText } from '../../utils/text';
import { Card } from '../common/Card';
import { CardHeader } from '../common/CardHeader';
import { ListRow } from '../common/ListRow';
import { SagOverview } from '../sag/SagOverview';
import type { BikeSectionProps } from './bikeSectionProps';

export function SagSummaryCard({ collections, bikeId }: BikeSectionProps): ReactElement {
    const navigation = useNavigation<GarageNavigation>();
    const now = useCurrentTime();
    const [reading] = getBikeSagReadings(collections, bikeId);
    if (!reading) {
        return (
            <ListRow
                icon="straighten"
                iconColor="accentText"
                title="Measure sag"
                subtitle="No reading yet"
                onPress={() => navigation.navigate('Sag', { bikeId })}
            />
        );
    }
    return (
        <Card onPress={() => navigation.navigate('SagHistory', { bikeId })}>
            <CardHeader
                title="Latest sag"
                detail={capitalizeText(formatRelativeDate(reading.takenAt, now))}
            />
            <SagOverview reading={reading} />
        </Card>
    );
}
