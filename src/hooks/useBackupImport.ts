import { BackupError } from '../services/backup/backupError';
import type { Backup } from '../services/backup/backupFormat';
import { describeBackupContents, describeNotebookContents } from '../services/backup/backupSummary';
import { readBackup } from '../services/backup/readBackup';
import type { NotebookState } from '../stores/notebookState';
import { formatFullDate, formatTime } from '../utils/dates';
import { showSuccessToast } from './toasts';
import { useAppContext } from './useAppContext';
import { useDialog, type DialogOptions } from './useDialog';
import { useProgress } from './useProgress';
import { useSubmit } from './useSubmit';

/** Returns a function that picks a file, validates it, asks the rider and restores it. */
export function useBackupImport(): () => void {
    const { services, store } = useAppContext();
    const showDialog = useDialog();
    const runWithProgress = useProgress();

    const { submitTask: restoreBackup } = useSubmit(
        async (backup: Backup) => {
            await runWithProgress('Restoring backup', (onProgress) =>
                store.actions.restoreBackup(backup, onProgress),
            );
            showSuccessToast('Backup restored');
        },
        { failureMessage: 'Could not restore. Nothing was changed.' },
    );

    const { submitTask: pickBackup } = useSubmit(
        async () => {
            const document = await services.documentPicker.pickDocument();
            if (!document) {
                return;
            }
            try {
                const backup = await runWithProgress('Checking backup', () => readBackup(document));
                showDialog(
                    createConfirmation(backup, store.state.getState(), () => restoreBackup(backup)),
                );
            } catch (error) {
                if (!(error instanceof BackupError)) {
                    throw error;
                }
                showDialog({
                    title: 'Can’t import this file',
                    message: `${error.userMessage} Nothing on this phone was changed.`,
                    dismissLabel: 'OK',
                });
            }
        },
        { failureMessage: 'The file could not be opened.' },
    );

    return pickBackup;
}

function createConfirmation(
    backup: Backup,
    { collections, loadStatus }: NotebookState,
    onConfirm: () => void,
): DialogOptions {
    const title = 'Restore this backup?';
    const exportNote = `Exported on ${formatFullDate(backup.exportedAt)} at ${formatTime(backup.exportedAt)}.`;
    const fileContents = `In the file: ${describeBackupContents(backup)}`;
    const hasLoadFailed = loadStatus === 'failed';
    if (!hasLoadFailed && collections.bikes.length === 0) {
        return {
            title,
            message: `${exportNote} Your garage is empty, so only your units and theme are replaced.`,
            details: [fileContents],
            actions: [{ label: 'Restore', variant: 'primary', onPress: onConfirm }],
        };
    }
    const phoneContents = hasLoadFailed
        ? 'the notebook that didn’t open'
        : describeNotebookContents(collections);
    return {
        title,
        message: `${exportNote} It replaces everything in Stanchion on this phone, and that can’t be undone.`,
        details: [fileContents, `It replaces: ${phoneContents}`],
        actions: [{ label: 'Replace my data', variant: 'danger', onPress: onConfirm }],
    };
}
