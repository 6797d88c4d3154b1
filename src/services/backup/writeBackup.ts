import type { Collections } from '../../models/collections';
import { getReferencedPhotoNames } from '../../models/queries/photoQueries';
import { formatCalendarDay } from '../../utils/dates';
import type { DataServices, StoredPhoto } from '../types';
import { BackupError } from './backupError';
import {
    BACKUP_APP_ID,
    BACKUP_FORMAT_VERSION,
    MAX_BACKUP_BYTES,
    type PhotoProgressListener,
} from './backupFormat';
import { parseBackup } from './parseBackup';

// Closes the `photos` object and the root object.
const JSON_SUFFIX = '}}';

/** The content of a backup file, without the image data. */
export interface BackupPlan {
    fileName: string;
    /** The file's text up to the first entry of `photos`. */
    jsonPrefix: string;
    photos: StoredPhoto[];
}

export async function planBackup(
    { clock, photoStorage }: DataServices,
    collections: Collections,
): Promise<BackupPlan> {
    const storedPhotos = await photoStorage.listPhotos();
    const referencedNames = getReferencedPhotoNames(collections);
    const now = clock.getCurrentTime();
    const json = stringifyAsAscii({
        appId: BACKUP_APP_ID,
        formatVersion: BACKUP_FORMAT_VERSION,
        exportedAt: now.toISOString(),
        collections: { ...collections, runDraft: undefined },
        photos: {},
    });
    return {
        fileName: `stanchion-backup-${formatCalendarDay(now)}.json`,
        jsonPrefix: json.slice(0, -JSON_SUFFIX.length),
        photos: storedPhotos.filter(
            ({ fileName, sizeBytes }) => referencedNames.has(fileName) && sizeBytes > 0,
        ),
    };
}

export function calculateBackupBytes({ jsonPrefix, photos }: BackupPlan): number {
    return photos.reduce((byteCount, { fileName, sizeBytes }, index) => {
        const base64Length = Math.ceil(sizeBytes / 3) * 4;
        return byteCount + formatPhotoEntry(index, fileName, '').length + base64Length;
    }, jsonPrefix.length + JSON_SUFFIX.length);
}

/** Resolves with the file's URI. A file that import would refuse is rejected with a BackupError. */
export async function writeBackup(
    { fileSharing, photoStorage }: DataServices,
    plan: BackupPlan,
    onProgress?: PhotoProgressListener,
): Promise<string> {
    assertImportable(plan);
    const file = await fileSharing.createTextFile(plan.fileName);
    await file.appendText(plan.jsonPrefix);
    for (const [index, { fileName }] of plan.photos.entries()) {
        const base64 = await photoStorage.readPhotoBase64(fileName);
        await file.appendText(formatPhotoEntry(index, fileName, base64));
        onProgress?.(index + 1, plan.photos.length);
    }
    await file.appendText(JSON_SUFFIX);
    return file.uri;
}

function assertImportable(plan: BackupPlan): void {
    const sizeBytes = calculateBackupBytes(plan);
    if (sizeBytes > MAX_BACKUP_BYTES) {
        throw new BackupError(
            'tooLarge',
            `Backup exceeds MAX_BACKUP_BYTES: sizeBytes=${sizeBytes}`,
        );
    }
    parseBackup(plan.jsonPrefix + JSON_SUFFIX);
}

function formatPhotoEntry(index: number, fileName: string, base64: string): string {
    return `${index === 0 ? '' : ','}"${fileName}":"${base64}"`;
}

/** One non-ASCII character would make the importer hold the whole file at two bytes a character. */
function stringifyAsAscii(value: unknown): string {
    return JSON.stringify(value).replace(
        /[\u0080-\uffff]/g,
        (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
    );
}
