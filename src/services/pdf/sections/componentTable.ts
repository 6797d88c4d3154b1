import { END_LABELS, type BikeEnd, type Component } from '../../../models/component';
import { createRange } from '../../../utils/arrays';
import { formatLength, type LengthUnit } from '../../../utils/length';
import { capitalizeText, joinParts } from '../../../utils/text';
import {
    createRule,
    createSpacer,
    createStack,
    createText,
    keepWithNext,
    type LayoutNode,
} from '../layout/nodes';
import { createRow } from '../layout/rows';

interface ComponentColumn {
    heading: LayoutNode;
    cells: LayoutNode[];
}

/** For example `Air spring · 140 mm travel · 60 mm stroke`. */
export function describeComponent(
    { springType, travelMm, strokeMm }: Component,
    lengthUnit: LengthUnit,
): string {
    return joinParts([
        `${capitalizeText(springType)} spring`,
        travelMm !== null && `${formatLength(travelMm, lengthUnit)} travel`,
        strokeMm !== null && `${formatLength(strokeMm, lengthUnit)} stroke`,
    ]);
}

export function createComponentHeading(end: BikeEnd, model: string, detail: string): LayoutNode {
    return createStack([
        createRule(3, end === 'fork' ? 'accent' : end),
        createSpacer(7),
        createText(END_LABELS[end], 'overline', { color: end }),
        createText(model, 'heading'),
        createText(detail, 'caption'),
        createSpacer(7),
    ]);
}

function createComponentRow(cells: readonly (LayoutNode | undefined)[]): LayoutNode {
    const columns = cells.map((content) => ({ content }));
    return createRow(columns, { gap: 28 });
}

/** Puts the fork beside the shock. A hardtail's fork takes the full width. */
export function createComponentTable(columns: readonly ComponentColumn[]): LayoutNode {
    const rowCount = Math.max(...columns.map(({ cells }) => cells.length));
    const headingRow = createComponentRow(columns.map(({ heading }) => heading));
    const rows = createRange(0, rowCount - 1).map((rowIndex) =>
        createComponentRow(columns.map(({ cells }) => cells[rowIndex])),
    );
    return createStack([keepWithNext(headingRow), ...rows]);
}
