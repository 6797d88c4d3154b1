import {
    BIKE_SPEC,
    FORK_SPEC,
    NotebookFixture,
    updateAdjuster,
} from '../../__tests__/notebookFixtures';
import { countNewlyFlaggedSetups, describeBikeRecords } from '../bikeEditQueries';

let notebook: NotebookFixture;

beforeEach(() => {
    notebook = new NotebookFixture();
    notebook.addRun(notebook.sessionId, { 'fork.LSC': 10 });
    notebook.addRun(notebook.sessionId, { 'fork.LSC': 6 });
    notebook.addRun(notebook.addHardtail().sessionId, { 'fork.LSC': 12 });
});

describe('countNewlyFlaggedSetups', () => {
    function countFlaggedSetups(maxClicks: number): number {
        const fork = updateAdjuster(FORK_SPEC, 'LSC', { maxClicks });
        return countNewlyFlaggedSetups(notebook.collections, notebook.bikeId, {
            ...BIKE_SPEC,
            fork,
        });
    }

    it.each([
        [10, 0],
        [9, 1],
        [7, 2],
        [5, 3],
    ])(
        "for maxClicks %d counts %d of the bike's baselines and runs",
        (maxClicks, expectedCount) => {
            expect(countFlaggedSetups(maxClicks)).toBe(expectedCount);
        },
    );

    it('returns 0 for a maxClicks that was lowered in an earlier edit', () => {
        notebook.editBike({ fork: updateAdjuster(FORK_SPEC, 'LSC', { maxClicks: 5 }) });

        expect(countFlaggedSetups(5)).toBe(0);
    });
});

describe('describeBikeRecords', () => {
    it('counts the record types that the bike has', () => {
        expect(describeBikeRecords(notebook.collections, notebook.bikeId)).toEqual([
            '1 condition',
            '1 session',
            '2 runs',
        ]);
    });
});
