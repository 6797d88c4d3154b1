import { useServices } from './useAppContext';
import type { PhotoSource } from './usePhotoSource';
import { useSubmit } from './useSubmit';

export const PHOTO_FAILURE_MESSAGE = 'Photo could not be saved';

export interface PhotoEditor {
    source: PhotoSource | null;
    isSaving: boolean;
    pickPhoto: () => void;
    removePhoto: () => void;
}

interface PhotoPickerOptions {
    /** Resolves with false if the edits are invalid, which keeps the picker closed. */
    saveEdits: () => Promise<boolean>;
    onPick: (sourceUri: string) => void;
}

/** Saves the screen's edits first, because Android can destroy the activity behind the picker. */
export function usePhotoPicker({ saveEdits, onPick }: PhotoPickerOptions): () => void {
    const { photoPicker } = useServices();

    const { submitTask: openPicker } = useSubmit(
        async () => {
            const sourceUri = await photoPicker.pickPhoto();
            if (sourceUri !== null) {
                onPick(sourceUri);
            }
        },
        { failureMessage: 'Photo could not be opened' },
    );

    const { submitTask: pickPhoto } = useSubmit(async () => {
        if (await saveEdits()) {
            openPicker();
        }
    });

    return pickPhoto;
}
