import { z } from 'zod';
import { LENGTH_UNIT_NAMES } from '../utils/length';
import { PRESSURE_UNIT_NAMES } from '../utils/pressure';

export const prefsSchema = z.object({
    pressureUnit: z.enum(PRESSURE_UNIT_NAMES),
    lengthUnit: z.enum(LENGTH_UNIT_NAMES),
    theme: z.enum(['dark', 'light', 'system']),
    isDisclaimerAccepted: z.boolean(),
});

export type Prefs = z.infer<typeof prefsSchema>;

export const DEFAULT_PREFS: Prefs = {
    pressureUnit: 'psi',
    lengthUnit: 'mm',
    theme: 'dark',
    isDisclaimerAccepted: false,
};
