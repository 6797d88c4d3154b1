import { getFieldValue, type Setup } from '../../../models/setup';
import {
    FLAGGED_VALUE_NOTE,
    formatFieldValue,
    isValueFlagged,
    type SetupField,
} from '../../../models/setupFields';
import { createText, type LayoutNode, type TextOptions } from '../layout/nodes';
import type { TextVariant } from '../layout/printTheme';

const FLAG_MARKER = '*';

export function markFlaggedText(text: string, isFlagged: boolean): string {
    return isFlagged ? `${text}${FLAG_MARKER}` : text;
}

export function createFlagLegend(): LayoutNode {
    return createText(`${FLAG_MARKER} ${FLAGGED_VALUE_NOTE}`, 'caption', { color: 'warning' });
}

export function createFieldValue(
    field: SetupField,
    setup: Setup,
    variant: TextVariant,
    align?: TextOptions['align'],
): LayoutNode {
    const value = getFieldValue(setup, field.key);
    const isFlagged = isValueFlagged(field, value);
    return createText(markFlaggedText(formatFieldValue(field, value), isFlagged), variant, {
        color: isFlagged ? 'warning' : 'text',
        align,
    });
}
