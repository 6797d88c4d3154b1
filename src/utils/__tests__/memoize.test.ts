import { memoizeByReference } from '../memoize';

describe('memoizeByReference', () => {
    const copyValues = memoizeByReference((values: number[]) => [...values]);

    it('returns the cached result for the same reference', () => {
        const values = [1];

        expect(copyValues(values)).toBe(copyValues(values));
    });

    it('recomputes for an equal value with another reference', () => {
        expect(copyValues([1])).not.toBe(copyValues([1]));
    });
});
