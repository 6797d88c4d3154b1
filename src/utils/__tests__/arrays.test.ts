import { chunkItems, createRange, groupItems, sortNewestFirst } from '../arrays';

describe('groupItems', () => {
    it('keeps the input order within each group', () => {
        expect(Object.fromEntries(groupItems([3, 2, 1], (value) => value % 2))).toEqual({
            0: [2],
            1: [3, 1],
        });
    });
});

describe('sortNewestFirst', () => {
    it('sorts by descending date, then by descending input index', () => {
        const dates = ['2027-01-02', '2026-12-31', '2027-01-02'];

        expect(sortNewestFirst([0, 1, 2], (index) => dates[index]!)).toEqual([2, 0, 1]);
    });

    it('does not mutate its input', () => {
        const dates = ['2026-12-31', '2027-01-02'];

        sortNewestFirst(dates, (date) => date);

        expect(dates).toEqual(['2026-12-31', '2027-01-02']);
    });
});

describe('createRange', () => {
    it('includes both bounds', () => {
        expect(createRange(2, 4)).toEqual([2, 3, 4]);
    });
});

describe('chunkItems', () => {
    it('puts the remainder in the last chunk', () => {
        expect(chunkItems([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
    });

    it('returns no chunk for an empty array', () => {
        expect(chunkItems([], 2)).toEqual([]);
    });
});
