import { z } from 'zod';
import { MINUS_SIGN } from '../utils/decimal';
import { LENGTH_UNITS, type LengthUnit } from '../utils/length';
import { formatNumber, formatQuantity } from '../utils/quantity';
import { joinParts, UNSET_TEXT } from '../utils/text';
import { componentLengthSchema, END_INITIALS, END_POSITIONS, type BikeEnd } from './component';
import { idSchema, timestampSchema } from './fieldSchemas';

const UNITS_PER_MM = 10_000;

const measuredLengthSchema = z.number().positive();
const percentageSchema = z.number().min(0).max(100);

/** The rear fields are all `null` for a hardtail. */
export const sagReadingSchema = z
    .object({
        id: idSchema,
        bikeId: idSchema,
        setupId: idSchema.nullable(),
        frontTravelMm: componentLengthSchema,
        frontMeasuredMm: measuredLengthSchema,
        frontPct: percentageSchema,
        rearStrokeMm: componentLengthSchema.nullable(),
        rearMeasuredMm: measuredLengthSchema.nullable(),
        rearPct: percentageSchema.nullable(),
        takenAt: timestampSchema,
    })
    .refine(
        (reading) =>
            isEndConsistent(reading.frontMeasuredMm, reading.frontTravelMm, reading.frontPct),
        { path: ['frontPct'], error: 'frontPct does not match frontMeasuredMm and frontTravelMm' },
    )
    .refine(
        (reading) => isEndConsistent(reading.rearMeasuredMm, reading.rearStrokeMm, reading.rearPct),
        { path: ['rearPct'], error: 'rearPct does not match rearMeasuredMm and rearStrokeMm' },
    );

export type SagReading = z.infer<typeof sagReadingSchema>;

export interface SagPercentages {
    frontPct: number | null;
    rearPct: number | null;
}

function isEndConsistent(
    measuredMm: number | null,
    travelMm: number | null,
    sagPct: number | null,
): boolean {
    if (measuredMm === null || travelMm === null) {
        return measuredMm === null && travelMm === null && sagPct === null;
    }
    return measuredMm <= travelMm && sagPct === calculateSagPct(measuredMm, travelMm);
}

/** Returns the percentage rounded half up to one decimal. For a shock, `travelMm` is its stroke. */
export function calculateSagPct(measuredMm: number, travelMm: number): number {
    // Scale to integers: 46 / 160 * 100 is 28.749999… in floating point.
    const measuredUnits = Math.round(measuredMm * UNITS_PER_MM);
    const travelUnits = Math.round(travelMm * UNITS_PER_MM);
    const percentTenths = Math.floor((measuredUnits * 2_000 + travelUnits) / (travelUnits * 2));
    return percentTenths / 10;
}

/** Subtracts two rounded percentages exactly, so the three displayed numbers agree. */
export function calculateSagDifference(frontPct: number, rearPct: number): number {
    return (Math.round(frontPct * 10) - Math.round(rearPct * 10)) / 10;
}

/** Returns front minus rear, or `null` unless both ends have a percentage. */
export function findSagDifference({ frontPct, rearPct }: SagPercentages): number | null {
    return frontPct === null || rearPct === null ? null : calculateSagDifference(frontPct, rearPct);
}

export function formatSagPct(sagPct: number | null): string {
    return sagPct === null ? UNSET_TEXT : `${sagPct.toFixed(1)}%`;
}

export function formatSagDifference(difference: number | null): string {
    if (difference === null) {
        return UNSET_TEXT;
    }
    if (difference === 0) {
        return '0.0';
    }
    return `${difference > 0 ? '+' : MINUS_SIGN}${Math.abs(difference).toFixed(1)}`;
}

/** Gives each end's change in percentage points. */
export function describeSagChange(current: SagReading, previous: SagReading): string {
    const describeEnd = (
        position: string,
        currentPct: number | null,
        previousPct: number | null,
    ): string =>
        currentPct === null || previousPct === null
            ? ''
            : `${formatSagDifference(calculateSagDifference(currentPct, previousPct))} ${position}`;
    const changes = [
        describeEnd('front', current.frontPct, previous.frontPct),
        describeEnd('rear', current.rearPct, previous.rearPct),
    ];
    return `Since previous: ${joinParts(changes, ', ')}`;
}

/** For example `F 37.5 of 150 mm · R 18 of 60 mm`. */
export function describeSagLengths(reading: SagReading, lengthUnit: LengthUnit): string {
    const unit = LENGTH_UNITS[lengthUnit];
    const describeEnd = (
        end: BikeEnd,
        measuredMm: number | null,
        travelMm: number | null,
    ): string =>
        measuredMm === null || travelMm === null
            ? ''
            : `${END_INITIALS[end]} ${formatNumber(measuredMm, unit)} of ${formatQuantity(travelMm, unit)}`;
    return joinParts([
        describeEnd('fork', reading.frontMeasuredMm, reading.frontTravelMm),
        describeEnd('shock', reading.rearMeasuredMm, reading.rearStrokeMm),
    ]);
}

interface SagStat {
    label: string;
    value: string;
}

export function listSagStats(percentages: SagPercentages, hasRear: boolean): SagStat[] {
    const frontStat = { label: END_POSITIONS.fork, value: formatSagPct(percentages.frontPct) };
    const rearStats = [
        { label: END_POSITIONS.shock, value: formatSagPct(percentages.rearPct) },
        { label: 'Difference', value: formatSagDifference(findSagDifference(percentages)) },
    ];
    return hasRear ? [frontStat, ...rearStats] : [frontStat];
}
