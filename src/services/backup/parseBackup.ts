import { z } from 'zod';
import { BackupError, describeEntry, isRecordCollectionName } from './backupError';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, backupSchema, type Backup } from './backupFormat';
import { assertIntegrity } from './integrity';

const ownFileSchema = z.object({ appId: z.literal(BACKUP_APP_ID) });
const newerFileSchema = z.object({ formatVersion: z.number().gt(BACKUP_FORMAT_VERSION) });

/** Returns the validated backup, or throws a BackupError. */
export function parseBackup(text: string): Backup {
    // trim() also removes a byte-order mark.
    const value = parseJsonObject(text.trim());
    if (!ownFileSchema.safeParse(value).success) {
        throw new BackupError('foreign', `Unexpected appId: expected=${BACKUP_APP_ID}`);
    }
    const newerFile = newerFileSchema.safeParse(value);
    if (newerFile.success) {
        throw new BackupError(
            'newerFormat',
            `Unsupported backup format: formatVersion=${newerFile.data.formatVersion}`,
        );
    }

    const backup = backupSchema.safeParse(value);
    if (!backup.success) {
        const path = backup.error.issues[0]?.path ?? [];
        throw new BackupError(
            'invalid',
            `Invalid backup value: path=${path.join('.')}`,
            describeInvalidPath(path),
        );
    }
    assertIntegrity(backup.data.collections);
    return backup.data;
}

function parseJsonObject(json: string): unknown {
    if (json === '') {
        throw new BackupError('empty', 'Backup text is empty');
    }
    if (!json.startsWith('{')) {
        throw new BackupError('foreign', 'Backup text is not a JSON object');
    }
    try {
        return JSON.parse(json);
    } catch (error) {
        throw new BackupError('malformed', `Invalid backup JSON: error=${String(error)}`);
    }
}

function describeInvalidPath(path: readonly PropertyKey[]): string {
    const [section, collectionName, index, ...fieldPath] = path;
    if (section === 'photos') {
        return 'It is in the photos.';
    }
    return isRecordCollectionName(collectionName) && typeof index === 'number'
        ? `${describeEntry(collectionName, index)} has no usable “${fieldPath.join(' ') || 'content'}”.`
        : `It has no usable “${String(path.at(-1))}”.`;
}
