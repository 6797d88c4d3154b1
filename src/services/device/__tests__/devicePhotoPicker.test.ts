import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { devicePhotoPicker } from '../devicePhotoPicker';

jest.mock('expo-image-picker', () => ({
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
    requestMediaLibraryPermissionsAsync: jest.fn(),
}));

describe('devicePhotoPicker', () => {
    it('requests one unedited image', async () => {
        await devicePhotoPicker.pickPhoto();

        expect(launchImageLibraryAsync).toHaveBeenCalledWith({
            mediaTypes: ['images'],
            quality: 1,
        });
    });

    it('requests no permission', async () => {
        await devicePhotoPicker.pickPhoto();

        expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    });

    it('resolves with the URI of the picked image', async () => {
        jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({
            canceled: false,
            assets: [{ uri: 'file:///picked.heic', width: 4032, height: 3024 }],
        });

        expect(await devicePhotoPicker.pickPhoto()).toBe('file:///picked.heic');
    });

    it('resolves with null on cancellation', async () => {
        expect(await devicePhotoPicker.pickPhoto()).toBeNull();
    });

    it('rejects when the picker fails', async () => {
        jest.mocked(launchImageLibraryAsync).mockRejectedValueOnce(new Error('Picker failure'));

        await expect(devicePhotoPicker.pickPhoto()).rejects.toThrow('Picker failure');
    });
});
