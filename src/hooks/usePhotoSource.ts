import { useMemo } from 'react';
import { useServices } from './useAppContext';

export interface PhotoSource {
    /** `null` if the file is missing. */
    uri: string | null;
}

/** Returns `null` for a record without a photo. */
export function usePhotoSource(fileName: string | null): PhotoSource | null {
    const { photoStorage } = useServices();
    // resolvePhotoUri queries the file system synchronously.
    return useMemo(
        () => (fileName === null ? null : { uri: photoStorage.resolvePhotoUri(fileName) }),
        [photoStorage, fileName],
    );
}
