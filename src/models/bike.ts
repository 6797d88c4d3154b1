import { z } from 'zod';
import { idSchema, nameSchema, notesSchema, timestampSchema } from './fieldSchemas';

export const bikeSchema = z.object({
    id: idSchema,
    name: nameSchema,
    wheelSize: nameSchema.nullable(),
    notes: notesSchema,
    createdAt: timestampSchema,
});

export type Bike = z.infer<typeof bikeSchema>;
