import { z } from 'zod';
import type { ComponentSpec } from './component';
import { idSchema, nameSchema, notesSchema, timestampSchema } from './fieldSchemas';

export const bikeSchema = z.object({
    id: idSchema,
    name: nameSchema,
    wheelSize: nameSchema.nullable(),
    notes: notesSchema,
    createdAt: timestampSchema,
});

export type Bike = z.infer<typeof bikeSchema>;

/** Everything that the bike form edits. */
export interface BikeSpec extends Pick<Bike, 'name' | 'wheelSize' | 'notes'> {
    fork: ComponentSpec;
    shock: ComponentSpec | null;
}
