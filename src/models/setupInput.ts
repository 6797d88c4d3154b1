import { clampNumber, roundDecimal } from '../utils/decimal';
import {
    convertToDisplayValue,
    convertToStoredValue,
    parseBoundedQuantity,
    parseDisplayValue,
    rejectInput,
    type ParsedInput,
} from '../utils/quantity';
import { formatCount } from '../utils/text';
import { getFieldValue, setFieldValue, type SetupValues } from './setup';
import { pickFieldValues, type SetupField } from './setupFields';

export type StepDirection = 1 | -1;

type References = readonly (number | null)[];

const THOUSANDS_SEPARATOR_PATTERN = /^\s*[1-9][.,]\d{3}(?!\d)/;

export function isTypedField(field: SetupField): boolean {
    return field.kind === 'pressure' || field.kind === 'springRate';
}

export function parseFieldInput(
    field: SetupField,
    text: string,
    references: References,
): ParsedInput {
    if (field.maxValue >= 1_000 && THOUSANDS_SEPARATOR_PATTERN.test(text)) {
        return rejectInput('That could be thousands or a decimal. Type it without the separator');
    }
    // Hidden decimals would produce a change label with two equal numbers.
    const { maxDecimalCount } = field.unit;
    const displayValue = parseDisplayValue(text, field.unit);
    if (displayValue !== null && displayValue !== roundDecimal(displayValue, maxDecimalCount)) {
        return rejectInput(`Use at most ${formatCount(maxDecimalCount, 'decimal place')}`);
    }
    return parseBoundedQuantity(text, { ...field, references });
}

/** Returns the value after one stepper press. It equals `value` if the press has no effect. */
export function stepFieldValue(
    field: SetupField,
    value: number | null,
    direction: StepDirection,
    references: References,
): number | null {
    const { unit, step, minValue, maxValue } = field;
    if (direction === 1 && value !== null && value >= maxValue) {
        return value;
    }
    const displayValue = roundDecimal(
        convertToDisplayValue(value ?? 0, unit) + direction * step,
        unit.maxDecimalCount,
    );
    const steppedValue = convertToStoredValue(displayValue, { unit, references });
    // Clamping to a non-zero minimum would offset every later step: 1, 26, 51 lb/in.
    if (steppedValue < minValue && minValue > 0) {
        return value;
    }
    return clampNumber(steppedValue, minValue, maxValue);
}

/** Picks the values of `fields`, each resolved as if its displayed form had been typed. */
export function resolveLoadedValues(
    fields: readonly SetupField[],
    values: SetupValues,
    getReferences: (fieldKey: string) => References,
): SetupValues {
    let resolvedValues = pickFieldValues(values, fields);
    for (const { key, unit } of fields) {
        const value = getFieldValue(values, key);
        if (value !== null) {
            const format = { unit, references: [...getReferences(key), value] };
            const storedValue = convertToStoredValue(convertToDisplayValue(value, unit), format);
            resolvedValues = setFieldValue(resolvedValues, key, storedValue);
        }
    }
    return resolvedValues;
}
