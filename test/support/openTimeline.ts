import type { BikeSpec } from '../../src/models/bike';
import { saveEvent } from '../../src/models/operations/eventOperations';
import { createEventSpec, type EventSpec } from '../../src/models/serviceEvent';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBikeFixture } from '../fixtures/trailBikeFixtures';
import { pressButtons } from './interactions';
import { launchApp } from './renderApp';

export const STORED_PHOTO_NAME = 'stored.jpg';

/** Creates `events` in order; each defaults to a fork service today. STORED_PHOTO_NAME exists. */
export async function openTimeline(
    events: Partial<EventSpec>[] = [],
    bikeSpec: Partial<BikeSpec> = {},
) {
    const { builder, bikeId } = createBikeFixture(bikeSpec);
    events.forEach((event, index) =>
        builder.applyOperation(saveEvent, {
            ...createEventSpec(builder.now),
            ...event,
            bikeId,
            eventId: `event-${index}`,
        }),
    );
    const services = createFakeServices(builder.collections);
    services.photoStorage.base64ByFileName.set(STORED_PHOTO_NAME, 'AAAA');
    await launchApp(services);
    await pressButtons('Trail 29', 'Timeline');
    return services;
}
