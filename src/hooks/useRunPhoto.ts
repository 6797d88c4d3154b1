import type { Run } from '../models/run';
import { useActions } from './useAppContext';
import { useConfirmedDelete } from './useConfirmedDelete';
import type { ImpressionForm } from './useImpressionForm';
import { PHOTO_FAILURE_MESSAGE, usePhotoPicker, type PhotoEditor } from './usePhotoPicker';
import { usePhotoSource } from './usePhotoSource';
import { useSubmit } from './useSubmit';

export function useRunPhoto(run: Run, { saveEdits }: ImpressionForm): PhotoEditor {
    const { attachRunPhoto, removeRunPhoto } = useActions();
    const confirmDelete = useConfirmedDelete();
    const source = usePhotoSource(run.photoUri);
    const { submitTask: attachPhoto, isSubmitting: isSaving } = useSubmit(
        (sourceUri: string) => attachRunPhoto({ runId: run.id, sourceUri }),
        { failureMessage: PHOTO_FAILURE_MESSAGE },
    );
    const pickPhoto = usePhotoPicker({ saveEdits, onPick: attachPhoto });

    function removePhoto(): void {
        confirmDelete({
            title: 'Delete this photo?',
            message: 'It will be removed from this run. Your photo library is not changed.',
            onDelete: () => removeRunPhoto(run.id),
        });
    }

    return { source, isSaving, pickPhoto, removePhoto };
}
