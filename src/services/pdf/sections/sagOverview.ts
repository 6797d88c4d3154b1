import { END_POSITIONS } from '../../../models/component';
import {
    describeSagLengths,
    findSagDifference,
    formatSagDifference,
    formatSagPct,
    type SagReading,
} from '../../../models/sag';
import type { LengthUnit } from '../../../utils/length';
import { createStack, createText, type LayoutNode } from '../layout/nodes';
import { createRow } from '../layout/rows';
import { createSagChart } from './sagChart';

interface SagStat {
    label: string;
    value: string;
}

export function listSagStats(reading: SagReading, hasRear: boolean): SagStat[] {
    const frontStat = { label: END_POSITIONS.fork, value: formatSagPct(reading.frontPct) };
    const rearStats = [
        { label: END_POSITIONS.shock, value: formatSagPct(reading.rearPct) },
        { label: 'Difference', value: formatSagDifference(findSagDifference(reading)) },
    ];
    return hasRear ? [frontStat, ...rearStats] : [frontStat];
}

/** The percentages and measured lengths of `reading`, beside its bar chart. */
export function createSagOverview(reading: SagReading, lengthUnit: LengthUnit): LayoutNode {
    const statColumns = listSagStats(reading, reading.rearPct !== null).map(({ label, value }) => ({
        content: createStack([createText(label, 'caption'), createText(value, 'value')]),
    }));
    const numbers = createStack([
        createRow(statColumns, { gap: 0 }),
        createText(describeSagLengths(reading, lengthUnit), 'caption'),
    ]);
    return createRow([{ width: 342, content: numbers }, { content: createSagChart(reading) }], {
        align: 'center',
    });
}
