import { v4 as generateUuid } from 'uuid';
import { createAsyncStorageRepository } from '../../src/services/storage/asyncStorageRepository';
import type { AppServices } from '../../src/services/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserExportServices } from './browserExportServices';
import { createBrowserPhotoStorage } from './browserPhotoStorage';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { createIndexedDbStorage } from './indexedDbStorage';

export async function createBrowserServices(): Promise<AppServices> {
    const generateId = (): string => generateUuid();
    return {
        repository: createAsyncStorageRepository(createIndexedDbStorage(), generateId),
        ...createBrowserExportServices(),
        documentPicker: browserDocumentPicker,
        photoPicker: browserPhotoPicker,
        photoStorage: await createBrowserPhotoStorage(),
        DatePicker: BrowserDatePicker,
        haptics: { playTick: () => {}, playSuccess: () => {} },
        wakeLock: { acquireLock: () => () => {} },
        clock: { getCurrentTime: () => new Date() },
        generateId,
    };
}
