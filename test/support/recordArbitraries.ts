import * as fc from 'fast-check';
import { createSetupValues } from '../../dev/sample/notebookBuilder';
import { createStandardAdjusters, type Adjuster } from '../../src/models/adjuster';
import type { BikeSpec } from '../../src/models/bike';
import type { ComponentSpec } from '../../src/models/component';
import type { Prefs } from '../../src/models/prefs';
import type { SagMeasurement } from '../../src/models/sagForm';
import type { SetupValues } from '../../src/models/setup';
import { pickFieldValues, type SetupField } from '../../src/models/setupFields';

/** An edit that is independent of any bike. `applyFieldEdits` maps it to a field and its range. */
export interface FieldEdit {
    fieldIndex: number;
    /** Position in the field's range; `null` unsets the field. */
    rangePct: number | null;
}

export const nameArbitrary = fc.constantFrom(
    'Trail 29',
    'Dry rocky',
    'Öhlins TTX22 m.2',
    'Sam’s "park" <bike> & co',
    '富士見 🚵',
    'N'.repeat(80),
);

export const notesArbitrary = fc.string({ unit: 'grapheme', maxLength: 20 });

const lengthArbitrary = fc.integer({ min: 100, max: 40_000 }).map((hundredths) => hundredths / 100);

function createAdjusterArbitrary(key: string, label: string): fc.Arbitrary<Adjuster> {
    return fc
        .tuple(fc.integer({ min: 1, max: 60 }), fc.boolean())
        .map(([maxClicks, isEnabled]) => ({ key, label, maxClicks, isEnabled }));
}

const adjustersArbitrary = fc
    .tuple(
        fc.array(createAdjusterArbitrary('custom-1', 'Bottom-out'), { maxLength: 1 }),
        ...createStandardAdjusters().map(({ key, label }) => createAdjusterArbitrary(key, label)),
    )
    .map(([customAdjusters, ...standardAdjusters]) => [...standardAdjusters, ...customAdjusters]);

const shockSpecArbitrary: fc.Arbitrary<ComponentSpec> = fc.record({
    model: fc.oneof(nameArbitrary, fc.constant('')),
    travelMm: fc.option(lengthArbitrary),
    strokeMm: fc.option(lengthArbitrary),
    springType: fc.constantFrom('air', 'coil'),
    adjusters: adjustersArbitrary,
});

export const bikeSpecArbitrary: fc.Arbitrary<BikeSpec> = fc.record({
    name: nameArbitrary,
    wheelSize: fc.constantFrom(null, '29', 'Mullet'),
    notes: notesArbitrary,
    fork: shockSpecArbitrary.map((spec) => ({ ...spec, strokeMm: null })),
    shock: fc.option(shockSpecArbitrary, { freq: 3 }),
});

export const sagMeasurementArbitrary: fc.Arbitrary<SagMeasurement> = fc
    .tuple(lengthArbitrary, lengthArbitrary)
    .map((lengths) => ({ measuredMm: Math.min(...lengths), travelMm: Math.max(...lengths) }));

export const prefsArbitrary: fc.Arbitrary<Partial<Prefs>> = fc.record(
    {
        pressureUnit: fc.constantFrom('psi', 'bar'),
        lengthUnit: fc.constantFrom('mm', 'in'),
        theme: fc.constantFrom('dark', 'light', 'system'),
    },
    { requiredKeys: [] },
);

export const fieldEditsArbitrary: fc.Arbitrary<FieldEdit[]> = fc.array(
    fc.record({ fieldIndex: fc.nat(20), rangePct: fc.option(fc.nat(100), { freq: 8 }) }),
    { maxLength: 4 },
);

/** Returns what the editor would save after `edits`: values within range, of active fields only. */
export function applyFieldEdits(
    fields: readonly SetupField[],
    initialValues: SetupValues,
    edits: readonly FieldEdit[],
): SetupValues {
    const activeFields = fields.filter(({ isActive }) => isActive);
    const entries = edits.map(({ fieldIndex, rangePct }) => {
        const { key, minValue, maxValue } = activeFields[fieldIndex % activeFields.length]!;
        const offset = Math.round(((maxValue - minValue) * (rangePct ?? 0)) / 100);
        return [key, rangePct === null ? null : minValue + offset];
    });
    return createSetupValues(
        Object.fromEntries(entries),
        pickFieldValues(initialValues, activeFields),
    );
}
