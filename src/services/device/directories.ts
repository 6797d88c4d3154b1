import { Directory, File, Paths } from 'expo-file-system';

const STAGING_DIRECTORY_NAME = 'staging';
// The Expo modules write their results to these cache directories and never remove them.
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

// The app that receives a shared file may read it after this process has ended.
const EXPORT_RETENTION_MS = 24 * 60 * 60 * 1_000;

/** plugins/withAndroidBackupRules.js excludes this directory from cloud backup by name. */
export function getPhotoDirectory(): Directory {
    return new Directory(Paths.document, 'photos');
}

export function getExportDirectory(): Directory {
    return new Directory(Paths.cache, 'exports');
}

export function getStagingDirectory(): Directory {
    return new Directory(Paths.cache, STAGING_DIRECTORY_NAME);
}

/** Creates `directory` if it is missing and returns a reference to `fileName` in it. */
export function prepareFile(directory: Directory, fileName: string): File {
    directory.create({ idempotent: true });
    return new File(directory, fileName);
}

export function deleteIfExists(entry: Directory | File): void {
    if (entry.exists) {
        entry.delete();
    }
}

/** Invalidates every URI that a picker has returned. */
export function deleteTemporaryFiles(): void {
    for (const directoryName of [STAGING_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
        try {
            deleteIfExists(new Directory(Paths.cache, directoryName));
        } catch {
            // A cache file must not prevent a launch. The next launch retries the deletion.
        }
    }
}

export function deleteExpiredExports(): void {
    try {
        for (const entry of getExportDirectory().list()) {
            if (
                entry instanceof File &&
                Date.now() - (entry.lastModified ?? 0) > EXPORT_RETENTION_MS
            ) {
                entry.delete();
            }
        }
    } catch {
        // list() throws until the first export has created the directory.
    }
}
