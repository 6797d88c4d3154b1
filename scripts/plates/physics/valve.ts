/** A bleed orifice in parallel with a shim stack. All quantities are dimensionless. */
interface Valve {
    /** Orifice area: the orifice passes bleed * sqrt(force). */
    bleed: number;
    /** Force at which the shims start to lift. */
    preload: number;
    /** Force per unit of flow through the lifted shims. */
    stiffness: number;
}

/** Solves speed = bleed * sqrt(force) + max(0, force - preload) / stiffness for force. */
export function calculateValveForce({ bleed, preload, stiffness }: Valve, speed: number): number {
    if (speed === 0) {
        return 0;
    }
    if (speed <= bleed * Math.sqrt(preload)) {
        return (speed / bleed) ** 2;
    }
    const linearTerm = bleed * stiffness;
    const discriminant = linearTerm ** 2 + 4 * (preload + speed * stiffness);
    return ((Math.sqrt(discriminant) - linearTerm) / 2) ** 2;
}
