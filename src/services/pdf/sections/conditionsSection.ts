import type { Collections } from '../../../models/collections';
import { END_LABELS, listComponents, type BikeEnd } from '../../../models/component';
import type { Condition } from '../../../models/condition';
import {
    getBikeConditions,
    getSetupFields,
    getSuspension,
} from '../../../models/queries/bikeQueries';
import { findBaseline } from '../../../models/queries/setupQueries';
import { describeFormerParts, type Setup } from '../../../models/setup';
import {
    filterVisibleFields,
    formatFieldHeading,
    hasFlaggedValue,
    type SetupField,
} from '../../../models/setupFields';
import { chunkItems, createRange } from '../../../utils/arrays';
import { formatFullDate } from '../../../utils/dates';
import {
    avoidPageBreak,
    createDivider,
    createSpacer,
    createStack,
    createText,
    joinNodes,
    keepWithNext,
    type LayoutNode,
} from '../layout/nodes';
import { createHangingIndent, createRow } from '../layout/rows';
import { createFieldValue, createFlagLegend } from './flaggedValues';
import { createSection, LABEL_COLUMN_WIDTH } from './section';

const GRID_COLUMN_COUNT = 7;

function createValueGrid(end: BikeEnd, fields: SetupField[], baseline: Setup): LayoutNode {
    const cells = fields
        .filter((field) => field.end === end)
        .map((field) =>
            createStack([
                createFieldValue(field, baseline, 'heading'),
                createText(formatFieldHeading(field), 'caption'),
            ]),
        );
    const rows = chunkItems(cells, GRID_COLUMN_COUNT).map((rowCells) =>
        createRow(
            createRange(0, GRID_COLUMN_COUNT - 1).map((index) => ({ content: rowCells[index] })),
        ),
    );
    const label = createText(END_LABELS[end], 'label', { color: end });
    return createHangingIndent(
        createStack([createSpacer(3), label]),
        LABEL_COLUMN_WIDTH,
        joinNodes(rows, createSpacer(4)),
    );
}

function createBaseline(collections: Collections, baseline: Setup): LayoutNode {
    const suspension = getSuspension(collections, baseline.bikeId);
    const fields = filterVisibleFields(getSetupFields(collections, baseline.bikeId), [baseline]);
    return createStack([
        keepWithNext(createText(describeFormerParts(baseline, suspension) ?? '', 'caption')),
        ...listComponents(suspension).flatMap(({ end }) => [
            createSpacer(6),
            createValueGrid(end, fields, baseline),
        ]),
        hasFlaggedValue(fields, baseline) && createFlagLegend(),
    ]);
}

function createConditionEntry(collections: Collections, condition: Condition): LayoutNode {
    const baseline = findBaseline(collections, condition);
    const status = baseline ? `Saved ${formatFullDate(baseline.createdAt)}` : 'No baseline yet';
    const headingColumns = [
        { content: createText(condition.name, 'heading') },
        { width: 120, content: createText(status, 'caption', { align: 'right' }) },
    ];
    return avoidPageBreak(
        createStack([
            createRow(headingColumns, { align: 'center' }),
            baseline && createBaseline(collections, baseline),
            condition.notes !== '' && createSpacer(6),
            createHangingIndent(
                createText('Surface', 'label'),
                LABEL_COLUMN_WIDTH,
                createText(condition.notes, 'body'),
            ),
        ]),
    );
}

export function createConditionsSection(collections: Collections, bikeId: string): LayoutNode {
    const entries = getBikeConditions(collections, bikeId).map((condition) =>
        createConditionEntry(collections, condition),
    );
    return createSection({
        title: 'Conditions and baselines',
        detail: 'Adjusters are in clicks from closed',
        content: joinNodes(entries, createDivider(10)),
        emptyMessage: 'No conditions yet.',
    });
}
