import { z } from 'zod';
import { formatLength, LENGTH_UNITS, type LengthUnit } from '../utils/length';
import { parseBoundedQuantity, type ParsedInput } from '../utils/quantity';
import { joinParts } from '../utils/text';
import { adjusterSchema, MAX_ADJUSTER_COUNT } from './adjuster';
import { idSchema, optionalNameSchema } from './fieldSchemas';

const MIN_LENGTH_MM = 1;
const MAX_LENGTH_MM = 400;

export const BIKE_ENDS = ['fork', 'shock'] as const;

export type BikeEnd = (typeof BIKE_ENDS)[number];

export const END_LABELS: Record<BikeEnd, string> = { fork: 'Fork', shock: 'Shock' };
export const END_POSITIONS: Record<BikeEnd, string> = { fork: 'Front', shock: 'Rear' };
export const END_INITIALS: Record<BikeEnd, string> = { fork: 'F', shock: 'R' };

export const componentLengthSchema = z.number().min(MIN_LENGTH_MM).max(MAX_LENGTH_MM);

export const componentSchema = z.object({
    id: idSchema,
    bikeId: idSchema,
    end: z.enum(BIKE_ENDS),
    model: optionalNameSchema,
    /** Wheel travel. */
    travelMm: componentLengthSchema.nullable(),
    /** Shaft stroke; always `null` for a fork. */
    strokeMm: componentLengthSchema.nullable(),
    springType: z.enum(['air', 'coil']),
    adjusters: z.array(adjusterSchema).max(MAX_ADJUSTER_COUNT),
});

export type Component = z.infer<typeof componentSchema>;

export type ComponentSpec = Omit<Component, 'id' | 'bikeId' | 'end'>;

export interface Suspension {
    fork: Component;
    /** `null` for a hardtail. */
    shock: Component | null;
}

export function listComponents({ fork, shock }: Suspension): Component[] {
    return shock ? [fork, shock] : [fork];
}

export function parseComponentLength(
    text: string,
    lengthUnit: LengthUnit,
    initialLengthMm: number | null,
): ParsedInput {
    return parseBoundedQuantity(text, {
        unit: LENGTH_UNITS[lengthUnit],
        minValue: MIN_LENGTH_MM,
        maxValue: MAX_LENGTH_MM,
        references: [initialLengthMm],
    });
}

/** A change of case, spacing or hyphens is a spelling correction, and an empty name is unknown. */
export function isModelReplaced(previousModel: string, currentModel: string): boolean {
    const [previousKey, currentKey] = [previousModel, currentModel].map((model) =>
        model.toLowerCase().replace(/[\s-]/g, ''),
    );
    return previousKey !== '' && currentKey !== '' && previousKey !== currentKey;
}

/** Describes replaced values, one a line. Entering a value for the first time is not a swap. */
export function describePartSwap(
    previous: ComponentSpec,
    current: ComponentSpec,
    lengthUnit: LengthUnit,
): string {
    const describeLength = (label: string, fromMm: number | null, toMm: number | null): string =>
        fromMm !== null && toMm !== null && fromMm !== toMm
            ? `${label} ${formatLength(fromMm, lengthUnit)} → ${formatLength(toMm, lengthUnit)}`
            : '';
    return joinParts(
        [
            isModelReplaced(previous.model, current.model) &&
                `${previous.model} → ${current.model}`,
            describeLength('Travel', previous.travelMm, current.travelMm),
            describeLength('Stroke', previous.strokeMm, current.strokeMm),
            previous.springType !== current.springType &&
                `Spring ${previous.springType} → ${current.springType}`,
        ],
        '\n',
    );
}
