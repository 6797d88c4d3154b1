import { formatQuantity, type Unit } from './quantity';

export const PRESSURE_UNIT_NAMES = ['psi', 'bar'] as const;

export type PressureUnit = (typeof PRESSURE_UNIT_NAMES)[number];

export const PRESSURE_UNITS: Record<PressureUnit, Unit> = {
    psi: {
        symbol: 'psi',
        name: 'psi',
        scale: 1,
        minDecimalCount: 0,
        maxDecimalCount: 1,
        suffixPattern: /psi$/i,
    },
    bar: {
        symbol: 'bar',
        name: 'bar',
        scale: 14.5038,
        minDecimalCount: 1,
        maxDecimalCount: 2,
        suffixPattern: /bars?$/i,
    },
};

export function formatPressure(pressurePsi: number, unit: PressureUnit): string {
    return formatQuantity(pressurePsi, PRESSURE_UNITS[unit]);
}
