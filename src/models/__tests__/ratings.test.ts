import { calculateRatingAverage } from '../ratings';

describe('calculateRatingAverage', () => {
    const runs = [
        { ratings: { overall: 4, traction: 2 } },
        { ratings: null },
        { ratings: { overall: 5 } },
    ];

    it.each([
        ['overall', 4.5, 2],
        ['traction', 2, 1],
        ['comfort', null, 0],
    ] as const)('covers only the runs that have a rating for %s', (key, average, ratedCount) => {
        expect(calculateRatingAverage(runs, key)).toEqual({ average, ratedCount });
    });

    it('rounds half up to one decimal', () => {
        const ratedRuns = [3, 3, 3, 4].map((overall) => ({ ratings: { overall } }));

        expect(calculateRatingAverage(ratedRuns, 'overall').average).toBe(3.3);
    });
});
