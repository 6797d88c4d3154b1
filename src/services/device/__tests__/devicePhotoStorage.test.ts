import { File, Paths } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { devicePhotoStorage } from '../devicePhotoStorage';
import { createCacheFile, interruptNextWrite, resetFileSystem } from './fileSystemFixtures';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///picked.heic';
const JPEG_BASE64 = btoa('jpeg');

function mockManipulator() {
    const image = {
        width: 4032,
        height: 3024,
        saveAsync: jest.fn(async () => ({
            uri: createCacheFile('ImageManipulator/uuid.jpg', 'jpeg').uri,
        })),
        release: jest.fn(),
    };
    const context = {
        renderAsync: jest.fn(async () => image),
        resize: jest.fn().mockReturnThis(),
        release: jest.fn(),
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(
        context as unknown as ImageManipulatorContext,
    );
    return { context, image };
}

beforeEach(resetFileSystem);

describe('importPhoto', () => {
    it('stores the re-encoded image under fileName', async () => {
        mockManipulator();

        await devicePhotoStorage.importPhoto(SOURCE_URI, 'a.jpg');

        expect(await devicePhotoStorage.readPhotoBase64('a.jpg')).toBe(JPEG_BASE64);
    });

    it('encodes a JPEG with a long edge of 1,280 px', async () => {
        const { context, image } = mockManipulator();

        await devicePhotoStorage.importPhoto(SOURCE_URI, 'a.jpg');

        expect(context.resize).toHaveBeenCalledWith({ width: 1280, height: 960 });
        expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
    });

    it('keeps the source file for a retry', async () => {
        mockManipulator();
        const sourceFile = createCacheFile('ImagePicker/uuid.heic', 'heic');

        await devicePhotoStorage.importPhoto(sourceFile.uri, 'a.jpg');

        expect(sourceFile.exists).toBe(true);
    });

    it('stores nothing when decoding fails', async () => {
        mockManipulator().context.renderAsync.mockRejectedValue(new Error('Decode failure'));

        await expect(devicePhotoStorage.importPhoto(SOURCE_URI, 'a.jpg')).rejects.toThrow(
            'Decode failure',
        );

        expect(await devicePhotoStorage.listPhotos()).toEqual([]);
    });

    it('releases the native objects when encoding fails', async () => {
        const { context, image } = mockManipulator();
        image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

        await expect(devicePhotoStorage.importPhoto(SOURCE_URI, 'a.jpg')).rejects.toThrow('ENOSPC');

        expect(context.release).toHaveBeenCalledTimes(1);
        expect(image.release).toHaveBeenCalledTimes(2);
    });
});

describe('writePhotoBase64', () => {
    it('stores the decoded bytes', async () => {
        await devicePhotoStorage.writePhotoBase64('a.jpg', JPEG_BASE64);

        expect(await devicePhotoStorage.listPhotos()).toEqual([
            { fileName: 'a.jpg', sizeBytes: 4 },
        ]);
    });

    it('leaves an existing file unchanged', async () => {
        await devicePhotoStorage.writePhotoBase64('a.jpg', JPEG_BASE64);

        await devicePhotoStorage.writePhotoBase64('a.jpg', btoa('other'));

        expect(await devicePhotoStorage.readPhotoBase64('a.jpg')).toBe(JPEG_BASE64);
    });

    it('leaves no partial photo when the write is interrupted', async () => {
        interruptNextWrite();

        await expect(devicePhotoStorage.writePhotoBase64('a.jpg', JPEG_BASE64)).rejects.toThrow(
            'ENOSPC',
        );

        expect(await devicePhotoStorage.listPhotos()).toEqual([]);
    });
});

describe('resolvePhotoUri', () => {
    it('resolves fileName against the current document directory', async () => {
        await devicePhotoStorage.writePhotoBase64('a.jpg', JPEG_BASE64);

        expect(devicePhotoStorage.resolvePhotoUri('a.jpg')).toBe(
            new File(Paths.document, 'photos', 'a.jpg').uri,
        );
    });

    it('returns null for a missing file', () => {
        expect(devicePhotoStorage.resolvePhotoUri('a.jpg')).toBeNull();
    });
});

describe('deletePhoto', () => {
    it('deletes the file', async () => {
        await devicePhotoStorage.writePhotoBase64('a.jpg', JPEG_BASE64);

        await devicePhotoStorage.deletePhoto('a.jpg');

        expect(await devicePhotoStorage.listPhotos()).toEqual([]);
    });

    it('resolves for a missing file', async () => {
        await expect(devicePhotoStorage.deletePhoto('a.jpg')).resolves.toBeUndefined();
    });
});
