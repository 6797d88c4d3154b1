import { createLinearScale } from '../scale';

describe('createLinearScale', () => {
    it('maps the domain onto a descending range', () => {
        expect([1, 2, 5].map(createLinearScale([1, 5], [100, 20]))).toEqual([100, 80, 20]);
    });

    it('maps a domain of one value to the middle of the range', () => {
        expect(createLinearScale([8, 8], [0, 100])(8)).toBe(50);
    });
});
