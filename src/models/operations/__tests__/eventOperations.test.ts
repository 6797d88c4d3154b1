import { addHours } from 'date-fns/addHours';
import { NotebookBuilder } from '../../../../dev/sample/notebookBuilder';
import { createEventSpec } from '../../serviceEvent';
import { deleteEvent, saveEvent, type EventInput } from '../eventOperations';

const NOW = new Date('2027-01-09T09:41:00Z');

let builder: NotebookBuilder;
let input: EventInput;

beforeEach(() => {
    builder = new NotebookBuilder(NOW);
    input = {
        ...createEventSpec(NOW),
        eventId: 'event',
        bikeId: builder.addBike({ name: 'Trail 29' }),
    };
    builder.applyOperation(saveEvent, input);
});

describe('saveEvent', () => {
    it('replaces the event with the same id', () => {
        builder.applyOperation(saveEvent, { ...input, description: 'New seals' });
        expect(builder.collections.serviceEvents).toMatchObject([{ description: 'New seals' }]);
    });

    it('keeps createdAt on an edit', () => {
        builder.now = addHours(NOW, 1);
        builder.applyOperation(saveEvent, input);
        expect(builder.collections.serviceEvents[0].createdAt).toBe(NOW.toISOString());
    });

    it.each([{ bikeId: 'unknown' }, { date: '2027-02-30' }, { photoUri: '../a.jpg' }])(
        'rejects %j',
        (invalidValues) => {
            expect(() =>
                builder.applyOperation(saveEvent, { ...input, ...invalidValues }),
            ).toThrow();
        },
    );
});

describe('deleteEvent', () => {
    it('keeps the other events', () => {
        builder.applyOperation(saveEvent, { ...input, eventId: 'other' });
        builder.applyOperation(deleteEvent, 'event');
        expect(builder.collections.serviceEvents).toMatchObject([{ id: 'other' }]);
    });
});
