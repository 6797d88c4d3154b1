import type { BikeSpec } from '../bike';
import { NEW_BIKE_SPEC } from '../bikeForm';
import type { Suspension } from '../component';
import { getSuspension } from '../queries/bikeQueries';
import {
    createSagFormTexts,
    evaluateSagForm,
    type SagFormOptions,
    type SagFormResult,
    type SagFormTexts,
} from '../sagForm';
import { BIKE_SPEC, NotebookFixture } from './notebookFixtures';

function createSuspension(overrides: Partial<BikeSpec> = {}): Suspension {
    const notebook = new NotebookFixture();
    const bikeId = notebook.addBike({ ...BIKE_SPEC, ...overrides });
    return getSuspension(notebook.collections, bikeId);
}

function evaluateTexts(
    texts: Partial<SagFormTexts>,
    overrides: Partial<SagFormOptions> = {},
): SagFormResult {
    const options: SagFormOptions = {
        suspension: createSuspension(),
        lengthUnit: 'mm',
        isEyeToEye: false,
        ...overrides,
    };
    const prefilledTexts = createSagFormTexts(options.suspension, options.lengthUnit);
    return evaluateSagForm({ ...prefilledTexts, ...texts }, options);
}

function listErrors({ inputs }: SagFormResult): string[] {
    return Object.values(inputs).flatMap(({ error }) => error ?? []);
}

describe('createSagFormTexts', () => {
    it.each([
        ['mm', '150', '60'],
        ['in', '5.91', '2.36'],
    ] as const)('prefills only travel and stroke, in %s', (lengthUnit, frontTravel, rearStroke) => {
        expect(createSagFormTexts(createSuspension(), lengthUnit)).toMatchObject({
            frontTravel,
            rearStroke,
            frontMeasured: '',
            rearMeasured: '',
        });
    });
});

describe('evaluateSagForm', () => {
    it('returns both percentages and the measurements to save', () => {
        expect(evaluateTexts({ frontMeasured: '37,5', rearMeasured: '18 mm' })).toMatchObject({
            frontPct: 25,
            rearPct: 30,
            measurements: {
                front: { measuredMm: 37.5, travelMm: 150 },
                rear: { measuredMm: 18, travelMm: 60 },
            },
        });
    });

    it('returns neither measurements nor an error for an untouched form', () => {
        const result = evaluateTexts({});

        expect(result.measurements).toBeNull();
        expect(listErrors(result)).toEqual([]);
    });

    it.each([
        [{ frontMeasured: '37.5' }, 25, null],
        [{ frontMeasured: 'abc', rearMeasured: '18' }, null, 30],
    ])('returns only the percentage of the valid end for %j', (texts, frontPct, rearPct) => {
        expect(evaluateTexts(texts)).toMatchObject({ frontPct, rearPct, measurements: null });
    });

    it.each([
        ['frontMeasured', '160', 'Can’t be more than the 150 mm travel'],
        ['rearMeasured', '60.01', 'Can’t be more than the 60 mm stroke'],
        ['frontMeasured', '0', 'Must be more than 0'],
        ['frontMeasured', '-5', 'Must be more than 0'],
        ['frontMeasured', '0.00001', 'Must be more than 0'],
        ['frontMeasured', '50-50.5', 'Enter a single number in mm'],
        ['frontTravel', '0', 'Enter 1 to 400 mm'],
        ['rearStroke', '401', 'Enter 1 to 400 mm'],
    ] as const)('rejects %s=%j with %j', (fieldName, text, expectedError) => {
        const result = evaluateTexts({
            frontMeasured: '37.5',
            rearMeasured: '18',
            [fieldName]: text,
        });

        expect(result.inputs[fieldName].error).toBe(expectedError);
        expect(result.measurements).toBeNull();
    });

    it('uses a travel that was edited for the reading', () => {
        expect(evaluateTexts({ frontMeasured: '46', frontTravel: '160' }).frontPct).toBe(28.8);
    });

    it('requires only the front of a hardtail', () => {
        const suspension = createSuspension({ shock: null });

        expect(evaluateTexts({ frontMeasured: '30' }, { suspension })).toMatchObject({
            frontPct: 20,
            rearPct: null,
            measurements: { rear: null },
        });
    });

    describe('for a bike without travel and stroke', () => {
        const suspension = createSuspension({ ...NEW_BIKE_SPEC, name: 'New bike' });

        it('returns no error until a measurement is typed', () => {
            expect(listErrors(evaluateTexts({}, { suspension }))).toEqual([]);
        });

        it('asks for the length of each measured end', () => {
            const result = evaluateTexts(
                { frontMeasured: '37.5', rearMeasured: '18' },
                { suspension },
            );

            expect(listErrors(result)).toEqual([
                'Enter the fork’s travel',
                'Enter the shock’s stroke',
            ]);
        });
    });

    describe('in inches', () => {
        const options = { lengthUnit: 'in' } as const;

        it('reads 5.91 against 150 mm of travel as 100 percent', () => {
            const result = evaluateTexts({ frontMeasured: '5.91' }, options);

            expect(result.frontPct).toBe(100);
            expect(listErrors(result)).toEqual([]);
        });

        it('keeps the stored millimetres of a prefilled travel and stroke', () => {
            const result = evaluateTexts({ frontMeasured: '1.5', rearMeasured: '.5' }, options);

            expect(result.measurements).toEqual({
                front: { measuredMm: 38.1, travelMm: 150 },
                rear: { measuredMm: 12.7, travelMm: 60 },
            });
        });

        it('calculates 0.64 of 2.25 as 28.4 percent', () => {
            expect(
                evaluateTexts({ rearMeasured: '0.64', rearStroke: '2.25"' }, options).rearPct,
            ).toBe(28.4);
        });

        it('names the limit in inches', () => {
            expect(listErrors(evaluateTexts({ frontMeasured: '5.92' }, options))).toEqual([
                'Can’t be more than the 5.91 in travel',
            ]);
        });
    });

    describe('eye to eye', () => {
        it.each([
            ['210', '192', 'mm', 18],
            ['210,1', '192,2', 'mm', 17.9],
            ['7.875', '7.25', 'in', 15.875],
            ['8.27', '5.91', 'in', 60],
        ] as const)(
            'measures %s minus %s %s as %d mm',
            (unloadedLength, loadedLength, lengthUnit, expectedMm) => {
                const { inputs } = evaluateTexts(
                    { unloadedLength, loadedLength },
                    { isEyeToEye: true, lengthUnit },
                );

                expect(inputs.rearMeasured).toEqual({ value: expectedMm, error: null });
            },
        );

        it.each([
            ['210', /must be shorter/],
            ['228', /must be shorter/],
            ['18', /60 mm stroke/],
        ])('rejects a loaded length of %s against 210 unloaded', (loadedLength, expectedError) => {
            const { inputs } = evaluateTexts(
                { unloadedLength: '210', loadedLength },
                { isEyeToEye: true },
            );

            expect(inputs.rearMeasured.error).toMatch(expectedError);
        });

        it('ignores an o-ring measurement that was typed earlier', () => {
            expect(evaluateTexts({ rearMeasured: '18' }, { isEyeToEye: true }).rearPct).toBeNull();
        });
    });
});
