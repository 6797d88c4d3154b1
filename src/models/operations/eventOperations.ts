import type { CollectionChanges, Collections } from '../collections';
import { findRecord, getRecord, removeRecord, upsertRecord } from '../records';
import { serviceEventSchema, type EventSpec, type ServiceEvent } from '../serviceEvent';
import type { OperationContext } from './operation';

export interface EventInput extends EventSpec {
    eventId: string;
    bikeId: string;
}

function storeEvent({ serviceEvents }: Collections, event: ServiceEvent): CollectionChanges {
    return { serviceEvents: upsertRecord(serviceEvents, serviceEventSchema.parse(event)) };
}

export function saveEvent(
    collections: Collections,
    { eventId, bikeId, ...spec }: EventInput,
    { now }: OperationContext,
): CollectionChanges {
    return storeEvent(collections, {
        ...spec,
        id: eventId,
        bikeId: getRecord(collections.bikes, bikeId).id,
        createdAt: findRecord(collections.serviceEvents, eventId)?.createdAt ?? now.toISOString(),
    });
}

export function setEventPhoto(
    collections: Collections,
    { eventId, photoUri }: { eventId: string; photoUri: string },
): CollectionChanges {
    return storeEvent(collections, { ...getRecord(collections.serviceEvents, eventId), photoUri });
}

export function deleteEvent({ serviceEvents }: Collections, eventId: string): CollectionChanges {
    return { serviceEvents: removeRecord(serviceEvents, eventId) };
}
