import type { Collections } from '../../../models/collections';
import { getBikeSagReadings } from '../../../models/queries/bikeQueries';
import { describeSprings } from '../../../models/queries/setupQueries';
import { findRecord } from '../../../models/records';
import { describeSagLengths, listSagStats, type SagReading } from '../../../models/sag';
import { formatFullDate } from '../../../utils/dates';
import { joinParts } from '../../../utils/text';
import {
    avoidPageBreak,
    createDivider,
    createStack,
    createText,
    joinNodes,
    type LayoutNode,
} from '../layout/nodes';
import { createRow } from '../layout/rows';
import { createSagOverview } from './sagOverview';
import { createSection, LABEL_COLUMN_WIDTH } from './section';

const STAT_COLUMN_WIDTH = 83;

function describeLinkedSprings(collections: Collections, { setupId }: SagReading): string {
    const setup = findRecord(collections.setups, setupId);
    return setup ? describeSprings(collections, setup) : '';
}

function createTableRow(date: LayoutNode, stats: LayoutNode[], detail: LayoutNode): LayoutNode {
    const columns = [
        { width: LABEL_COLUMN_WIDTH, content: date },
        ...stats.map((content) => ({ width: STAT_COLUMN_WIDTH, content })),
        { content: detail },
    ];
    return createRow(columns, { gap: 0, padding: 2, align: 'center' });
}

function createReadingRow(
    collections: Collections,
    reading: SagReading,
    hasRear: boolean,
): LayoutNode {
    return createTableRow(
        createText(formatFullDate(reading.takenAt), 'body', { color: 'textMuted' }),
        listSagStats(reading, hasRear).map(({ value }) => createText(value, 'label')),
        createStack([
            createText(describeSagLengths(reading, collections.prefs.lengthUnit), 'caption'),
            createText(describeLinkedSprings(collections, reading), 'caption'),
        ]),
    );
}

/** The newest reading with its bar chart, then a table of the others. */
export function createSagSections(collections: Collections, bikeId: string): LayoutNode {
    const [newestReading, ...earlierReadings] = getBikeSagReadings(collections, bikeId);
    if (!newestReading) {
        const emptyMessage = 'No sag readings yet.';
        return createSection({ title: 'Sag', content: createStack([]), emptyMessage });
    }
    const hasRear = earlierReadings.some(({ rearPct }) => rearPct !== null);
    const rows = earlierReadings.map((reading) => createReadingRow(collections, reading, hasRear));
    return createStack([
        createSection({
            title: 'Sag',
            detail: joinParts([
                formatFullDate(newestReading.takenAt),
                describeLinkedSprings(collections, newestReading),
            ]),
            content: createSagOverview(newestReading, collections.prefs.lengthUnit),
        }),
        createSection({
            title: 'Earlier sag readings',
            tableHeader: createTableRow(
                createText('Date', 'caption'),
                listSagStats(newestReading, hasRear).map(({ label }) =>
                    createText(label, 'caption'),
                ),
                createText('Measured', 'caption'),
            ),
            content: avoidPageBreak(joinNodes(rows, createDivider(1))),
        }),
    ]);
}
