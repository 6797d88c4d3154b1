import { z } from 'zod';
import { formatCalendarDay } from '../utils/dates';
import { BIKE_ENDS, END_LABELS } from './component';
import { idSchema, notesSchema, photoFileNameSchema, timestampSchema } from './fieldSchemas';

export const EVENT_TYPES = ['service', 'partSwap', 'tokenChange', 'note'] as const;
export const EVENT_COMPONENTS = [...BIKE_ENDS, 'other'] as const;

export const serviceEventSchema = z.object({
    id: idSchema,
    bikeId: idSchema,
    /** Local calendar day, the same in every time zone. */
    date: z.iso.date(),
    type: z.enum(EVENT_TYPES),
    component: z.enum(EVENT_COMPONENTS),
    description: notesSchema,
    photoUri: photoFileNameSchema.nullable(),
    createdAt: timestampSchema,
});

export type ServiceEvent = z.infer<typeof serviceEventSchema>;

export type EventComponent = ServiceEvent['component'];

/** Everything that the event form edits. */
export const eventSpecSchema = serviceEventSchema.omit({ id: true, bikeId: true, createdAt: true });

export type EventSpec = z.infer<typeof eventSpecSchema>;

export function createEventSpec(now: Date): EventSpec {
    return {
        date: formatCalendarDay(now),
        type: 'service',
        component: 'fork',
        description: '',
        photoUri: null,
    };
}

export const EVENT_TYPE_LABELS: Record<ServiceEvent['type'], string> = {
    service: 'Service',
    partSwap: 'Part swap',
    tokenChange: 'Token change',
    note: 'Note',
};

export const EVENT_COMPONENT_LABELS: Record<EventComponent, string> = {
    ...END_LABELS,
    other: 'Other',
};
