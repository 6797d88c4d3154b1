import { z } from 'zod';
import { MAX_CLICKS_LIMIT } from './adjuster';
import {
    BIKE_ENDS,
    isModelReplaced,
    listComponents,
    type BikeEnd,
    type Suspension,
} from './component';
import { idSchema, optionalNameSchema, timestampSchema } from './fieldSchemas';

export const PRESSURE_RANGE_PSI = { minValue: 0, maxValue: 400 };
export const SPRING_RATE_RANGE = { minValue: 1, maxValue: 2_000 };
export const TOKEN_RANGE = { minValue: 0, maxValue: 10 };

const pressureSchema = z.number().min(PRESSURE_RANGE_PSI.minValue).max(PRESSURE_RANGE_PSI.maxValue);
const springRateSchema = z.number().min(SPRING_RATE_RANGE.minValue).max(SPRING_RATE_RANGE.maxValue);
const tokenCountSchema = z.int().min(TOKEN_RANGE.minValue).max(TOKEN_RANGE.maxValue);

/** An unset value is `null`, or absent from `clicks`. It is never 0. */
export const setupValuesSchema = z.object({
    pressureFront: pressureSchema.nullable(),
    pressureRear: pressureSchema.nullable(),
    springRateFront: springRateSchema.nullable(),
    springRateRear: springRateSchema.nullable(),
    tokensFront: tokenCountSchema.nullable(),
    tokensRear: tokenCountSchema.nullable(),
    /** Clicks from closed, by `<end>.<adjuster key>`. A value may exceed a lowered `maxClicks`. */
    clicks: z.record(z.string(), z.int().min(0).max(MAX_CLICKS_LIMIT)),
});

/** Immutable: an edit or a promotion creates a new record. */
export const setupSchema = setupValuesSchema.extend({
    id: idSchema,
    bikeId: idSchema,
    forkModel: optionalNameSchema,
    shockModel: optionalNameSchema,
    /** Set on a current or former baseline. */
    baselineConditionId: idSchema.nullable(),
    createdAt: timestampSchema,
});

export type SetupValues = z.infer<typeof setupValuesSchema>;
export type Setup = z.infer<typeof setupSchema>;

type ScalarKey = Exclude<keyof SetupValues, 'clicks'>;

export const EMPTY_SETUP_VALUES: SetupValues = {
    pressureFront: null,
    pressureRear: null,
    springRateFront: null,
    springRateRear: null,
    tokensFront: null,
    tokensRear: null,
    clicks: {},
};

function isScalarKey(fieldKey: string): fieldKey is ScalarKey {
    return !fieldKey.includes('.');
}

export function getClickKey(end: BikeEnd, adjusterKey: string): string {
    return `${end}.${adjusterKey}`;
}

export function getFieldValue(values: SetupValues, fieldKey: string): number | null {
    return isScalarKey(fieldKey) ? values[fieldKey] : (values.clicks[fieldKey] ?? null);
}

/** Returns a copy of `values` with one field set or, for `null`, unset. */
export function setFieldValue(
    values: SetupValues,
    fieldKey: string,
    value: number | null,
): SetupValues {
    if (isScalarKey(fieldKey)) {
        return { ...values, [fieldKey]: value };
    }
    const clicks = { ...values.clicks };
    if (value === null) {
        delete clicks[fieldKey];
    } else {
        clicks[fieldKey] = value;
    }
    return { ...values, clicks };
}

export function getRecordedModel(setup: Setup, end: BikeEnd): string {
    return end === 'fork' ? setup.forkModel : setup.shockModel;
}

export function haveSameParts(left: Setup, right: Setup): boolean {
    return !BIKE_ENDS.some((end) =>
        isModelReplaced(getRecordedModel(left, end), getRecordedModel(right, end)),
    );
}

/** Names the parts that `setup` was recorded on and that have since been swapped. */
export function describeFormerParts(setup: Setup, suspension: Suspension): string | null {
    const formerModels = listComponents(suspension).flatMap(({ end, model }) => {
        const recordedModel = getRecordedModel(setup, end);
        return isModelReplaced(recordedModel, model) ? [recordedModel] : [];
    });
    return formerModels.length > 0 ? `Recorded on ${formerModels.join(' and ')}` : null;
}
