import { useState } from 'react';
import { getFieldValue, setFieldValue, type SetupValues } from '../models/setup';
import type { SetupField } from '../models/setupFields';
import {
    parseFieldInput,
    resolveLoadedValues,
    stepFieldValue,
    type StepDirection,
} from '../models/setupInput';
import { formatInputText, rejectInput } from '../utils/quantity';

interface TypedInput {
    text: string;
    error: string | null;
}

interface EditorState {
    values: SetupValues;
    /** By field key, for the fields whose last edit was typed. */
    typedInputs: Partial<Record<string, TypedInput>>;
}

export interface FieldControl extends TypedInput {
    value: number | null;
    canStep: (direction: StepDirection) => boolean;
    stepValue: (direction: StepDirection) => void;
    setText: (text: string) => void;
    /** Absent unless the editor allows it. */
    clearValue?: () => void;
}

export interface SetupEditor {
    fields: SetupField[];
    /** A field with invalid text has its initial value here. */
    values: SetupValues;
    invalidFields: SetupField[];
    getFieldControl: (field: SetupField) => FieldControl;
    loadValues: (values: SetupValues) => void;
}

interface SetupEditorOptions {
    fields: SetupField[];
    initialValues: SetupValues;
    /** After `initialValues`, the setups whose values an equal displayed number resolves to. */
    referenceSetups: (SetupValues | null)[];
    canClearField: (fieldKey: string) => boolean;
}

export function useSetupEditor({
    fields,
    initialValues,
    referenceSetups,
    canClearField,
}: SetupEditorOptions): SetupEditor {
    const getReferences = (key: string): (number | null)[] =>
        [initialValues, ...referenceSetups].map((setup) => setup && getFieldValue(setup, key));
    const createState = (values: SetupValues): EditorState => ({
        values: resolveLoadedValues(fields, values, getReferences),
        typedInputs: {},
    });
    const [state, setState] = useState(() => createState(initialValues));

    function updateField(
        key: string,
        getValue: (current: number | null) => number | null,
        typedInput?: TypedInput,
    ): void {
        setState(({ values, typedInputs }) => ({
            values: setFieldValue(values, key, getValue(getFieldValue(values, key))),
            typedInputs: { ...typedInputs, [key]: typedInput },
        }));
    }

    function getFieldControl(field: SetupField): FieldControl {
        const { key, unit } = field;
        const value = getFieldValue(state.values, key);
        const references = getReferences(key);
        return {
            ...(state.typedInputs[key] ?? { text: formatInputText(value, unit), error: null }),
            value,
            canStep: (direction) => stepFieldValue(field, value, direction, references) !== value,
            stepValue: (direction) =>
                updateField(key, (current) =>
                    stepFieldValue(field, current, direction, references),
                ),
            clearValue: canClearField(key) ? () => updateField(key, () => null) : undefined,
            setText: (text) => {
                const isMissing = text.trim() === '' && !canClearField(key);
                const { value: parsedValue, error } = isMissing
                    ? rejectInput(`Enter a number in ${unit.name}`)
                    : parseFieldInput(field, text, references);
                updateField(key, () => (error ? getFieldValue(initialValues, key) : parsedValue), {
                    text,
                    error,
                });
            },
        };
    }

    return {
        fields,
        values: state.values,
        invalidFields: fields.filter(({ key }) => state.typedInputs[key]?.error),
        getFieldControl,
        loadValues: (values) => setState(createState(values)),
    };
}
