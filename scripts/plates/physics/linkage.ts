/** Leverage ratios at the start, middle and end of the wheel travel. */
export interface Linkage {
    start: number;
    middle?: number;
    end: number;
}

const INTEGRATION_STEP_COUNT = 200;

/** Interpolates the three ratios with a quadratic. travelFraction is from 0 to 1. */
export function calculateLeverageRatio(
    { start, end, middle = (start + end) / 2 }: Linkage,
    travelFraction: number,
): number {
    const curvature = 4 * (middle - (start + end) / 2);
    return (
        start + (end - start) * travelFraction + curvature * travelFraction * (1 - travelFraction)
    );
}

/** Integrates 1 / ratio from 0 to wheelMm by the midpoint rule. */
export function calculateStrokeMm(
    linkage: Linkage,
    wheelMm: number,
    totalTravelMm: number,
): number {
    const stepMm = wheelMm / INTEGRATION_STEP_COUNT;
    let strokeMm = 0;
    for (let step = 0; step < INTEGRATION_STEP_COUNT; step += 1) {
        strokeMm +=
            stepMm / calculateLeverageRatio(linkage, ((step + 0.5) * stepMm) / totalTravelMm);
    }
    return strokeMm;
}
