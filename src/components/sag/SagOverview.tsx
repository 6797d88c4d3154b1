import type { ReactElement } from 'react';
import {
    findSagDifference,
    formatSagDifference,
    formatSagPct,
    type SagPercentages,
} from '../../models/sag';
import { StatRow } from '../common/StatRow';
import { SagBarChart } from './SagBarChart';

interface SagOverviewProps extends SagPercentages {
    hasRear: boolean;
}

export function SagStats({ frontPct, rearPct, hasRear }: SagOverviewProps): ReactElement {
    const frontStat = { label: 'Front', value: formatSagPct(frontPct) };
    const rearStats = [
        { label: 'Rear', value: formatSagPct(rearPct) },
        {
            label: 'Difference',
            value: formatSagDifference(findSagDifference({ frontPct, rearPct })),
        },
    ];
    return <StatRow stats={hasRear ? [frontStat, ...rearStats] : [frontStat]} />;
}

/** The percentages and compact bars of a saved reading. */
export function SagOverview({ reading }: { reading: SagPercentages }): ReactElement {
    const props = {
        frontPct: reading.frontPct,
        rearPct: reading.rearPct,
        hasRear: reading.rearPct !== null,
    };
    return (
        <>
            <SagStats {...props} />
            <SagBarChart {...props} isCompact />
        </>
    );
}
