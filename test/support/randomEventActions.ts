import * as fc from 'fast-check';
import type { Collections } from '../../src/models/collections';
import { EVENT_COMPONENTS, EVENT_TYPES } from '../../src/models/serviceEvent';
import { formatCalendarDay } from '../../src/utils/dates';
import { defineRecordAction } from './actionDefinition';
import type { WeightedAction } from './randomActions';
import { selectEditableRuns } from './randomSessionActions';
import { notesArbitrary } from './recordArbitraries';

const eventFieldsArbitrary = fc.record({
    date: fc
        .date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
        .map(formatCalendarDay),
    type: fc.constantFrom(...EVENT_TYPES),
    component: fc.constantFrom(...EVENT_COMPONENTS),
    description: notesArbitrary,
});

// The fake storage uses the URI as the image data, so its length varies the base64 padding.
const sourceUriArbitrary = fc.string().map((name) => `file:///picked/${name}`);

const selectEvents = ({ serviceEvents }: Collections) => serviceEvents;

const addEventAction = defineRecordAction(
    'addEvent',
    ({ bikes }) => bikes,
    eventFieldsArbitrary,
    ({ actions, services }, bike, fields) =>
        actions.saveEvent({
            ...fields,
            eventId: services.generateId(),
            bikeId: bike.id,
            photoUri: null,
        }),
);

const editEventAction = defineRecordAction(
    'editEvent',
    selectEvents,
    fc.oneof(eventFieldsArbitrary, fc.constant({ photoUri: null })),
    ({ actions }, event, edits) => actions.saveEvent({ ...event, ...edits, eventId: event.id }),
);

const deleteEventAction = defineRecordAction(
    'deleteEvent',
    selectEvents,
    fc.constant(null),
    ({ actions }, { id }) => actions.deleteEvent(id),
);

const attachEventPhotoAction = defineRecordAction(
    'attachEventPhoto',
    selectEvents,
    sourceUriArbitrary,
    ({ actions }, { id }, sourceUri) => actions.attachEventPhoto({ eventId: id, sourceUri }),
);

const attachRunPhotoAction = defineRecordAction(
    'attachRunPhoto',
    selectEditableRuns,
    sourceUriArbitrary,
    ({ actions }, { id }, sourceUri) => actions.attachRunPhoto({ runId: id, sourceUri }),
);

const removeRunPhotoAction = defineRecordAction(
    'removeRunPhoto',
    selectEditableRuns,
    fc.constant(null),
    ({ actions }, { id }) => actions.removeRunPhoto(id),
);

export const EVENT_AND_PHOTO_ACTIONS: WeightedAction[] = [
    { weight: 8, arbitrary: addEventAction },
    { weight: 3, arbitrary: editEventAction },
    { weight: 2, arbitrary: deleteEventAction },
    { weight: 8, arbitrary: attachEventPhotoAction },
    { weight: 8, arbitrary: attachRunPhotoAction },
    { weight: 2, arbitrary: removeRunPhotoAction },
];
