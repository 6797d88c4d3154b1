import { z } from 'zod';
import { idSchema } from './fieldSchemas';
import { setupValuesSchema } from './setup';

/** The unsaved values of a new run. At most one exists. */
export const runDraftSchema = z.object({
    sessionId: idSchema,
    values: setupValuesSchema,
});

export type RunDraft = z.infer<typeof runDraftSchema>;
