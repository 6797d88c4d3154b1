import type { Collections } from '../../models/collections';
import { getEventComponents } from '../../models/queries/timelineQueries';
import { EVENT_COMPONENT_LABELS, type EventComponent } from '../../models/serviceEvent';
import type { ChoiceOption } from '../common/singleChoice';

export function getComponentOptions(
    collections: Collections,
    bikeId: string,
): ChoiceOption<EventComponent>[] {
    return getEventComponents(collections, bikeId).map((value) => ({
        value,
        label: EVENT_COMPONENT_LABELS[value],
    }));
}
