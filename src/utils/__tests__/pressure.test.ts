import { formatPressure } from '../pressure';

describe('formatPressure', () => {
    it.each([
        [87, 'bar', '6.0 bar'],
        [85, 'bar', '5.86 bar'],
        [86, 'bar', '5.93 bar'],
        [0, 'bar', '0.0 bar'],
        [400, 'bar', '27.58 bar'],
        [87, 'psi', '87 psi'],
        [87.5, 'psi', '87.5 psi'],
        [87.748, 'psi', '87.7 psi'],
        [100, 'psi', '100 psi'],
    ] as const)('formats %d psi in %s as %j', (pressurePsi, unit, expectedText) => {
        expect(formatPressure(pressurePsi, unit)).toBe(expectedText);
    });
});
