import type {
    DocumentPickerService,
    PhotoPickerService,
    PickedDocument,
} from '../../src/services/types';

interface FakeDocumentPicker extends DocumentPickerService {
    /** `null` simulates cancellation. */
    nextDocument: PickedDocument | null;
    shouldFail: boolean;
}

interface FakePhotoPicker extends PhotoPickerService {
    /** `null` simulates cancellation. */
    nextPhotoUri: string | null;
    shouldFail: boolean;
}

export function createPickedDocument(
    text: string,
    overrides: Partial<PickedDocument> = {},
): PickedDocument {
    return {
        name: 'backup.json',
        sizeBytes: Buffer.byteLength(text),
        readText: async () => text,
        ...overrides,
    };
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
    const picker: FakeDocumentPicker = {
        nextDocument: null,
        shouldFail: false,
        pickDocument: async () => {
            if (picker.shouldFail) {
                throw new Error('Simulated document picker failure');
            }
            return picker.nextDocument;
        },
    };
    return picker;
}

export function createFakePhotoPicker(): FakePhotoPicker {
    const picker: FakePhotoPicker = {
        nextPhotoUri: null,
        shouldFail: false,
        pickPhoto: async () => {
            if (picker.shouldFail) {
                throw new Error('Simulated photo picker failure');
            }
            return picker.nextPhotoUri;
        },
    };
    return picker;
}
