import type { RecordCollections } from '../../models/collections';
import { getReferencedPhotoNames } from '../../models/queries/photoQueries';
import { formatCount, joinParts } from '../../utils/text';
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

/** Uses no-break spaces, so that a count never wraps away from its noun. */
function describeCount(count: number, noun: string): string {
    return count > 0 ? formatCount(count, noun).replaceAll(' ', '\u00A0') : '';
}

/** For example `2 bikes, 14 runs, 3 photos`. */
function describeContents(
    { bikes, sessions, runs, sagReadings, serviceEvents }: RecordCollections,
    photoCount: number,
): string {
    const counts = [
        describeCount(bikes.length, 'bike'),
        describeCount(sessions.length, 'session'),
        describeCount(runs.length, 'run'),
        describeCount(sagReadings.length, 'sag reading'),
        describeCount(serviceEvents.length, 'event'),
        describeCount(photoCount, 'photo'),
    ];
    return joinParts(counts, ', ') || 'no bikes';
}

export function describeBackupContents(backup: Backup): string {
    return describeContents(backup.collections, listBackupPhotos(backup).length);
}

export function describeNotebookContents(collections: RecordCollections): string {
    return describeContents(collections, getReferencedPhotoNames(collections).size);
}
