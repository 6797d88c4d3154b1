import { describeSagLengths, listSagStats, type SagReading } from '../../../models/sag';
import type { LengthUnit } from '../../../utils/length';
import { createStack, createText, type LayoutNode } from '../layout/nodes';
import { createRow } from '../layout/rows';
import { createSagChart } from './sagChart';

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
