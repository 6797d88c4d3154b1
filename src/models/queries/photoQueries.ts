import { memoizeByReference } from '../../utils/memoize';
import type { RecordCollections } from '../collections';

const listFileNames = memoizeByReference((records: readonly { photoUri: string | null }[]) =>
    records.map(({ photoUri }) => photoUri).filter((fileName) => fileName !== null),
);

export function getReferencedPhotoNames({ runs, serviceEvents }: RecordCollections): Set<string> {
    return new Set([...listFileNames(runs), ...listFileNames(serviceEvents)]);
}

/** True if `previous` refers to a photo that `current` does not. */
export function hasDroppedPhoto(previous: RecordCollections, current: RecordCollections): boolean {
    const currentNames = getReferencedPhotoNames(current);
    return [...getReferencedPhotoNames(previous)].some((fileName) => !currentNames.has(fileName));
}
