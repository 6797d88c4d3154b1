import { formatMonthAndYear } from '../../utils/dates';
import type { Collections } from '../collections';
import { EVENT_COMPONENTS, type EventComponent, type ServiceEvent } from '../serviceEvent';
import { getSuspension } from './bikeQueries';

/** Omits the shock for a hardtail, unless the bike has events from when it had one. */
export function getEventComponents(collections: Collections, bikeId: string): EventComponent[] {
    const isShockOffered =
        getSuspension(collections, bikeId).shock !== null ||
        collections.serviceEvents.some(
            (event) => event.bikeId === bikeId && event.component === 'shock',
        );
    return EVENT_COMPONENTS.filter((component) => component !== 'shock' || isShockOffered);
}

/** Returns `null` if `event` is in the same month as the event listed before it. */
export function findMonthHeading(
    event: ServiceEvent,
    precedingEvent: ServiceEvent | undefined,
): string | null {
    const heading = formatMonthAndYear(event.date);
    return precedingEvent && formatMonthAndYear(precedingEvent.date) === heading ? null : heading;
}
