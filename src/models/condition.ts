import { z } from 'zod';
import { idSchema, nameSchema, notesSchema } from './fieldSchemas';

export const conditionSchema = z.object({
    id: idSchema,
    bikeId: idSchema,
    name: nameSchema,
    notes: notesSchema,
    baselineSetupId: idSchema.nullable(),
});

export type Condition = z.infer<typeof conditionSchema>;
