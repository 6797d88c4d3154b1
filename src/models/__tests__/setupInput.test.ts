import * as fc from 'fast-check';
import { parseFieldInput, stepFieldValue } from '../setupInput';
import { createField } from './notebookFixtures';

const FIELDS = {
    psi: createField('pressureFront'),
    bar: createField('pressureFront', 'bar'),
    springRate: createField('springRateRear'),
    clicks: createField('fork.LSC'),
    tokens: createField('tokensFront'),
};

describe('parseFieldInput', () => {
    it.each([
        ['92psi', 'psi', 92],
        ['87,5', 'psi', 87.5],
        ['87.50', 'psi', 87.5],
        ['0', 'psi', 0],
        ['-0', 'psi', 0],
        ['400', 'psi', 400],
        ['', 'psi', null],
        ['27.58', 'bar', 400],
        ['5,5', 'bar', 79.7709],
        ['1', 'springRate', 1],
        ['2000', 'springRate', 2_000],
        ['450lbs', 'springRate', 450],
        ['450 lb/in', 'springRate', 450],
    ] as const)('stores %j in the %s field as %p', (text, fieldName, expectedValue) => {
        expect(parseFieldInput(FIELDS[fieldName], text, [])).toEqual({
            value: expectedValue,
            error: null,
        });
    });

    it.each([
        ['27.6', 'bar', '0 to 27.58 bar'],
        ['-1', 'bar', '0 to 27.58 bar'],
        ['401', 'psi', '0 to 400 psi'],
        ['-1', 'psi', '0 to 400 psi'],
        ['85-90', 'psi', 'a single number in psi'],
        ['87.25', 'psi', 'at most 1 decimal place'],
        ['5.865', 'bar', 'at most 2 decimal places'],
        ['0', 'springRate', '1 to 2000 lb/in'],
        ['2001', 'springRate', '1 to 2000 lb/in'],
        ['1,000', 'springRate', 'without the separator'],
        ['450x2.8', 'springRate', 'a single number in lb/in'],
        ['80 N/mm', 'springRate', 'a single number in lb/in'],
    ] as const)('rejects %j in the %s field with %j', (text, fieldName, expectedError) => {
        expect(parseFieldInput(FIELDS[fieldName], text, [])).toEqual({
            value: null,
            error: expect.stringContaining(expectedError),
        });
    });

    it('keeps 87 psi when its displayed value in bar is retyped', () => {
        expect(parseFieldInput(FIELDS.bar, '6,0', [87]).value).toBe(87);
    });

    it('prefers a reference to the limit with the same displayed value', () => {
        expect(parseFieldInput(FIELDS.bar, '27.58', [399.96]).value).toBe(399.96);
    });
});

describe('stepFieldValue', () => {
    it.each([
        ['psi', 87, 88],
        ['psi', 87.5, 88.5],
        ['clicks', 8, 9],
        ['tokens', 1, 2],
    ] as const)('increments %s from %d to %d', (fieldName, value, expectedValue) => {
        expect(stepFieldValue(FIELDS[fieldName], value, 1, [])).toBe(expectedValue);
    });

    it('increments 6.0 bar to 6.05 bar', () => {
        expect(stepFieldValue(FIELDS.bar, 87, 1, [87])).toBeCloseTo(6.05 * 14.5038, 3);
    });

    it.each([
        ['clicks', 12, 1],
        ['clicks', 0, -1],
        ['tokens', 10, 1],
        ['tokens', 0, -1],
        ['psi', 400, 1],
        ['bar', 0, -1],
        ['springRate', 2_000, 1],
        ['springRate', 1, -1],
    ] as const)('keeps %s at its limit of %d', (fieldName, limit, direction) => {
        expect(stepFieldValue(FIELDS[fieldName], limit, direction, [])).toBe(limit);
    });

    it('clamps a step that crosses the limit', () => {
        expect(stepFieldValue(FIELDS.psi, 399.5, 1, [])).toBe(400);
    });

    it.each([
        [1, 1],
        [-1, 0],
    ] as const)('steps an unset count in direction %d to %d', (direction, expectedValue) => {
        expect(stepFieldValue(FIELDS.clicks, null, direction, [8])).toBe(expectedValue);
    });

    it('does not increment a value above a lowered maxClicks', () => {
        expect(stepFieldValue(FIELDS.clicks, 16, 1, [16])).toBe(16);
    });

    it('decrements a value above a lowered maxClicks to maxClicks', () => {
        expect(stepFieldValue(FIELDS.clicks, 16, -1, [16, 15])).toBe(12);
    });

    it.each(['psi', 'bar'] as const)(
        'returns to the stored psi after an increment and a decrement in %s',
        (fieldName) => {
            const field = FIELDS[fieldName];
            fc.assert(
                fc.property(fc.nat(3_980_000), (tenThousandths) => {
                    const storedPsi = tenThousandths / 10_000;

                    const incrementedPsi = stepFieldValue(field, storedPsi, 1, [storedPsi]);

                    expect(incrementedPsi).toBeGreaterThan(storedPsi);
                    expect(stepFieldValue(field, incrementedPsi, -1, [storedPsi])).toBe(storedPsi);
                }),
                { seed: 87, numRuns: 1_000 },
            );
        },
    );
});
