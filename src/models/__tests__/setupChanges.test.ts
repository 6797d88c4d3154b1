import * as fc from 'fast-check';
import { createSetupValues } from '../../../dev/sample/notebookBuilder';
import {
    describeChangeDirection,
    formatChangeLabel,
    getChangedFields,
    getSetupDifferences,
} from '../setupChanges';
import { createField, createValues, NotebookFixture } from './notebookFixtures';

const FIELDS = new NotebookFixture().getFields();
const FIELD_KEYS = [
    'pressureFront',
    'pressureRear',
    'springRateFront',
    'springRateRear',
    'tokensFront',
    'tokensRear',
    'shock.HBO',
    ...['HSC', 'LSC', 'HSR', 'LSR', 'preload'].flatMap((key) => [`fork.${key}`, `shock.${key}`]),
];

describe('getChangedFields', () => {
    it('counts a value of 0 after an unset value as a change', () => {
        expect(getChangedFields(FIELDS, createValues(), createValues({ 'fork.HSC': 0 }))).toEqual([
            'fork.HSC',
        ]);
    });

    it('does not count a value that became unset', () => {
        expect(
            getChangedFields(FIELDS, createValues(), createValues({ 'fork.LSC': null })),
        ).toEqual([]);
    });

    it('returns exactly the keys with a value that differs from the previous one', () => {
        const valuesArbitrary = fc.dictionary(fc.constantFrom(...FIELD_KEYS), fc.nat(2), {
            maxKeys: 14,
            size: 'max',
        });
        fc.assert(
            fc.property(valuesArbitrary, valuesArbitrary, (previous, current) => {
                const expectedKeys = Object.keys(current).filter(
                    (key) => current[key] !== previous[key],
                );

                const keys = getChangedFields(
                    FIELDS,
                    createSetupValues(previous),
                    createSetupValues(current),
                );

                expect(keys.sort()).toEqual(expectedKeys.sort());
            }),
            { seed: 810, numRuns: 1_000 },
        );
    });
});

describe('getSetupDifferences', () => {
    it('includes a value that became unset', () => {
        const differences = getSetupDifferences(
            FIELDS,
            createValues(),
            createValues({ 'fork.LSC': null }),
        );

        expect(differences.map(formatChangeLabel)).toEqual(['LSC F 8→–']);
    });
});

describe('formatChangeLabel', () => {
    it.each([
        ['LSC F 8→10', 'fork.LSC', 8, 10],
        ['HSR R 4→3', 'shock.HSR', 4, 3],
        ['Pressure F 87→85 psi', 'pressureFront', 87, 85],
        ['Tokens R 1→2', 'tokensRear', 1, 2],
        ['Spring R 450→475 lb/in', 'springRateRear', 450, 475],
        ['HSC F –→3', 'fork.HSC', null, 3],
        ['HBO R 0→1', 'shock.HBO', 0, 1],
    ])('returns %j', (expectedLabel, fieldKey, from, to) => {
        expect(formatChangeLabel({ field: createField(fieldKey), from, to })).toBe(expectedLabel);
    });

    it('converts pressures to bar', () => {
        expect(
            formatChangeLabel({ field: createField('pressureFront', 'bar'), from: 87, to: 85 }),
        ).toBe('Pressure F 6.0→5.86 bar');
    });
});

describe('describeChangeDirection', () => {
    it.each([
        ['fork.LSC', 8, 10, '2 clicks more open'],
        ['shock.HSR', 4, 3, '1 click more closed'],
        ['fork.preload', 2, 4, '2 clicks more'],
        ['shock.HBO', 2, 1, '1 click fewer'],
        ['tokensRear', 1, 2, '1 token more'],
        ['pressureFront', 87.3, 87.1, '0.2 psi less'],
        ['fork.HSC', null, 3, null],
    ])('describes %s from %p to %p as %p', (fieldKey, from, to, expectedText) => {
        expect(describeChangeDirection({ field: createField(fieldKey), from, to })).toBe(
            expectedText,
        );
    });

    it('returns null for a change that is too small to display', () => {
        // 6.0 bar is stored as 87.0228 psi, which is displayed as 87 psi.
        expect(
            describeChangeDirection({ field: createField('pressureFront'), from: 87, to: 87.0228 }),
        ).toBeNull();
    });
});
