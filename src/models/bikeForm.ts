import { z } from 'zod';
import { LENGTH_UNITS, type LengthUnit } from '../utils/length';
import { formatInputText, parseDisplayValue } from '../utils/quantity';
import { adjusterSchema, createStandardAdjusters, MAX_CLICKS_LIMIT } from './adjuster';
import type { BikeSpec } from './bike';
import { componentSchema, parseComponentLength, type ComponentSpec } from './component';
import { nameSchema, notesSchema, optionalNameSchema } from './fieldSchemas';
import { COUNT_UNIT } from './setupFields';

interface AdjusterFormValues {
    key: string;
    label: string;
    maxClicks: string;
    isEnabled: boolean;
}

interface ComponentFormValues {
    model: string;
    travelMm: string;
    strokeMm: string;
    springType: ComponentSpec['springType'];
    adjusters: AdjusterFormValues[];
}

/** Numbers are the typed text, in the rider's unit. A hardtail's `shock` is kept but ignored. */
export interface BikeFormValues {
    name: string;
    wheelSize: string;
    notes: string;
    frameType: 'fullSuspension' | 'hardtail';
    fork: ComponentFormValues;
    shock: ComponentFormValues;
}

const NEW_COMPONENT_SPEC: ComponentSpec = {
    model: '',
    travelMm: null,
    strokeMm: null,
    springType: 'air',
    adjusters: createStandardAdjusters(),
};

export const NEW_BIKE_SPEC: BikeSpec = {
    name: '',
    wheelSize: null,
    notes: '',
    fork: NEW_COMPONENT_SPEC,
    shock: NEW_COMPONENT_SPEC,
};

const maxClicksSchema = z
    .string()
    .transform((text) => parseDisplayValue(text, COUNT_UNIT))
    .refine(
        (value) => adjusterSchema.shape.maxClicks.safeParse(value).success,
        `Enter a whole number from 1 to ${MAX_CLICKS_LIMIT}`,
    )
    .pipe(z.number());

const adjustersSchema = z
    .array(adjusterSchema.extend({ maxClicks: maxClicksSchema }))
    .superRefine((adjusters, context) => {
        const labels = adjusters.map(({ label }) => label.toLowerCase());
        labels.forEach((label, index) => {
            if (labels.indexOf(label) < index) {
                context.addIssue({
                    code: 'custom',
                    path: [index, 'label'],
                    message: 'Another adjuster has this name',
                });
            }
        });
    });

function createLengthSchema(
    lengthUnit: LengthUnit,
    initialLengthMm: number | null,
): z.ZodType<number | null, string> {
    return z.string().transform((text, context) => {
        const { value, error } = parseComponentLength(text, lengthUnit, initialLengthMm);
        if (error) {
            context.addIssue(error);
        }
        return value;
    });
}

function createComponentSchema(
    initialSpec: ComponentSpec,
    lengthUnit: LengthUnit,
): z.ZodType<ComponentSpec, ComponentFormValues> {
    return z.object({
        model: optionalNameSchema,
        travelMm: createLengthSchema(lengthUnit, initialSpec.travelMm),
        strokeMm: createLengthSchema(lengthUnit, initialSpec.strokeMm),
        springType: componentSchema.shape.springType,
        adjusters: adjustersSchema,
    });
}

export function createBikeFormSchema(
    initialSpec: BikeSpec,
    lengthUnit: LengthUnit,
): z.ZodType<BikeSpec, BikeFormValues> {
    const omitUnusedShock = z.transform(({ frameType, shock, ...values }: BikeFormValues) => ({
        ...values,
        shock: frameType === 'hardtail' ? null : shock,
    }));
    return omitUnusedShock.pipe(
        z.object({
            name: nameSchema,
            wheelSize: optionalNameSchema.transform((wheelSize) => wheelSize || null),
            notes: notesSchema,
            fork: createComponentSchema(initialSpec.fork, lengthUnit),
            shock: createComponentSchema(
                initialSpec.shock ?? NEW_COMPONENT_SPEC,
                lengthUnit,
            ).nullable(),
        }),
    );
}

function createComponentFormValues(
    spec: ComponentSpec,
    lengthUnit: LengthUnit,
): ComponentFormValues {
    return {
        model: spec.model,
        travelMm: formatInputText(spec.travelMm, LENGTH_UNITS[lengthUnit]),
        strokeMm: formatInputText(spec.strokeMm, LENGTH_UNITS[lengthUnit]),
        springType: spec.springType,
        adjusters: spec.adjusters.map((adjuster) => ({
            ...adjuster,
            maxClicks: String(adjuster.maxClicks),
        })),
    };
}

export function createBikeFormValues(spec: BikeSpec, lengthUnit: LengthUnit): BikeFormValues {
    return {
        name: spec.name,
        wheelSize: spec.wheelSize ?? '',
        notes: spec.notes,
        frameType: spec.shock ? 'fullSuspension' : 'hardtail',
        fork: createComponentFormValues(spec.fork, lengthUnit),
        shock: createComponentFormValues(spec.shock ?? NEW_COMPONENT_SPEC, lengthUnit),
    };
}
