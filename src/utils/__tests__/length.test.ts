import { formatLength } from '../length';

describe('formatLength', () => {
    it.each([
        [150, 'mm', '150 mm'],
        [37.5, 'mm', '37.5 mm'],
        [57.15, 'mm', '57.15 mm'],
        [150, 'in', '5.91 in'],
        [57.15, 'in', '2.25 in'],
        [50.8, 'in', '2.00 in'],
    ] as const)('formats %d mm in %s as %j', (lengthMm, unit, expectedText) => {
        expect(formatLength(lengthMm, unit)).toBe(expectedText);
    });
});
