import { getFieldValue, type SetupValues } from '../../models/setup';
import {
    filterRecordedFields,
    filterVisibleFields,
    formatFieldHeading,
    formatFieldValue,
    type SetupField,
} from '../../models/setupFields';
import { groupItems } from '../../utils/arrays';

const KIND_ORDER: SetupField['kind'][] = ['pressure', 'springRate', 'clicks', 'tokens'];
const HEADING_CHARACTER_WIDTH = 7.5;
const VALUE_CHARACTER_WIDTH = 11;
const MIN_COLUMN_WIDTH = 32;

/** The same field on each end that has it. */
export interface FieldGroup {
    /** Short enough for a column. */
    heading: string;
    rowLabel: string;
    fields: SetupField[];
    /** The estimated width of the group as a table column, at font scale 1. */
    minWidth: number;
}

export function groupRecordedFields(
    allFields: readonly SetupField[],
    values: SetupValues,
): FieldGroup[] {
    const sortedFields = filterVisibleFields(allFields, [values]).sort(
        (left, right) => KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind),
    );
    const estimateValueWidth = (field: SetupField): number =>
        formatFieldValue(field, getFieldValue(values, field.key)).length * VALUE_CHARACTER_WIDTH;
    return [...groupItems(sortedFields, ({ unit, label }) => unit.symbol || label)]
        .filter(([, fields]) => filterRecordedFields(fields, [values]).length > 0)
        .map(([heading, fields]) => ({
            heading,
            rowLabel: fields[0] ? formatFieldHeading(fields[0]) : heading,
            fields,
            minWidth: Math.max(
                MIN_COLUMN_WIDTH,
                heading.length * HEADING_CHARACTER_WIDTH,
                ...fields.map(estimateValueWidth),
            ),
        }));
}
