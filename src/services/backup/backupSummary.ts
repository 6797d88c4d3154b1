import type { RecordCollections } from '../../models/collections';
import { getReferencedPhotoNames } from '../../models/queries/photoQueries';
import { formatNonZeroCounts } from '../../utils/text';
import type { Backup } from './backupFormat';

/** Lists the images in the file that one of its records refers to. */
export function listBackupPhotos({
    collections,
    photos,
}: Backup): { fileName: string; base64: string }[] {
    const referencedNames = getReferencedPhotoNames(collections);
    return Object.entries(photos)
        .filter(([fileName]) => referencedNames.has(fileName))
        .map(([fileName, base64]) => ({ fileName, base64 }));
}

/** For example `2 bikes, 14 runs, 3 photos`. */
function describeContents(
    { bikes, sessions, runs, sagReadings, serviceEvents }: RecordCollections,
    photoCount: number,
): string {
    const counts = formatNonZeroCounts({
        bike: bikes.length,
        session: sessions.length,
        run: runs.length,
        'sag reading': sagReadings.length,
        event: serviceEvents.length,
        photo: photoCount,
    });
    // No-break spaces keep each count on one line with its noun.
    return counts.map((count) => count.replaceAll(' ', '\u00A0')).join(', ') || 'no bikes';
}

export function describeBackupContents(backup: Backup): string {
    return describeContents(backup.collections, listBackupPhotos(backup).length);
}

export function describeNotebookContents(collections: RecordCollections): string {
    return describeContents(collections, getReferencedPhotoNames(collections).size);
}
