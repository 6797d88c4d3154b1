import { roundDecimal } from '../utils/decimal';
import { formatLength, LENGTH_UNITS, type LengthUnit } from '../utils/length';
import {
    convertToStoredValue,
    EMPTY_INPUT,
    formatInputText,
    parseQuantity,
    rejectInput,
    type ParsedInput,
} from '../utils/quantity';
import { parseComponentLength, type Suspension } from './component';
import { calculateSagPct, type SagPercentages } from './sag';

export type SagFieldName =
    | 'frontMeasured'
    | 'frontTravel'
    | 'rearMeasured'
    | 'rearStroke'
    | 'unloadedLength'
    | 'loadedLength';

export type SagFormTexts = Record<SagFieldName, string>;

export interface SagFormOptions {
    suspension: Suspension;
    lengthUnit: LengthUnit;
    /** Derives the rear measurement from `unloadedLength` and `loadedLength`. */
    isEyeToEye: boolean;
}

export interface SagMeasurement {
    measuredMm: number;
    /** Fork travel or shock stroke. */
    travelMm: number;
}

export interface SagMeasurements {
    front: SagMeasurement;
    rear: SagMeasurement | null;
}

export interface SagFormResult extends SagPercentages {
    inputs: Record<SagFieldName, ParsedInput>;
    /** `null` until every end of the bike is valid. */
    measurements: SagMeasurements | null;
}

interface TravelLimit {
    name: 'travel' | 'stroke';
    lengthMm: number | null;
    lengthUnit: LengthUnit;
}

export function createSagFormTexts(
    { fork, shock }: Suspension,
    lengthUnit: LengthUnit,
): SagFormTexts {
    return {
        frontMeasured: '',
        frontTravel: formatInputText(fork.travelMm, LENGTH_UNITS[lengthUnit]),
        rearMeasured: '',
        rearStroke: formatInputText(shock?.strokeMm ?? null, LENGTH_UNITS[lengthUnit]),
        unloadedLength: '',
        loadedLength: '',
    };
}

function validateMeasuredLength(measuredMm: number, limit: TravelLimit): ParsedInput {
    if (measuredMm <= 0) {
        return rejectInput('Must be more than 0');
    }
    if (limit.lengthMm !== null && measuredMm > limit.lengthMm) {
        const limitText = formatLength(limit.lengthMm, limit.lengthUnit);
        return rejectInput(`Can’t be more than the ${limitText} ${limit.name}`);
    }
    return { value: measuredMm, error: null };
}

function parseMeasuredLength(text: string, limit: TravelLimit): ParsedInput {
    const unit = LENGTH_UNITS[limit.lengthUnit];
    const input = parseQuantity(text, { unit, references: [limit.lengthMm] });
    return input.value === null ? input : validateMeasuredLength(input.value, limit);
}

function subtractEyeToEyeLengths(
    unloadedMm: number | null,
    loadedMm: number | null,
    limit: TravelLimit,
): ParsedInput {
    if (unloadedMm === null || loadedMm === null) {
        return EMPTY_INPUT;
    }
    if (loadedMm >= unloadedMm) {
        return rejectInput('The loaded length must be shorter than the unloaded length');
    }
    const unit = LENGTH_UNITS[limit.lengthUnit];
    const displayValue = roundDecimal((unloadedMm - loadedMm) / unit.scale, 4);
    const measuredMm = convertToStoredValue(displayValue, { unit, references: [limit.lengthMm] });
    return validateMeasuredLength(measuredMm, limit);
}

function combineInputs(measured: ParsedInput, travel: ParsedInput): SagMeasurement | null {
    return measured.value === null || travel.value === null
        ? null
        : { measuredMm: measured.value, travelMm: travel.value };
}

/** Reports an empty travel only once its end has a measurement that depends on it. */
function requireTravel(travel: ParsedInput, measured: ParsedInput, error: string): ParsedInput {
    const isEmpty = travel.value === null && travel.error === null;
    return isEmpty && measured.value !== null ? rejectInput(error) : travel;
}

export function evaluateSagForm(texts: SagFormTexts, options: SagFormOptions): SagFormResult {
    const { suspension, lengthUnit, isEyeToEye } = options;
    const { fork, shock } = suspension;

    const frontTravel = parseComponentLength(texts.frontTravel, lengthUnit, fork.travelMm);
    const frontLimit: TravelLimit = { name: 'travel', lengthMm: frontTravel.value, lengthUnit };
    const frontMeasured = parseMeasuredLength(texts.frontMeasured, frontLimit);

    const rearStroke = parseComponentLength(texts.rearStroke, lengthUnit, shock?.strokeMm ?? null);
    const rearLimit: TravelLimit = { name: 'stroke', lengthMm: rearStroke.value, lengthUnit };
    const unloadedLength = parseComponentLength(texts.unloadedLength, lengthUnit, null);
    const loadedLength = parseComponentLength(texts.loadedLength, lengthUnit, null);
    const rearMeasured = isEyeToEye
        ? subtractEyeToEyeLengths(unloadedLength.value, loadedLength.value, rearLimit)
        : parseMeasuredLength(texts.rearMeasured, rearLimit);

    const front = combineInputs(frontMeasured, frontTravel);
    const rear = shock && combineInputs(rearMeasured, rearStroke);
    return {
        inputs: {
            frontMeasured,
            frontTravel: requireTravel(frontTravel, frontMeasured, 'Enter the fork’s travel'),
            rearMeasured,
            rearStroke: requireTravel(rearStroke, rearMeasured, 'Enter the shock’s stroke'),
            unloadedLength,
            loadedLength,
        },
        frontPct: front && calculateSagPct(front.measuredMm, front.travelMm),
        rearPct: rear && calculateSagPct(rear.measuredMm, rear.travelMm),
        measurements: front && (rear || !shock) ? { front, rear } : null,
    };
}
