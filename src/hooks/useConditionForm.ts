import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { conditionSchema, type Condition } from '../models/condition';
import { describeSessionRecords, getConditionSessions } from '../models/queries/sessionQueries';
import { findRecord } from '../models/records';
import { EMPTY_SETUP_VALUES, type Setup } from '../models/setup';
import { areSetupsEqual } from '../models/setupChanges';
import type { GarageNavigation, GarageRoutes } from '../navigation/types';
import { useActions, useServices } from './useAppContext';
import { useBike } from './useBike';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useDiscardGuard } from './useDiscardGuard';
import { useSetupEditor, type SetupEditor } from './useSetupEditor';
import { useSubmit } from './useSubmit';

const conditionFormSchema = conditionSchema.pick({ name: true, notes: true });

type ConditionFormValues = Pick<Condition, 'name' | 'notes'>;

interface ConditionForm {
    control: Control<ConditionFormValues>;
    editor: SetupEditor;
    baseline: Setup | null;
    /** True while a session is waiting for a baseline that has no value yet. */
    isBaselineMissing: boolean;
    canSave: boolean;
    shouldAddToTimeline: boolean;
    setShouldAddToTimeline: (shouldAddToTimeline: boolean) => void;
    saveCondition: () => void;
    requestDelete: () => void;
}

export function useConditionForm(params: GarageRoutes['ConditionEditor']): ConditionForm {
    const { bikeId, shouldStartSession = false } = params;
    const navigation = useNavigation<GarageNavigation>();
    const actions = useActions();
    const { generateId } = useServices();
    const confirmDelete = useConfirmedDelete();
    const { collections, fields: allFields } = useBike(bikeId);
    const [conditionId] = useState(() => params.conditionId ?? generateId());
    const [shouldAddToTimeline, setShouldAddToTimeline] = useState(true);

    const condition = findRecord(collections.conditions, conditionId);
    const baseline = findRecord(collections.setups, condition?.baselineSetupId);
    const initialValues = baseline ?? EMPTY_SETUP_VALUES;
    const fields = allFields.filter(({ isActive }) => isActive);
    const editor = useSetupEditor({
        fields,
        initialValues,
        referenceSetups: [],
        canClearField: () => true,
    });
    const { control, formState, handleSubmit } = useForm({
        mode: 'onChange',
        resolver: zodResolver(conditionFormSchema),
        defaultValues: { name: condition?.name ?? '', notes: condition?.notes ?? '' },
    });

    // Saved setups can replace or clear the baseline while this form is underneath it. The editor
    // follows unless it has edits.
    const [loadedValues, setLoadedValues] = useState(initialValues);
    if (loadedValues !== initialValues) {
        setLoadedValues(initialValues);
        if (areSetupsEqual(fields, loadedValues, editor.values)) {
            editor.loadValues(initialValues);
        }
    }

    const { values } = editor;
    const hasInvalidValue = editor.invalidFields.length > 0;
    const { allowExitAfter } = useDiscardGuard(
        formState.isDirty || hasInvalidValue || !areSetupsEqual(fields, initialValues, values),
    );
    const isBaselineMissing =
        shouldStartSession &&
        !hasInvalidValue &&
        areSetupsEqual(fields, EMPTY_SETUP_VALUES, values);
    const canSave =
        Object.keys(formState.errors).length === 0 && !hasInvalidValue && !isBaselineMissing;

    async function commitCondition(
        formValues: ConditionFormValues,
        sessionId: string | null,
    ): Promise<void> {
        await actions.saveCondition({
            ...formValues,
            conditionId,
            bikeId,
            values,
            shouldAddToTimeline,
        });
        if (sessionId) {
            await actions.startSession({ sessionId, conditionId });
        }
    }

    const { submitTask: saveCondition } = useSubmit<[]>(
        handleSubmit(async (formValues) => {
            if (!canSave) {
                return;
            }
            const sessionId = shouldStartSession ? generateId() : null;
            await allowExitAfter(commitCondition(formValues, sessionId));
            if (sessionId) {
                navigation.replace('Session', { sessionId });
            } else {
                navigation.goBack();
            }
        }),
    );

    function requestDelete(): void {
        confirmDelete({
            title: 'Delete this condition?',
            message: 'Its baselines and sessions go with it. Sag readings stay.',
            details: describeSessionRecords(
                collections,
                getConditionSessions(collections, conditionId),
            ),
            onDelete: async () => {
                await allowExitAfter(actions.deleteCondition(conditionId));
                navigation.goBack();
            },
        });
    }

    return {
        control,
        editor,
        baseline,
        isBaselineMissing,
        canSave,
        shouldAddToTimeline,
        setShouldAddToTimeline,
        saveCondition,
        requestDelete,
    };
}
