import { roundDecimal } from '../utils/decimal';
import { convertToDisplayValue } from '../utils/quantity';
import { formatCount, joinParts } from '../utils/text';
import { getFieldValue, type SetupValues } from './setup';
import { formatFieldName, formatFieldValue, isValueFlagged, type SetupField } from './setupFields';

export interface FieldChange {
    field: SetupField;
    from: number | null;
    to: number | null;
}

/** Lists every field whose values differ, including one that `current` leaves unset. */
export function getSetupDifferences(
    fields: readonly SetupField[],
    previous: SetupValues,
    current: SetupValues,
): FieldChange[] {
    return fields
        .map((field) => ({
            field,
            from: getFieldValue(previous, field.key),
            to: getFieldValue(current, field.key),
        }))
        .filter(({ from, to }) => from !== to);
}

/** Omits an inactive field that only one setup has: disabling an adjuster does not turn it. */
export function getEffectiveDifferences(
    fields: readonly SetupField[],
    previous: SetupValues,
    current: SetupValues,
): FieldChange[] {
    return getSetupDifferences(fields, previous, current).filter(
        ({ field, from, to }) => field.isActive || (from !== null && to !== null),
    );
}

/** Lists the differences that count as a run's changes: those where `current` has a value. */
export function getSetupChanges(
    fields: readonly SetupField[],
    previous: SetupValues,
    current: SetupValues,
): FieldChange[] {
    return getSetupDifferences(fields, previous, current).filter(({ to }) => to !== null);
}

export function getChangedFields(
    fields: readonly SetupField[],
    previous: SetupValues,
    current: SetupValues,
): string[] {
    return getSetupChanges(fields, previous, current).map(({ field }) => field.key);
}

export function hasSingleChange(
    fields: readonly SetupField[],
    previous: SetupValues,
    current: SetupValues,
): boolean {
    return getSetupChanges(fields, previous, current).length === 1;
}

export function areSetupsEqual(
    fields: readonly SetupField[],
    left: SetupValues,
    right: SetupValues,
): boolean {
    return getSetupDifferences(fields, left, right).length === 0;
}

/** Lists changes to existing token counts. Entering a count for the first time is not one. */
export function getTokenChanges(
    fields: readonly SetupField[],
    previous: SetupValues,
    current: SetupValues,
): FieldChange[] {
    return getSetupChanges(fields, previous, current).filter(
        ({ field, from }) => field.kind === 'tokens' && from !== null,
    );
}

export function isChangeFlagged({ field, from, to }: FieldChange): boolean {
    return isValueFlagged(field, from) || isValueFlagged(field, to);
}

/** For example `87→85 psi`. */
export function formatValueChange({ field, from, to }: FieldChange): string {
    const values = `${formatFieldValue(field, from)}→${formatFieldValue(field, to)}`;
    return joinParts([values, field.unit.symbol], ' ');
}

/** For example `LSC F 8→10`. */
export function formatChangeLabel(change: FieldChange): string {
    return `${formatFieldName(change.field)} ${formatValueChange(change)}`;
}

/** For example `2 clicks more open`; `null` if a value is unset or both display the same. */
export function describeChangeDirection({ field, from, to }: FieldChange): string | null {
    if (from === null || to === null) {
        return null;
    }
    const { kind, circuit, unit } = field;
    const difference = convertToDisplayValue(to, unit) - convertToDisplayValue(from, unit);
    const amount = roundDecimal(Math.abs(difference), unit.maxDecimalCount);
    if (amount === 0) {
        return null;
    }
    const isIncrease = to > from;
    if (circuit) {
        return `${formatCount(amount, 'click')} more ${isIncrease ? 'open' : 'closed'}`;
    }
    if (kind === 'clicks' || kind === 'tokens') {
        const count = formatCount(amount, kind === 'clicks' ? 'click' : 'token');
        return `${count} ${isIncrease ? 'more' : 'fewer'}`;
    }
    return `${amount} ${unit.symbol} ${isIncrease ? 'more' : 'less'}`;
}
