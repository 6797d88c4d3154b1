import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { EventSpec } from '../models/serviceEvent';
import { hideToast, showErrorToast } from './toasts';
import { useActions } from './useAppContext';
import { PHOTO_FAILURE_MESSAGE, usePhotoPicker, type PhotoEditor } from './usePhotoPicker';
import { usePhotoSource } from './usePhotoSource';

interface EventPhotoOptions {
    eventId: string;
    control: Control<EventSpec>;
    saveEdits: () => Promise<boolean>;
}

interface EventPhoto extends PhotoEditor {
    hasPickedPhoto: boolean;
    /** Never rejects: a failed copy is reported in a toast. */
    attachPickedPhoto: () => Promise<void>;
}

/** Holds a picked photo until the event form is saved. */
export function useEventPhoto({ eventId, control, saveEdits }: EventPhotoOptions): EventPhoto {
    const { attachEventPhoto } = useActions();
    const [pickedUri, setPickedUri] = useState<string | null>(null);
    const [isSaving, setIsSaving] = useState(false);
    const { field } = useController({ control, name: 'photoUri' });
    const storedSource = usePhotoSource(field.value);
    const pickPhoto = usePhotoPicker({ saveEdits, onPick: setPickedUri });

    // The form closes after a failed copy too, and useSubmit hides its toast on unmount.
    async function attachPickedPhoto(): Promise<void> {
        if (pickedUri === null) {
            return;
        }
        hideToast();
        setIsSaving(true);
        await attachEventPhoto({ eventId, sourceUri: pickedUri }).catch(() => {
            showErrorToast(PHOTO_FAILURE_MESSAGE, { onRetry: () => void attachPickedPhoto() });
        });
        setIsSaving(false);
    }

    function removePhoto(): void {
        setPickedUri(null);
        field.onChange(null);
    }

    return {
        source: pickedUri === null ? storedSource : { uri: pickedUri },
        hasPickedPhoto: pickedUri !== null,
        isSaving,
        pickPhoto,
        removePhoto,
        attachPickedPhoto,
    };
}
