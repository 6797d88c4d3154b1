import type { ReactElement } from 'react';
import { listSagStats, type SagPercentages } from '../../models/sag';
import { StatRow } from '../common/StatRow';
import { SagBarChart } from './SagBarChart';

interface SagStatsProps extends SagPercentages {
    hasRear: boolean;
}

export function SagStats({ hasRear, ...percentages }: SagStatsProps): ReactElement {
    return <StatRow stats={listSagStats(percentages, hasRear)} />;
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
