export interface AirSpring {
    /** Gauge pressure at full extension, where both chambers are equalised. */
    psi: number;
    positiveCc: number;
    /** 0 models a spring without a negative chamber. */
    negativeCc: number;
    tokens: number;
    tokenCc: number;
    /** Polytropic exponent: 1 is isothermal, 1.4 is adiabatic. */
    exponent: number;
    areaMm2: number;
    /** Part of positiveCc that lies behind a floating piston, at a higher gauge pressure. */
    secondChamber?: { psi: number; cc: number };
}

interface CoilSpring {
    newtonsPerMm: number;
    preloadMm: number;
    /** Fractional increase of the rate per 100 mm of deflection. */
    progression: number;
}

const ATMOSPHERE_PSI = 14.7;
const MEGAPASCALS_PER_PSI = 0.00689476;
const SHAFT_AREA_MM2 = 78.5;

function calculateCompressedPsi(gaugePsi: number, volumeRatio: number, exponent: number): number {
    return (gaugePsi + ATMOSPHERE_PSI) * volumeRatio ** exponent - ATMOSPHERE_PSI;
}

/** Returns the gauge pressure of the positive chamber. */
export function calculateAirPsi(spring: AirSpring, travelMm: number): number {
    const { psi, exponent, secondChamber } = spring;
    const startCc = spring.positiveCc - spring.tokens * spring.tokenCc - (secondChamber?.cc ?? 0);
    const currentCc = startCc - (spring.areaMm2 * travelMm) / 1000;
    if (currentCc + (secondChamber?.cc ?? 0) <= 0) {
        throw new Error(`Swept volume exceeds the positive chamber: travelMm=${travelMm}`);
    }
    if (secondChamber) {
        const pressureRatio = (psi + ATMOSPHERE_PSI) / (secondChamber.psi + ATMOSPHERE_PSI);
        const thresholdCc = startCc * pressureRatio ** (1 / exponent);
        if (currentCc < thresholdCc) {
            const volumeRatio = (thresholdCc + secondChamber.cc) / (currentCc + secondChamber.cc);
            return calculateCompressedPsi(secondChamber.psi, volumeRatio, exponent);
        }
    }
    return calculateCompressedPsi(psi, startCc / currentCc, exponent);
}

/** Returns the net force in newtons. */
export function calculateAirForce(spring: AirSpring, travelMm: number): number {
    const { psi, negativeCc, areaMm2, exponent } = spring;
    const negativeAreaMm2 = areaMm2 - SHAFT_AREA_MM2;
    const expandedCc = negativeCc + (negativeAreaMm2 * travelMm) / 1000;
    const negativePsi =
        negativeCc === 0 ? 0 : calculateCompressedPsi(psi, negativeCc / expandedCc, exponent);
    return (
        (calculateAirPsi(spring, travelMm) * areaMm2 - negativePsi * negativeAreaMm2) *
        MEGAPASCALS_PER_PSI
    );
}

/** Returns the force in newtons. */
export function calculateCoilForce(
    { newtonsPerMm, preloadMm, progression }: CoilSpring,
    travelMm: number,
): number {
    const deflectionMm = travelMm + preloadMm;
    return newtonsPerMm * deflectionMm * (1 + (progression * deflectionMm) / 200);
}
