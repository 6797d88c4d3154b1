/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/Los_Angeles"}
 */
import { BIKE_SPEC, FORK_SPEC } from '../../models/__tests__/notebookFixtures';
import { createStoreFixture, getSessionStateAt } from './storeFixtures';

describe('in Los Angeles', () => {
    it.each([
        ['start', '2027-03-13T10:00', '2027-03-14T10:59', '2027-03-14T11:00'],
        ['end', '2027-11-06T10:00', '2027-11-07T08:59', '2027-11-07T09:00'],
    ])(
        'a session closes after 24 elapsed hours across the %s of daylight saving',
        async (_transition, startTime, lastOpenTime, closeTime) => {
            const store = await createStoreFixture(new Date(startTime));

            expect(await getSessionStateAt(store, lastOpenTime)).toBe('open');
            expect(await getSessionStateAt(store, closeTime)).toBe('closed');
        },
    );

    it('a part swap in the evening has the local date, not the UTC date', async () => {
        const { actions, bikeId, getCollections } = await createStoreFixture(
            new Date('2027-03-01T05:00:00Z'),
        );
        const fork = { ...FORK_SPEC, model: 'Lyrik' };

        await actions.saveBike({ ...BIKE_SPEC, bikeId, fork, shouldAddToTimeline: true });

        expect(getCollections().serviceEvents).toMatchObject([{ date: '2027-02-28' }]);
    });
});
