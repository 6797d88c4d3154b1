/** A mass on a linear spring and damper. Positions and forces are in percent of travel. */
export interface Oscillator {
    startPct: number;
    restPct: number;
    hertz: number;
    /** Damping ratios: 1 is critical damping. */
    compressionRatio: number;
    reboundRatio: number;
    frictionPct: number;
    /** Each impact sets the shaft speed, in percent per second, at a time in seconds. */
    impacts: { time: number; speed: number }[];
    /** Each load shifts the rest position by pct between two times. */
    loads: { from: number; to: number; pct: number }[];
}

interface MotionSample {
    time: number;
    position: number;
    speed: number;
}

const STEP_COUNT = 6000;
const STEPS_PER_SAMPLE = 15;

/** Integrates by the semi-implicit Euler method, with inelastic stops at 0 and 100 percent. */
export function simulateMotion(oscillator: Oscillator, durationSeconds: number): MotionSample[] {
    const timeStep = durationSeconds / STEP_COUNT;
    const angularFrequency = 2 * Math.PI * oscillator.hertz;
    const frictionImpulse = angularFrequency ** 2 * oscillator.frictionPct * timeStep;
    const samples: MotionSample[] = [];
    let position = oscillator.startPct;
    let speed = 0;
    for (let step = 0; step <= STEP_COUNT; step += 1) {
        const time = step * timeStep;
        if (step % STEPS_PER_SAMPLE === 0) {
            samples.push({ time, position, speed });
        }
        speed =
            oscillator.impacts.find((impact) => Math.round(impact.time / timeStep) === step)
                ?.speed ?? speed;
        const equilibrium = oscillator.loads
            .filter(({ from, to }) => time >= from && time < to)
            .reduce((total, { pct }) => total + pct, oscillator.restPct);
        const dampingRatio = speed > 0 ? oscillator.compressionRatio : oscillator.reboundRatio;
        const acceleration =
            angularFrequency ** 2 * (equilibrium - position) -
            2 * dampingRatio * angularFrequency * speed;
        speed += acceleration * timeStep;
        speed = Math.sign(speed) * Math.max(0, Math.abs(speed) - frictionImpulse);
        position += speed * timeStep;
        if (position < 0 || position > 100) {
            position = Math.min(100, Math.max(0, position));
            speed = 0;
        }
    }
    return samples;
}
