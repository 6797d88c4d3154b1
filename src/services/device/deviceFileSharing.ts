/* eslint-disable @typescript-eslint/require-await -- async turns a synchronous file system error into a rejection. */
import { shareAsync } from 'expo-sharing';
import type { FileSharingService } from '../types';
import {
    deleteIfExists,
    deleteTemporaryFiles,
    getExportDirectory,
    prepareFile,
} from './directories';

export const deviceFileSharing: FileSharingService = {
    createTextFile: async (fileName) => {
        const file = prepareFile(getExportDirectory(), fileName);
        file.create({ overwrite: true });
        return { uri: file.uri, appendText: async (text) => file.write(text, { append: true }) };
    },

    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

    deleteExportedFiles: async () => {
        // The temporary files include copies of picked backups and photos.
        deleteTemporaryFiles();
        deleteIfExists(getExportDirectory());
    },
};
