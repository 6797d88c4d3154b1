import { useDialog, type DialogOptions } from './useDialog';
import { useSubmit } from './useSubmit';

interface DeleteRequest extends Pick<DialogOptions, 'title' | 'message' | 'details'> {
    onDelete: () => Promise<void>;
}

/** Returns a function that asks the rider, then runs `onDelete`. */
export function useConfirmedDelete(): (request: DeleteRequest) => void {
    const showDialog = useDialog();
    const { submitTask } = useSubmit((onDelete: () => Promise<void>) => onDelete(), {
        failureMessage: 'Could not delete. Nothing was removed.',
    });
    return ({ onDelete, ...content }) =>
        showDialog({
            ...content,
            actions: [{ label: 'Delete', variant: 'danger', onPress: () => submitTask(onDelete) }],
        });
}
