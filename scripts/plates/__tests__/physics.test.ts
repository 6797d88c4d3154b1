import { calculateLeverageRatio, calculateStrokeMm } from '../physics/linkage';
import { simulateMotion, type Oscillator } from '../physics/oscillator';
import {
    calculateAirForce,
    calculateAirPsi,
    calculateCoilForce,
    type AirSpring,
} from '../physics/springs';
import { calculateValveForce } from '../physics/valve';

const AIR_SPRING: AirSpring = {
    psi: 70,
    positiveCc: 200,
    negativeCc: 40,
    tokens: 0,
    tokenCc: 8,
    exponent: 1,
    areaMm2: 800,
};
const OSCILLATOR: Oscillator = {
    startPct: 0,
    restPct: 25,
    hertz: 2,
    compressionRatio: 1,
    reboundRatio: 1,
    frictionPct: 0,
    impacts: [],
    loads: [],
};

describe('air spring', () => {
    it('doubles absolute pressure when the volume is halved isothermally', () => {
        expect(calculateAirPsi(AIR_SPRING, 125)).toBeCloseTo(154.7);
    });

    it('cancels most of the force at full extension with a negative chamber', () => {
        const unbalancedForce = calculateAirForce({ ...AIR_SPRING, negativeCc: 0 }, 0);

        expect(calculateAirForce(AIR_SPRING, 0)).toBeLessThan(unbalancedForce / 10);
    });

    it('subtracts token volume from the positive chamber', () => {
        const expectedPsi = calculateAirPsi({ ...AIR_SPRING, positiveCc: 184 }, 160);

        expect(calculateAirPsi({ ...AIR_SPRING, tokens: 2 }, 160)).toBeCloseTo(expectedPsi);
    });

    it('shares one pressure between both positive chambers after the floating piston moves', () => {
        const spring = { ...AIR_SPRING, secondChamber: { psi: 140, cc: 50 } };
        const expectedAbsolutePsi = (84.7 * 150 + 154.7 * 50) / 100;

        expect(calculateAirPsi(spring, 125)).toBeCloseTo(expectedAbsolutePsi - 14.7);
    });

    it('throws when the swept volume exceeds the positive chamber', () => {
        expect(() => calculateAirPsi(AIR_SPRING, 260)).toThrow('travelMm=260');
    });
});

describe('coil spring', () => {
    it('keeps its rate under preload', () => {
        const spring = { newtonsPerMm: 70, preloadMm: 3, progression: 0 };

        expect(calculateCoilForce(spring, 21) - calculateCoilForce(spring, 20)).toBeCloseTo(70);
    });
});

describe('valve', () => {
    const valve = { bleed: 4, preload: 36, stiffness: 0.5 };

    it('is quadratic in speed before the shims lift', () => {
        expect(calculateValveForce(valve, 20)).toBeCloseTo(4 * calculateValveForce(valve, 10));
    });

    it('splits the flow between bleed and shims after the shims lift', () => {
        const force = calculateValveForce(valve, 80);

        expect(4 * Math.sqrt(force) + (force - 36) / 0.5).toBeCloseTo(80);
    });
});

describe('oscillator', () => {
    it('matches the closed-form critically damped response', () => {
        const phase = 2 * Math.PI * OSCILLATOR.hertz * 0.2;
        const expectedPct = 25 * (1 - (1 + phase) * Math.exp(-phase));

        expect(simulateMotion(OSCILLATOR, 0.2).at(-1)?.position).toBeCloseTo(expectedPct, 1);
    });

    it.each([0.3, 3])('settles at restPct with compressionRatio=%d', (compressionRatio) => {
        const samples = simulateMotion({ ...OSCILLATOR, compressionRatio }, 5);

        expect(samples.at(-1)?.position).toBeCloseTo(25);
    });

    it('stops short of restPct by frictionPct', () => {
        const samples = simulateMotion({ ...OSCILLATOR, frictionPct: 3 }, 3);

        expect(samples.at(-1)?.position).toBeCloseTo(22);
    });
});

describe('linkage', () => {
    it('passes through the middle ratio at half travel', () => {
        expect(calculateLeverageRatio({ start: 3, middle: 2.4, end: 2.3 }, 0.5)).toBeCloseTo(2.4);
    });

    it('integrates a linear ratio to a logarithmic stroke', () => {
        expect(calculateStrokeMm({ start: 3, end: 2 }, 150, 150)).toBeCloseTo(150 * Math.log(1.5));
    });
});
