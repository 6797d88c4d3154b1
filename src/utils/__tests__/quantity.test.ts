import * as fc from 'fast-check';
import { LENGTH_UNITS } from '../length';
import { PRESSURE_UNITS } from '../pressure';
import { formatInputText, parseBoundedQuantity, parseQuantity } from '../quantity';

const PROPERTY_OPTIONS = { seed: 145_038, numRuns: 1_000 };
const UNITS = { ...PRESSURE_UNITS, ...LENGTH_UNITS };

describe('parseQuantity', () => {
    it.each([
        ['92psi', 'psi', 92],
        [' 92 PSI ', 'psi', 92],
        ['1 bar', 'bar', 14.5038],
        ['2,0 Bars', 'bar', 29.0076],
        ['37,5mm', 'mm', 37.5],
        ['2.25"', 'in', 57.15],
        ['2.25”', 'in', 57.15],
        ['2.25 inches', 'in', 57.15],
        ['.64 in', 'in', 16.256],
    ] as const)('stores %j in a %s field as %d', (text, unitName, expectedValue) => {
        expect(parseQuantity(text, { unit: UNITS[unitName], references: [] })).toEqual({
            value: expectedValue,
            error: null,
        });
    });

    it.each([
        ['6 bar', 'psi', 'psi'],
        ['87 psi', 'bar', 'bar'],
        ['psi', 'psi', 'psi'],
        ['3.7cm', 'mm', 'mm'],
        ['25%', 'mm', 'mm'],
        ['210x55', 'mm', 'mm'],
        ['1 1/2"', 'in', 'inches'],
    ] as const)(
        'rejects %j in a %s field and says what it accepts',
        (text, unitName, expectedName) => {
            expect(parseQuantity(text, { unit: UNITS[unitName], references: [] })).toEqual({
                value: null,
                error: `Enter a single number in ${expectedName}`,
            });
        },
    );

    it('returns neither a value nor an error for blank text', () => {
        expect(parseQuantity('  ', { unit: UNITS.psi, references: [0] })).toEqual({
            value: null,
            error: null,
        });
    });

    it.each(['6', '6.0', '6,00'])(
        'resolves %j bar to the first reference with that displayed value',
        (text) => {
            expect(
                parseQuantity(text, { unit: UNITS.bar, references: [null, 85, 87, 87.05] }).value,
            ).toBe(87);
        },
    );
});

describe.each(Object.values(UNITS))('a round trip in $symbol', (unit) => {
    it('returns the stored value when its displayed text is parsed', () => {
        fc.assert(
            fc.property(fc.integer({ min: 0, max: 4_000_000 }), (tenThousandths) => {
                const storedValue = tenThousandths / 10_000;
                const rule = { unit, minValue: 0, maxValue: 400, references: [storedValue] };

                expect(parseBoundedQuantity(formatInputText(storedValue, unit), rule).value).toBe(
                    storedValue,
                );
            }),
            PROPERTY_OPTIONS,
        );
    });

    it('displays the number that was typed', () => {
        fc.assert(
            fc.property(fc.nat(40_000), (stepCount) => {
                const typedValue = stepCount / 10 ** unit.maxDecimalCount;

                const { value } = parseQuantity(String(typedValue), { unit, references: [] });

                expect(parseFloat(formatInputText(value, unit))).toBe(typedValue);
            }),
            PROPERTY_OPTIONS,
        );
    });
});
