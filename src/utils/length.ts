import { formatQuantity, type Unit } from './quantity';

export const LENGTH_UNIT_NAMES = ['mm', 'in'] as const;

export type LengthUnit = (typeof LENGTH_UNIT_NAMES)[number];

export const LENGTH_UNITS: Record<LengthUnit, Unit> = {
    mm: {
        symbol: 'mm',
        name: 'mm',
        scale: 1,
        minDecimalCount: 0,
        maxDecimalCount: 2,
        suffixPattern: /mm$/i,
    },
    in: {
        symbol: 'in',
        name: 'inches',
        scale: 25.4,
        minDecimalCount: 2,
        maxDecimalCount: 2,
        suffixPattern: /(in|inch|inches|["”″])$/i,
    },
};

export function formatLength(lengthMm: number, unit: LengthUnit): string {
    return formatQuantity(lengthMm, LENGTH_UNITS[unit]);
}
