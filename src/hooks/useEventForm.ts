import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { findRecord } from '../models/records';
import { createEventSpec, eventSpecSchema, type EventSpec } from '../models/serviceEvent';
import type { GarageRoutes } from '../navigation/types';
import { useActions, useServices } from './useAppContext';
import { useCollections } from './useCollections';
import { useConfirmedDelete } from './useConfirmedDelete';
import { useDiscardGuard } from './useDiscardGuard';
import { useEventPhoto } from './useEventPhoto';
import type { PhotoEditor } from './usePhotoPicker';
import { useSubmit } from './useSubmit';

interface EventForm {
    control: Control<EventSpec>;
    photoEditor: PhotoEditor;
    canSave: boolean;
    isSaving: boolean;
    saveEvent: () => void;
    requestDelete: () => void;
}

export function useEventForm(params: GarageRoutes['EventForm']): EventForm {
    const navigation = useNavigation();
    const actions = useActions();
    const { clock, generateId } = useServices();
    const confirmDelete = useConfirmedDelete();
    const [eventId] = useState(() => params.eventId ?? generateId());
    const storedEvent = findRecord(useCollections().serviceEvents, eventId);
    const [initialEvent] = useState(storedEvent);

    const { control, formState, getValues, handleSubmit } = useForm<EventSpec>({
        mode: 'onChange',
        resolver: zodResolver(eventSpecSchema),
        defaultValues: initialEvent ?? createEventSpec(clock.getCurrentTime()),
    });
    const canSave = Object.keys(formState.errors).length === 0;
    const commitEvent = (spec: EventSpec): Promise<void> =>
        actions.saveEvent({ ...spec, eventId, bikeId: params.bikeId });

    async function autosaveEdits(): Promise<boolean> {
        if (canSave && formState.isDirty) {
            // The initial photo stays referenced, so that its file is still there after a discard.
            await commitEvent({ ...getValues(), photoUri: initialEvent?.photoUri ?? null });
        }
        return canSave;
    }

    const photoEditor = useEventPhoto({ eventId, control, saveEdits: autosaveEdits });
    const isAutosaved = storedEvent !== initialEvent;
    const { submitTask: revertAutosave } = useSubmit(() =>
        initialEvent ? commitEvent(initialEvent) : actions.deleteEvent(eventId),
    );
    const { allowExitAfter } = useDiscardGuard(
        formState.isDirty || photoEditor.hasPickedPhoto || isAutosaved,
        isAutosaved ? revertAutosave : undefined,
    );

    const { submitTask: saveEvent, isSubmitting: isSaving } = useSubmit<[]>(
        handleSubmit(async (spec) => {
            await allowExitAfter(commitEvent(spec));
            await photoEditor.attachPickedPhoto();
            // The rider may have gone back while the photo was being copied.
            if (navigation.isFocused()) {
                navigation.goBack();
            }
        }),
    );

    function requestDelete(): void {
        confirmDelete({
            title: 'Delete this event?',
            message: 'It will be removed from the timeline, with its description and photo.',
            onDelete: async () => {
                await allowExitAfter(actions.deleteEvent(eventId));
                navigation.goBack();
            },
        });
    }

    return { control, photoEditor, canSave, isSaving, saveEvent, requestDelete };
}
