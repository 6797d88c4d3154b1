import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStorageRepository } from '../storage/asyncStorageRepository';
import type { AppServices } from '../types';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileSharing } from './deviceFileSharing';
import { deviceHaptics } from './deviceHaptics';
import { devicePdf } from './devicePdf';
import { devicePhotoPicker } from './devicePhotoPicker';
import { devicePhotoStorage } from './devicePhotoStorage';
import { createDeviceWakeLock } from './deviceWakeLock';
import { deleteExpiredExports, deleteTemporaryFiles } from './directories';
import { generateUuid } from './generateUuid';

/** Call once, at launch: it also deletes the temporary files of the previous process. */
export function createDeviceServices(): AppServices {
    deleteTemporaryFiles();
    deleteExpiredExports();
    return {
        repository: createAsyncStorageRepository(AsyncStorage, generateUuid),
        pdf: devicePdf,
        fileSharing: deviceFileSharing,
        documentPicker: deviceDocumentPicker,
        photoPicker: devicePhotoPicker,
        photoStorage: devicePhotoStorage,
        DatePicker: DeviceDatePicker,
        haptics: deviceHaptics,
        wakeLock: createDeviceWakeLock(generateUuid),
        clock: { getCurrentTime: () => new Date() },
        generateId: generateUuid,
    };
}
