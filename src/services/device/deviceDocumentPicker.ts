import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPickerService } from '../types';

export const deviceDocumentPicker: DocumentPickerService = {
    pickDocument: async () => {
        // Android can report a .json file as application/octet-stream.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) {
            return null;
        }
        // An Android document provider may omit asset.size; the cached copy always has one.
        const file = new File(asset.uri);
        return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
    },
};
