import type { Collections } from '../../src/models/collections';
import type { AppServices } from '../../src/services/types';
import { createFakeClock } from './fakeClock';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFileSharing } from './fakeFileSharing';
import { createFakeHaptics } from './fakeHaptics';
import { createFakePdfService } from './fakePdfService';
import { createFakeDocumentPicker, createFakePhotoPicker } from './fakePickers';
import { createFakeWakeLock } from './fakeWakeLock';
import { createInMemoryPhotoStorage } from './inMemoryPhotoStorage';
import { createInMemoryRepository } from './inMemoryRepository';
import { createSequentialIdGenerator } from './sequentialIds';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(initialCollections?: Partial<Collections>) {
    return {
        repository: createInMemoryRepository(initialCollections),
        pdf: createFakePdfService(),
        fileSharing: createFakeFileSharing(),
        documentPicker: createFakeDocumentPicker(),
        photoPicker: createFakePhotoPicker(),
        photoStorage: createInMemoryPhotoStorage(),
        DatePicker: FakeDatePicker,
        haptics: createFakeHaptics(),
        wakeLock: createFakeWakeLock(),
        clock: createFakeClock(),
        generateId: createSequentialIdGenerator(),
    } satisfies AppServices;
}
