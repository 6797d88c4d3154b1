export const MINUS_SIGN = '\u2212';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
// Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16.
const LOCALIZED_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
// A comma, the Arabic decimal separator, and the full-width comma and point.
const LOCALIZED_SEPARATOR_PATTERN = /[,\u066b\uff0c\uff0e]/;

/** Parses one decimal number with a point or a comma as its separator; `null` for other text. */
export function parseDecimal(text: string): number | null {
    const normalizedText = text
        .trim()
        .replace(LOCALIZED_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
        .replace(LOCALIZED_SEPARATOR_PATTERN, '.')
        .replace(MINUS_SIGN, '-');
    return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

export function roundDecimal(value: number, decimalCount: number): number {
    return Number(value.toFixed(decimalCount));
}

export function clampNumber(value: number, min: number, max: number): number {
    return Math.min(Math.max(value, min), max);
}
