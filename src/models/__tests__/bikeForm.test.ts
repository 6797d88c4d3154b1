import type { LengthUnit } from '../../utils/length';
import {
    createBikeFormSchema,
    createBikeFormValues,
    NEW_BIKE_SPEC,
    type BikeFormValues,
} from '../bikeForm';
import { BIKE_SPEC } from './notebookFixtures';

type FormEdits = Partial<BikeFormValues>;

const FORM_VALUES = { ...createBikeFormValues(NEW_BIKE_SPEC, 'mm'), name: 'Trail 29' };

function parseForm(edits: FormEdits, lengthUnit: LengthUnit = 'mm') {
    return createBikeFormSchema(NEW_BIKE_SPEC, lengthUnit).safeParse({ ...FORM_VALUES, ...edits });
}

function getErrorsByPath(edits: FormEdits, lengthUnit?: LengthUnit): Record<string, string> {
    const issues = parseForm(edits, lengthUnit).error?.issues ?? [];
    return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

function editFork(updates: Partial<BikeFormValues['fork']>): FormEdits {
    return { fork: { ...FORM_VALUES.fork, ...updates } };
}

function editAdjusters(labels: string[], maxClicks = '5'): FormEdits {
    return editFork({
        adjusters: labels.map((label, index) => ({
            key: `custom-${index}`,
            label,
            maxClicks,
            isEnabled: true,
        })),
    });
}

describe('a new bike', () => {
    it('requires a name and nothing else', () => {
        expect(getErrorsByPath({ name: '  ' })).toEqual({ name: 'Enter a name' });
    });

    it.each(['fork', 'shock'] as const)('has an air %s without travel or stroke', (end) => {
        expect(parseForm({}).data?.[end]).toMatchObject({
            springType: 'air',
            travelMm: null,
            strokeMm: null,
        });
    });

    it.each(['fork', 'shock'] as const)(
        'has five enabled %s adjusters with maxClicks 20',
        (end) => {
            expect(parseForm({}).data?.[end]?.adjusters).toMatchObject(
                ['HSC', 'LSC', 'HSR', 'LSR', 'preload'].map((key) => ({
                    key,
                    maxClicks: 20,
                    isEnabled: true,
                })),
            );
        },
    );
});

describe('the bike form', () => {
    it.each(['mm', 'in'] as const)('changes nothing when opened and saved in %s', (lengthUnit) => {
        const values = createBikeFormValues(BIKE_SPEC, lengthUnit);

        expect(createBikeFormSchema(BIKE_SPEC, lengthUnit).parse(values)).toEqual(BIKE_SPEC);
    });

    it('trims the name', () => {
        expect(parseForm({ name: ' Trail 29 ' }).data?.name).toBe('Trail 29');
    });

    it('stores a blank wheel size as null', () => {
        expect(parseForm({ wheelSize: ' ' }).data?.wheelSize).toBeNull();
    });

    it('omits the shock of a hardtail, even if its fields are invalid', () => {
        const shock = { ...FORM_VALUES.shock, strokeMm: '210x55' };

        expect(parseForm({ frameType: 'hardtail', shock }).data?.shock).toBeNull();
    });

    it('accepts text at its length limit', () => {
        const edits = { name: 'n'.repeat(80), notes: 'n'.repeat(5_000) };

        expect(parseForm(edits).data).toMatchObject(edits);
    });

    it('names the length limit that a text exceeds', () => {
        const edits = {
            name: 'n'.repeat(81),
            notes: 'n'.repeat(5_001),
            ...editFork({ model: 'm'.repeat(81) }),
        };

        expect(getErrorsByPath(edits)).toEqual({
            name: 'Use 80 characters or fewer',
            notes: 'Use 5,000 characters or fewer',
            'fork.model': 'Use 80 characters or fewer',
        });
    });

    it.each([
        ['1', 'mm', 1],
        ['400', 'mm', 400],
        ['160mm', 'mm', 160],
        ['62,5', 'mm', 62.5],
        ['6"', 'in', 152.4],
        ['15.75', 'in', 400],
    ] as const)('stores a travel of %j in %s as %d mm', (travelMm, lengthUnit, expectedMm) => {
        expect(parseForm(editFork({ travelMm }), lengthUnit).data?.fork.travelMm).toBe(expectedMm);
    });

    it.each([
        ['0.9', 'mm', 'Enter 1 to 400 mm'],
        ['401', 'mm', 'Enter 1 to 400 mm'],
        ['150', 'in', 'Enter 0.04 to 15.75 in'],
        ['150/160', 'mm', 'Enter a single number in mm'],
    ] as const)('rejects a travel of %j in %s with %j', (travelMm, lengthUnit, expectedError) => {
        expect(getErrorsByPath(editFork({ travelMm }), lengthUnit)).toEqual({
            'fork.travelMm': expectedError,
        });
    });

    it.each([
        ['1', 1],
        ['60', 60],
        [' 16 clicks', 16],
    ])('stores a custom adjuster with maxClicks %j', (text, maxClicks) => {
        expect(parseForm(editAdjusters(['Bottom-out '], text)).data?.fork.adjusters).toMatchObject([
            { label: 'Bottom-out', maxClicks },
        ]);
    });

    it.each(['', '0', '61', '2.5', '-3', '16-18'])(
        'rejects maxClicks %j with the range',
        (text) => {
            expect(getErrorsByPath(editAdjusters(['Bottom-out'], text))).toEqual({
                'fork.adjusters.0.maxClicks': 'Enter a whole number from 1 to 60',
            });
        },
    );

    it('requires the label of a custom adjuster', () => {
        expect(getErrorsByPath(editAdjusters(['']))).toEqual({
            'fork.adjusters.0.label': 'Enter a name',
        });
    });

    it('rejects a label that differs from another only in case and whitespace', () => {
        expect(getErrorsByPath(editAdjusters(['HBO', 'hbo ']))).toEqual({
            'fork.adjusters.1.label': 'Another adjuster has this name',
        });
    });
});
