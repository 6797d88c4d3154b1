import type { PickedDocument } from '../types';
import { BackupError } from './backupError';
import { MAX_BACKUP_BYTES, type Backup } from './backupFormat';
import { parseBackup } from './parseBackup';

/** Resolves with the validated backup, or rejects with a BackupError. */
export async function readBackup({ name, sizeBytes, readText }: PickedDocument): Promise<Backup> {
    if (sizeBytes > MAX_BACKUP_BYTES) {
        throw new BackupError('tooLarge', `File exceeds MAX_BACKUP_BYTES: sizeBytes=${sizeBytes}`);
    }
    const text = await readText().catch((error: unknown) => {
        throw new BackupError(
            'unreadable',
            `Cannot read file: name=${name}, error=${String(error)}`,
        );
    });
    return parseBackup(text);
}
