import { createComparison } from '../../models/comparison';
import type { RunDetails } from '../../models/queries/runQueries';
import { getRecord } from '../../models/records';
import { formatRunTime, formatRunTitle } from '../../models/run';
import { isChangeFlagged } from '../../models/setupChanges';
import { formatCount, joinParts } from '../../utils/text';
import {
    avoidPageBreak,
    createDivider,
    createSpacer,
    createStack,
    createText,
    joinNodes,
    type LayoutNode,
} from './layout/nodes';
import { createHangingIndent } from './layout/rows';
import { createPdfDocument, type DocumentContext, type PdfDocument } from './pdfDocument';
import { createComparisonTable } from './sections/comparisonTable';
import { createFlagLegend } from './sections/flaggedValues';
import { createRunTags } from './sections/runTags';
import { createSection, LABEL_COLUMN_WIDTH } from './sections/section';

function createRunNotes(details: RunDetails, hasSeveralSessions: boolean): LayoutNode {
    const { run, condition, changes, formerPartsNote } = details;
    const caption = joinParts([
        hasSeveralSessions && joinParts([condition.name, formatRunTime(run)]),
        formerPartsNote,
        run.ratings === null && 'Not rated',
    ]);
    const content = createStack([
        createRunTags(details),
        createSpacer(2),
        changes.some(isChangeFlagged) && createFlagLegend(),
        createText(caption, 'caption'),
        createText(run.impression, 'body'),
    ]);
    const title = createText(formatRunTitle(run), 'label');
    return createHangingIndent(title, LABEL_COLUMN_WIDTH, avoidPageBreak(content));
}

export function createRideComparison(
    context: DocumentContext,
    bikeId: string,
    runIds: readonly string[],
): PdfDocument {
    const { collections } = context;
    const comparison = createComparison(collections, bikeId, runIds);
    const { columns } = comparison;
    const conditionNames = new Set(columns.map(({ condition }) => condition.name));
    const hasSeveralSessions = new Set(columns.map(({ session }) => session.id)).size > 1;
    const runNotes = columns.map((details) => createRunNotes(details, hasSeveralSessions));

    return createPdfDocument(context, {
        name: 'Ride comparison',
        bike: getRecord(collections.bikes, bikeId),
        subtitle: joinParts([
            formatCount(columns.length, 'run'),
            [...conditionNames].join(', '),
            'clicks from closed',
        ]),
        body: createStack([
            createComparisonTable(comparison),
            createSection({
                title: 'Changes and impressions',
                detail: 'Each change is from the run before it in its session',
                content: joinNodes(runNotes, createDivider(5)),
            }),
        ]),
    });
}
