export const MINUS_SIGN = '\u2212';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses one decimal number with a point or a comma as its separator; `null` for other text. */
export function parseDecimal(text: string): number | null {
    // NFKC maps the full-width digits of East Asian keyboards to ASCII.
    const normalizedText = text.normalize('NFKC').trim().replace(MINUS_SIGN, '-').replace(',', '.');
    return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}

export function roundDecimal(value: number, decimalCount: number): number {
    return Number(value.toFixed(decimalCount));
}

export function clampNumber(value: number, min: number, max: number): number {
    return Math.min(Math.max(value, min), max);
}
