import { BackupError } from '../services/backup/backupError';
import { BYTES_PER_MB, MAX_BACKUP_BYTES, MAX_BACKUP_MB } from '../services/backup/backupFormat';
import {
    calculateBackupBytes,
    planBackup,
    writeBackup,
    type BackupPlan,
} from '../services/backup/writeBackup';
import { formatCount } from '../utils/text';
import { useAppContext } from './useAppContext';
import { useDialog } from './useDialog';
import { useProgress } from './useProgress';
import { useSubmit } from './useSubmit';

export function useBackupExport(): () => void {
    const { services, store } = useAppContext();
    const showDialog = useDialog();
    const runWithProgress = useProgress();
    const { submitTask } = useSubmit(exportBackup, {
        failureMessage: 'The backup could not be exported.',
    });

    async function exportBackup({
        shouldIncludePhotos,
    }: {
        shouldIncludePhotos: boolean;
    }): Promise<void> {
        const fullPlan = await planBackup(services, store.state.getState().collections);
        const plan = shouldIncludePhotos ? fullPlan : { ...fullPlan, photos: [] };
        if (plan.photos.length > 0 && calculateBackupBytes(plan) > MAX_BACKUP_BYTES) {
            offerExportWithoutPhotos(plan);
        } else {
            await shareBackup(plan);
        }
    }

    async function shareBackup(plan: BackupPlan): Promise<void> {
        try {
            const uri = await runWithProgress('Preparing backup', (onProgress) =>
                writeBackup(services, plan, onProgress),
            );
            await services.fileSharing.shareFile(uri, 'application/json');
        } catch (error) {
            if (!(error instanceof BackupError)) {
                throw error;
            }
            showDialog({
                title: 'Can’t export a backup',
                message: error.userMessage,
                dismissLabel: 'OK',
            });
        }
    }

    function offerExportWithoutPhotos(plan: BackupPlan): void {
        const sizeMb = Math.ceil(calculateBackupBytes(plan) / BYTES_PER_MB);
        showDialog({
            title: 'Too large with photos',
            message: `With ${formatCount(plan.photos.length, 'photo')} the backup would be ${sizeMb}\u00A0MB, and the limit is ${MAX_BACKUP_MB}\u00A0MB. You can export every record without them. The photos stay on this phone.`,
            actions: [
                {
                    label: 'Export without photos',
                    variant: 'secondary',
                    onPress: () => submitTask({ shouldIncludePhotos: false }),
                },
            ],
        });
    }

    return () => submitTask({ shouldIncludePhotos: true });
}
