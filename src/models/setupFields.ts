import { PRESSURE_UNITS, type PressureUnit } from '../utils/pressure';
import { formatNumber, type Unit } from '../utils/quantity';
import { joinParts, UNSET_TEXT } from '../utils/text';
import { findStandardAdjuster, type Adjuster, type DampingCircuit } from './adjuster';
import {
    END_INITIALS,
    listComponents,
    type BikeEnd,
    type Component,
    type Suspension,
} from './component';
import {
    EMPTY_SETUP_VALUES,
    getClickKey,
    getFieldValue,
    PRESSURE_RANGE_PSI,
    setFieldValue,
    SPRING_RATE_RANGE,
    TOKEN_RANGE,
    type SetupValues,
} from './setup';

/** Describes one setup value to the editor, change detection, tables and PDFs. */
export interface SetupField {
    key: string;
    kind: 'pressure' | 'springRate' | 'clicks' | 'tokens';
    end: BikeEnd;
    label: string;
    description: string;
    unit: Unit;
    minValue: number;
    maxValue: number;
    /** Stepper increment in the displayed unit. */
    step: number;
    circuit: DampingCircuit | null;
    /** False for a disabled adjuster and for the fields of the other spring type. */
    isActive: boolean;
}

export const COUNT_UNIT: Unit = {
    symbol: '',
    name: 'clicks',
    scale: 1,
    minDecimalCount: 0,
    maxDecimalCount: 0,
    suffixPattern: /clicks?$/i,
};

export const SPRING_RATE_UNIT: Unit = {
    symbol: 'lb/in',
    name: 'lb/in',
    scale: 1,
    minDecimalCount: 0,
    maxDecimalCount: 1,
    suffixPattern: /lbs?(\/in)?$/i,
};

const PRESSURE_STEP: Record<PressureUnit, number> = { psi: 1, bar: 0.05 };
const SPRING_RATE_STEP: Record<BikeEnd, number> = { fork: 5, shock: 25 };

function createClickField(end: BikeEnd, adjuster: Adjuster): SetupField {
    const standardAdjuster = findStandardAdjuster(adjuster.key);
    return {
        key: getClickKey(end, adjuster.key),
        kind: 'clicks',
        end,
        label: adjuster.label,
        description: standardAdjuster?.description ?? 'Custom adjuster',
        unit: COUNT_UNIT,
        minValue: 0,
        maxValue: adjuster.maxClicks,
        step: 1,
        circuit: standardAdjuster?.circuit ?? null,
        isActive: adjuster.isEnabled,
    };
}

function createComponentFields(component: Component, pressureUnit: PressureUnit): SetupField[] {
    const { end, springType, adjusters } = component;
    const keySuffix = end === 'fork' ? 'Front' : 'Rear';
    return [
        {
            key: `pressure${keySuffix}`,
            kind: 'pressure',
            end,
            label: 'Pressure',
            description: 'Air spring',
            unit: PRESSURE_UNITS[pressureUnit],
            ...PRESSURE_RANGE_PSI,
            step: PRESSURE_STEP[pressureUnit],
            circuit: null,
            isActive: springType === 'air',
        },
        {
            key: `springRate${keySuffix}`,
            kind: 'springRate',
            end,
            label: 'Spring',
            description: 'Coil rate',
            unit: SPRING_RATE_UNIT,
            ...SPRING_RATE_RANGE,
            step: SPRING_RATE_STEP[end],
            circuit: null,
            isActive: springType === 'coil',
        },
        ...adjusters.map((adjuster) => createClickField(end, adjuster)),
        {
            key: `tokens${keySuffix}`,
            kind: 'tokens',
            end,
            label: 'Tokens',
            description: 'Volume spacers',
            unit: COUNT_UNIT,
            ...TOKEN_RANGE,
            step: 1,
            circuit: null,
            isActive: springType === 'air',
        },
    ];
}

/** Lists every field that a setup of this suspension can hold, inactive fields included. */
export function createSetupFields(
    suspension: Suspension,
    pressureUnit: PressureUnit,
): SetupField[] {
    return listComponents(suspension).flatMap((component) =>
        createComponentFields(component, pressureUnit),
    );
}

function isFieldRecorded(field: SetupField, setups: readonly SetupValues[]): boolean {
    return setups.some((setup) => getFieldValue(setup, field.key) !== null);
}

export function filterRecordedFields(
    fields: readonly SetupField[],
    setups: readonly SetupValues[],
): SetupField[] {
    return fields.filter((field) => isFieldRecorded(field, setups));
}

/** Keeps the active fields, and the inactive ones that any of `setups` has a value for. */
export function filterVisibleFields(
    fields: readonly SetupField[],
    setups: readonly SetupValues[],
): SetupField[] {
    return fields.filter((field) => field.isActive || isFieldRecorded(field, setups));
}

/** Copies the values of `fields`; every other value is unset in the result. */
export function pickFieldValues(values: SetupValues, fields: readonly SetupField[]): SetupValues {
    return fields.reduce(
        (pickedValues, { key }) => setFieldValue(pickedValues, key, getFieldValue(values, key)),
        EMPTY_SETUP_VALUES,
    );
}

export const FLAGGED_VALUE_NOTE = 'Above the adjuster’s current max clicks';

/** True for a stored value above a `maxClicks` that was lowered afterwards. */
export function isValueFlagged(field: SetupField, value: number | null): boolean {
    return value !== null && value > field.maxValue;
}

export function hasFlaggedValue(fields: readonly SetupField[], values: SetupValues): boolean {
    return fields.some((field) => isValueFlagged(field, getFieldValue(values, field.key)));
}

export function formatFieldValue(field: SetupField, value: number | null): string {
    return value === null ? UNSET_TEXT : formatNumber(value, field.unit);
}

/** For example `LSC F`. */
export function formatFieldName(field: SetupField): string {
    return `${field.label} ${END_INITIALS[field.end]}`;
}

/** For example `Pressure, psi`. */
export function formatFieldHeading(field: SetupField): string {
    return joinParts([field.label, field.unit.symbol], ', ');
}

/** The text after a value, for example `psi` or `of 16`. */
export function formatValueCaption({ kind, maxValue, unit }: SetupField): string {
    if (kind === 'clicks') {
        return `of ${maxValue}`;
    }
    return kind === 'tokens' ? 'fitted' : unit.symbol;
}
