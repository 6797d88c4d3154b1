import { describeNotebookContents } from '../services/backup/backupSummary';
import { showErrorToast, showSuccessToast } from './toasts';
import { useAppContext } from './useAppContext';
import { useConfirmedDelete } from './useConfirmedDelete';

/** Returns a function that asks the rider, then returns the app to its first-launch state. */
export function useDeleteAllData(): () => void {
    const { state, actions } = useAppContext().store;
    const confirmDelete = useConfirmedDelete();

    async function deleteAllData(): Promise<void> {
        const { hasRemainingFiles } = await actions.deleteAllData();
        if (hasRemainingFiles) {
            showErrorToast(
                'Your records are deleted, but some files remain. Delete all data again to remove them.',
            );
        } else {
            showSuccessToast('All data deleted');
        }
    }

    return () => {
        const { collections } = state.getState();
        confirmDelete({
            title: 'Delete all data?',
            message:
                'Every record, photo and setting in Stanchion will be removed, and that can’t be undone. Backups and PDFs you saved elsewhere stay.',
            details: collections.bikes.length > 0 ? [describeNotebookContents(collections)] : [],
            onDelete: deleteAllData,
        });
    };
}
