import * as fc from 'fast-check';
import {
    calculateSagDifference,
    calculateSagPct,
    describeSagChange,
    describeSagLengths,
    findSagDifference,
    formatSagDifference,
    formatSagPct,
    sagReadingSchema,
    type SagReading,
} from '../sag';
import { NotebookFixture } from './notebookFixtures';

const PROPERTY_OPTIONS = { seed: 2_875, numRuns: 3_000 };
const UNITS_PER_MM = 10_000;
const EMPTY_REAR_FIELDS = { rearMeasuredMm: null, rearStrokeMm: null, rearPct: null };

function calculateExactPctText(measuredUnits: bigint, travelUnits: bigint): string {
    const quotient = (measuredUnits * 1_000n) / travelUnits;
    const remainder = (measuredUnits * 1_000n) % travelUnits;
    const tenths = remainder * 2n >= travelUnits ? quotient + 1n : quotient;
    return `${tenths / 10n}.${tenths % 10n}`;
}

function createReading(frontMeasuredMm: number, rearMeasuredMm: number | null): SagReading {
    const notebook = new NotebookFixture();
    notebook.addSagReading(notebook.bikeId, frontMeasuredMm, rearMeasuredMm);
    return notebook.collections.sagReadings[0]!;
}

describe('calculateSagPct', () => {
    it.each([
        [37.5, 150, 25],
        [18, 60, 30],
        [46, 160, 28.8],
        [28.5, 200, 14.3],
        [150, 150, 100],
        [16.256, 57.15, 28.4],
        [0.15, 150, 0.1],
    ])('calculates %d of %d mm as %d percent', (measuredMm, travelMm, expectedPct) => {
        expect(calculateSagPct(measuredMm, travelMm)).toBe(expectedPct);
    });

    const lengthsArbitrary = fc
        .integer({ min: UNITS_PER_MM, max: 400 * UNITS_PER_MM })
        .chain((travelUnits) =>
            fc.tuple(fc.integer({ min: 1, max: travelUnits }), fc.constant(travelUnits)),
        );
    // Uniform lengths almost never give a percentage that ends in exactly 0.05.
    const tiesArbitrary = fc
        .tuple(fc.integer({ min: 5, max: 2_000 }), fc.nat(999), fc.constantFrom(-1, 0, 1))
        .map(([factor, tenths, offset]): [number, number] => [
            (2 * tenths + 1) * factor + offset,
            2_000 * factor,
        ]);

    it.each([
        ['for any lengths', lengthsArbitrary],
        ['at and next to rounding ties', tiesArbitrary],
    ])('equals exact BigInt arithmetic %s', (_description, arbitrary) => {
        fc.assert(
            fc.property(arbitrary, ([measuredUnits, travelUnits]) => {
                const expectedText = calculateExactPctText(
                    BigInt(measuredUnits),
                    BigInt(travelUnits),
                );

                expect(
                    calculateSagPct(measuredUnits / UNITS_PER_MM, travelUnits / UNITS_PER_MM),
                ).toBe(Number(expectedText));
            }),
            PROPERTY_OPTIONS,
        );
    });
});

describe('the sag difference', () => {
    it.each([
        [25, 30, -5],
        [20.7, 23.6, -2.9],
        [28.8, 28.8, 0],
    ])('of %d front and %d rear is exactly %d', (frontPct, rearPct, expectedDifference) => {
        expect(calculateSagDifference(frontPct, rearPct)).toBe(expectedDifference);
    });

    it('is taken between the rounded percentages', () => {
        // 25.06 - 30.04 is -4.98, but the displayed values are 25.1 and 30.0.
        expect(findSagDifference(createReading(37.59, 18.024))).toBe(-4.9);
    });

    it('is null without a rear percentage', () => {
        expect(findSagDifference({ frontPct: 25, rearPct: null })).toBeNull();
    });

    it.each([
        [-5, '\u22125.0'],
        [2.9, '+2.9'],
        [0, '0.0'],
        [-0, '0.0'],
        [null, '–'],
    ])('%p prints as %j', (difference, expectedText) => {
        expect(formatSagDifference(difference)).toBe(expectedText);
    });
});

describe('formatSagPct', () => {
    it.each([
        [25, '25.0%'],
        [100, '100.0%'],
        [null, '–'],
    ])('formats %p as %j', (sagPct, expectedText) => {
        expect(formatSagPct(sagPct)).toBe(expectedText);
    });
});

describe('describeSagChange', () => {
    it('gives the change of each end', () => {
        expect(describeSagChange(createReading(39, 15), createReading(37.5, 18))).toBe(
            'Since previous: +1.0 front, −5.0 rear',
        );
    });

    it('omits an end that the previous reading lacks', () => {
        expect(describeSagChange(createReading(39, 15), createReading(39, null))).toBe(
            'Since previous: 0.0 front',
        );
    });
});

describe('describeSagLengths', () => {
    it('converts both ends to inches', () => {
        expect(describeSagLengths(createReading(38.1, 16.256), 'in')).toBe(
            'F 1.50 of 5.91 in · R 0.64 of 2.36 in',
        );
    });

    it('omits the rear of a front-only reading', () => {
        expect(describeSagLengths(createReading(37.5, null), 'mm')).toBe('F 37.5 of 150 mm');
    });
});

describe('sagReadingSchema', () => {
    it.each([
        { frontPct: 25.1 },
        { frontMeasuredMm: 0, frontPct: 0 },
        { frontMeasuredMm: 150.01, frontPct: 100 },
        { rearStrokeMm: null },
        { ...EMPTY_REAR_FIELDS, rearPct: 30 },
    ])('rejects a reading with %j', (overrides) => {
        expect(
            sagReadingSchema.safeParse({ ...createReading(37.5, 18), ...overrides }).success,
        ).toBe(false);
    });
});
