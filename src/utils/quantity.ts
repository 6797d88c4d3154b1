import { parseDecimal, roundDecimal } from './decimal';

export interface Unit {
    symbol: string;
    /** The unit in a sentence. */
    name: string;
    /** Stored units per displayed unit. */
    scale: number;
    minDecimalCount: number;
    maxDecimalCount: number;
    /** Matches the unit's name at the end of typed or pasted text. */
    suffixPattern: RegExp;
}

interface QuantityFormat {
    unit: Unit;
    /** Stored values, in order of precedence, that their displayed form resolves back to. */
    references: readonly (number | null)[];
}

interface QuantityRule extends QuantityFormat {
    minValue: number;
    maxValue: number;
}

/** Empty text has neither a value nor an error. `error` is text for the rider. */
export interface ParsedInput {
    value: number | null;
    error: string | null;
}

export const EMPTY_INPUT: ParsedInput = { value: null, error: null };

const STORED_DECIMAL_COUNT = 4;

export function rejectInput(error: string): ParsedInput {
    return { value: null, error };
}

export function convertToDisplayValue(storedValue: number, unit: Unit): number {
    return roundDecimal(storedValue / unit.scale, unit.maxDecimalCount);
}

/** Input equal to the displayed form of a reference is that reference, so conversion cannot drift. */
export function convertToStoredValue(
    displayValue: number,
    { unit, references }: QuantityFormat,
): number {
    const matchingReference = references.find(
        (reference) =>
            reference !== null && convertToDisplayValue(reference, unit) === displayValue,
    );
    return matchingReference ?? roundDecimal(displayValue * unit.scale, STORED_DECIMAL_COUNT);
}

export function formatNumber(storedValue: number, unit: Unit): string {
    const displayValue = convertToDisplayValue(storedValue, unit);
    const shortestText = displayValue.toFixed(unit.minDecimalCount);
    return Number(shortestText) === displayValue ? shortestText : String(displayValue);
}

export function formatQuantity(storedValue: number, unit: Unit): string {
    return `${formatNumber(storedValue, unit)} ${unit.symbol}`.trimEnd();
}

export function formatInputText(storedValue: number | null, unit: Unit): string {
    return storedValue === null ? '' : formatNumber(storedValue, unit);
}

/** Parses `text` in the displayed unit, without conversion. */
export function parseDisplayValue(text: string, unit: Unit): number | null {
    return parseDecimal(text.trim().replace(unit.suffixPattern, ''));
}

export function parseQuantity(text: string, format: QuantityFormat): ParsedInput {
    if (text.trim() === '') {
        return EMPTY_INPUT;
    }
    const displayValue = parseDisplayValue(text, format.unit);
    if (displayValue === null) {
        return rejectInput(`Enter a single number in ${format.unit.name}`);
    }
    return { value: convertToStoredValue(displayValue, format), error: null };
}

export function parseBoundedQuantity(text: string, rule: QuantityRule): ParsedInput {
    const { unit, minValue, maxValue, references } = rule;
    const input = parseQuantity(text, { unit, references: [...references, minValue, maxValue] });
    if (input.value !== null && (input.value < minValue || input.value > maxValue)) {
        const range = `${convertToDisplayValue(minValue, unit)} to ${formatQuantity(maxValue, unit)}`;
        return rejectInput(`Enter ${range}`);
    }
    return input;
}
