import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { z } from 'zod';
import type { BikeSpec } from '../models/bike';
import {
    createBikeFormSchema,
    createBikeFormValues,
    NEW_BIKE_SPEC,
    type BikeFormValues,
} from '../models/bikeForm';
import { BIKE_ENDS } from '../models/component';
import { canRemoveShock, HARDTAIL_REFUSAL } from '../models/operations/bikeOperations';
import { describeBikeRecords, findBikeSpec } from '../models/queries/bikeEditQueries';
import type { GarageNavigation } from '../navigation/types';
import { useActions, useServices } from './useAppContext';
import { useCollections } from './useCollections';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useDialog } from './useDialog';
import { useDiscardGuard } from './useDiscardGuard';
import { useSubmit } from './useSubmit';

export interface BikeForm {
    bikeId: string;
    control: Control<BikeFormValues, unknown, BikeSpec>;
    schema: z.ZodType<BikeSpec, BikeFormValues>;
    hasErrors: boolean;
    shouldAddToTimeline: boolean;
    setShouldAddToTimeline: (shouldAddToTimeline: boolean) => void;
    setFrameType: (frameType: BikeFormValues['frameType']) => void;
    saveBike: () => void;
    requestDelete: () => void;
}

/** Edits the bike `editedBikeId`, or a new bike if it is omitted. */
export function useBikeForm(editedBikeId?: string): BikeForm {
    const navigation = useNavigation<GarageNavigation>();
    const actions = useActions();
    const { generateId } = useServices();
    const showDialog = useDialog();
    const confirmDelete = useConfirmedDelete();
    const collections = useCollections();
    const { lengthUnit } = collections.prefs;

    const [bikeId] = useState(() => editedBikeId ?? generateId());
    const [initialSpec] = useState(() => findBikeSpec(collections, bikeId) ?? NEW_BIKE_SPEC);
    const [schema] = useState(() => createBikeFormSchema(initialSpec, lengthUnit));
    const [shouldAddToTimeline, setShouldAddToTimeline] = useState(true);
    const { control, formState, getFieldState, handleSubmit, setValue, subscribe, trigger } =
        useForm({
            mode: 'onChange',
            resolver: zodResolver(schema),
            defaultValues: createBikeFormValues(initialSpec, lengthUnit),
        });
    const { allowExitAfter } = useDiscardGuard(formState.isDirty);

    // An edit revalidates only its own field, but can resolve another adjuster's duplicate name.
    useEffect(() => {
        function revalidateAdjusters(): void {
            for (const end of BIKE_ENDS) {
                if (getFieldState(`${end}.adjusters`).invalid) {
                    void trigger(`${end}.adjusters`);
                }
            }
        }
        return subscribe({ formState: { values: true }, callback: revalidateAdjusters });
    }, [getFieldState, subscribe, trigger]);

    const { submitTask: saveBike } = useSubmit<[]>(
        handleSubmit(async (spec) => {
            await allowExitAfter(actions.saveBike({ ...spec, bikeId, shouldAddToTimeline }));
            navigation.popTo('BikeDetail', { bikeId });
        }),
    );

    function setFrameType(frameType: BikeFormValues['frameType']): void {
        if (frameType === 'hardtail' && !canRemoveShock(collections, bikeId)) {
            showDialog({
                title: 'This bike has a shock',
                message: HARDTAIL_REFUSAL,
                dismissLabel: 'OK',
            });
            return;
        }
        setValue('frameType', frameType, { shouldDirty: true });
        void trigger('shock');
    }

    function requestDelete(): void {
        confirmDelete({
            title: 'Delete this bike?',
            message: `${initialSpec.name} and everything recorded for it will be removed from this phone.`,
            details: describeBikeRecords(collections, bikeId),
            onDelete: async () => {
                await allowExitAfter(actions.deleteBike(bikeId));
                navigation.popToTop();
            },
        });
    }

    const hasErrors = Object.keys(formState.errors).length > 0;
    return {
        bikeId,
        control,
        schema,
        hasErrors,
        shouldAddToTimeline,
        setShouldAddToTimeline,
        setFrameType,
        saveBike,
        requestDelete,
    };
}
