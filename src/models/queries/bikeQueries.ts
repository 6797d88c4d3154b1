import { sortNewestFirst } from '../../utils/arrays';
import type { Collections } from '../collections';
import type { Suspension } from '../component';
import type { Condition } from '../condition';
import type { SagReading } from '../sag';
import type { ServiceEvent } from '../serviceEvent';
import { createSetupFields, type SetupField } from '../setupFields';

export function getSuspension({ components }: Collections, bikeId: string): Suspension {
    const bikeComponents = components.filter((component) => component.bikeId === bikeId);
    const fork = bikeComponents.find(({ end }) => end === 'fork');
    if (!fork) {
        throw new Error(`Missing fork component: bikeId=${bikeId}`);
    }
    return { fork, shock: bikeComponents.find(({ end }) => end === 'shock') ?? null };
}

export function getSetupFields(collections: Collections, bikeId: string): SetupField[] {
    return createSetupFields(getSuspension(collections, bikeId), collections.prefs.pressureUnit);
}

export function getBikeConditions({ conditions }: Collections, bikeId: string): Condition[] {
    return conditions.filter((condition) => condition.bikeId === bikeId);
}

/** Newest first. */
export function getBikeSagReadings({ sagReadings }: Collections, bikeId: string): SagReading[] {
    const bikeReadings = sagReadings.filter((reading) => reading.bikeId === bikeId);
    return sortNewestFirst(bikeReadings, ({ takenAt }) => takenAt);
}

/** Newest day first; within a day, the most recently created first. */
export function getBikeEvents({ serviceEvents }: Collections, bikeId: string): ServiceEvent[] {
    const bikeEvents = serviceEvents.filter((event) => event.bikeId === bikeId);
    return sortNewestFirst(bikeEvents, ({ date, createdAt }) => `${date} ${createdAt}`);
}
