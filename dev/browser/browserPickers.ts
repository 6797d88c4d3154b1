import type { DocumentPickerService, PhotoPickerService } from '../../src/services/types';

export const browserDocumentPicker: DocumentPickerService = {
    pickDocument: async () => {
        const file = await pickFile('*/*');
        return file && { name: file.name, sizeBytes: file.size, readText: () => file.text() };
    },
};

export const browserPhotoPicker: PhotoPickerService = {
    pickPhoto: async () => {
        const file = await pickFile('image/*');
        return file && URL.createObjectURL(file);
    },
};

function pickFile(mimeType: string): Promise<File | null> {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = mimeType;
        input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
    });
}
