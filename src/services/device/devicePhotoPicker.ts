import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPickerService } from '../types';

export const devicePhotoPicker: PhotoPickerService = {
    pickPhoto: async () => {
        // The system picker needs no permission. Quality 1 copies the file without re-encoding it.
        const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
        return assets?.[0]?.uri ?? null;
    },
};
