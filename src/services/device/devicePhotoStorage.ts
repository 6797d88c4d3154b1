/* eslint-disable @typescript-eslint/require-await -- async turns a synchronous file system error into a rejection. */
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoStorageService } from '../types';
import { deleteIfExists, getPhotoDirectory, getStagingDirectory, prepareFile } from './directories';
import { calculatePhotoSize, PHOTO_JPEG_QUALITY } from './photoEncoding';

export const devicePhotoStorage: PhotoStorageService = {
    // The source file stays until the next launch, because a failed save can be retried with it.
    importPhoto: async (sourceUri, fileName) => {
        const jpegFile = await encodeJpeg(sourceUri);
        await jpegFile.move(prepareFile(getPhotoDirectory(), fileName), { overwrite: true });
    },

    resolvePhotoUri: (fileName) => {
        const file = getPhotoFile(fileName);
        return file.exists ? file.uri : null;
    },

    listPhotos: async () => {
        const directory = getPhotoDirectory();
        const entries = directory.exists ? directory.list() : [];
        return entries
            .filter((entry) => entry instanceof File)
            .map((file) => ({ fileName: file.name, sizeBytes: file.size }));
    },

    readPhotoBase64: (fileName) => getPhotoFile(fileName).base64(),

    writePhotoBase64: async (fileName, base64) => {
        if (getPhotoFile(fileName).exists) {
            return;
        }
        // File.write is not atomic, so only a complete file is moved to the photo directory.
        const stagedFile = prepareFile(getStagingDirectory(), fileName);
        stagedFile.write(base64, { encoding: 'base64' });
        await stagedFile.move(prepareFile(getPhotoDirectory(), fileName));
    },

    deletePhoto: async (fileName) => deleteIfExists(getPhotoFile(fileName)),
};

function getPhotoFile(fileName: string): File {
    return new File(getPhotoDirectory(), fileName);
}

/** Encodes the decoded pixels, so the result has the EXIF orientation applied and no metadata. */
async function encodeJpeg(sourceUri: string): Promise<File> {
    const context = ImageManipulator.manipulate(sourceUri);
    try {
        const sourceImage = await context.renderAsync();
        const size = calculatePhotoSize(sourceImage);
        // A decoded camera photo holds tens of megabytes of native memory.
        sourceImage.release();

        const resizedImage = await context.resize(size).renderAsync();
        const { uri } = await resizedImage
            .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
            .finally(() => resizedImage.release());
        return new File(uri);
    } finally {
        context.release();
    }
}
