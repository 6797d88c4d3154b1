import type { Collections } from '../../../models/collections';
import { isModelReplaced, listComponents, type Component } from '../../../models/component';
import { getSetupFields, getSuspension } from '../../../models/queries/bikeQueries';
import { getFieldValue, getRecordedModel, type Setup } from '../../../models/setup';
import {
    filterVisibleFields,
    formatValueCaption,
    type SetupField,
} from '../../../models/setupFields';
import { groupItems } from '../../../utils/arrays';
import { clampNumber } from '../../../utils/decimal';
import type { LengthUnit } from '../../../utils/length';
import { joinParts } from '../../../utils/text';
import { createDivider, createStack, createText, type LayoutNode } from '../layout/nodes';
import { TEXT_STYLES } from '../layout/printTheme';
import { createRow } from '../layout/rows';
import { estimateTextWidth } from '../layout/textWrapping';
import { createComponentHeading, createComponentTable, describeComponent } from './componentTable';
import { createFieldValue } from './flaggedValues';
import { createSegmentTrack } from './segmentTrack';

const SHORT_LABEL_WIDTH = 70;
const MAX_ROW_PADDING = 10;
/** Leaves room on the first page for sag, ratings and short notes. */
const TARGET_TABLE_HEIGHT = 290;

interface RowStyle {
    /** A compact row has a smaller value, and its click track beside its label. */
    isCompact: boolean;
    padding: number;
}

function getRowStyle(rowCount: number): RowStyle {
    const spareHeight = TARGET_TABLE_HEIGHT / rowCount - TEXT_STYLES.value.lineHeight;
    if (spareHeight < 0) {
        return { isCompact: true, padding: 0 };
    }
    return {
        isCompact: false,
        padding: clampNumber(Math.floor(spareHeight / 2), 1, MAX_ROW_PADDING),
    };
}

function createFieldLabel({ label, description }: SetupField): LayoutNode {
    const labelText = createText(label, 'label');
    if (estimateTextWidth(label, TEXT_STYLES.label) > SHORT_LABEL_WIDTH) {
        return labelText;
    }
    const columns = [
        { width: SHORT_LABEL_WIDTH, content: labelText },
        { content: createText(description, 'caption') },
    ];
    return createRow(columns, { gap: 0, align: 'center' });
}

function createAdjusterLabel(field: SetupField, setup: Setup, isCompact: boolean): LayoutNode {
    const clickCount = getFieldValue(setup, field.key) ?? 0;
    const track = createSegmentTrack(clickCount, field.maxValue, field.circuit ?? 'textMuted');
    if (!isCompact) {
        return createStack([createFieldLabel(field), track]);
    }
    const columns = [{ content: createText(field.label, 'label') }, { content: track }];
    return createRow(columns, { gap: 6, align: 'center' });
}

function createFieldRow(
    field: SetupField,
    setup: Setup,
    { isCompact, padding }: RowStyle,
): LayoutNode {
    const isAdjuster = field.kind === 'clicks';
    const label = isAdjuster
        ? createAdjusterLabel(field, setup, isCompact)
        : createFieldLabel(field);
    const value = createFieldValue(field, setup, isCompact ? 'heading' : 'value', 'right');
    const columns = [
        { content: label },
        { width: isAdjuster ? 60 : 104, content: value },
        { width: 32, content: createText(formatValueCaption(field), 'caption') },
    ];
    return createStack([createDivider(), createRow(columns, { gap: 6, padding, align: 'center' })]);
}

function createRecordedHeading(
    component: Component,
    setup: Setup,
    lengthUnit: LengthUnit,
): LayoutNode {
    const model = getRecordedModel(setup, component.end);
    // A setup stores no travel or stroke, so only the component's current ones can be given.
    const detail = isModelReplaced(model, component.model)
        ? 'No longer fitted'
        : `Currently: ${joinParts([model === '' && component.model, describeComponent(component, lengthUnit)])}`;
    return createComponentHeading(component.end, model, detail);
}

/** Every value of `setup` in large type, each adjuster drawn on its click range. */
export function createSetupValueTable(collections: Collections, setup: Setup): LayoutNode {
    const components = listComponents(getSuspension(collections, setup.bikeId));
    const fields = filterVisibleFields(getSetupFields(collections, setup.bikeId), [setup]);
    const fieldsByEnd = groupItems(fields, ({ end }) => end);
    const rowCount = Math.max(...[...fieldsByEnd.values()].map(({ length }) => length));
    const rowStyle = getRowStyle(rowCount);

    return createComponentTable(
        components.map((component) => ({
            heading: createRecordedHeading(component, setup, collections.prefs.lengthUnit),
            cells: (fieldsByEnd.get(component.end) ?? []).map((field) =>
                createFieldRow(field, setup, rowStyle),
            ),
        })),
    );
}
