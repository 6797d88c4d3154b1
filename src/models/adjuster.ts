import { z } from 'zod';
import { idSchema, nameSchema } from './fieldSchemas';

export const MAX_CLICKS_LIMIT = 60;
export const DEFAULT_MAX_CLICKS = 20;
export const MAX_ADJUSTER_COUNT = 12;

export const adjusterSchema = z.object({
    key: idSchema,
    label: nameSchema,
    maxClicks: z.int().min(1).max(MAX_CLICKS_LIMIT),
    isEnabled: z.boolean(),
});

export type Adjuster = z.infer<typeof adjusterSchema>;

export type DampingCircuit = 'compression' | 'rebound';

interface StandardAdjuster {
    key: string;
    label: string;
    description: string;
    circuit: DampingCircuit | null;
}

const STANDARD_ADJUSTERS: StandardAdjuster[] = [
    { key: 'HSC', label: 'HSC', description: 'High-speed comp.', circuit: 'compression' },
    { key: 'LSC', label: 'LSC', description: 'Low-speed comp.', circuit: 'compression' },
    { key: 'HSR', label: 'HSR', description: 'High-speed rebound', circuit: 'rebound' },
    { key: 'LSR', label: 'LSR', description: 'Low-speed rebound', circuit: 'rebound' },
    { key: 'preload', label: 'Preload', description: 'Spring preload', circuit: null },
];

/** Returns `null` for the key of a custom adjuster. */
export function findStandardAdjuster(key: string): StandardAdjuster | null {
    return STANDARD_ADJUSTERS.find((adjuster) => adjuster.key === key) ?? null;
}

export function createStandardAdjusters(): Adjuster[] {
    return STANDARD_ADJUSTERS.map(({ key, label }) => ({
        key,
        label,
        maxClicks: DEFAULT_MAX_CLICKS,
        isEnabled: true,
    }));
}
