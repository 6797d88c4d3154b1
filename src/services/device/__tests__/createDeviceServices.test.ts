import { createDeviceServices } from '../createDeviceServices';
import { createCacheFile } from './fileSystemFixtures';

jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The module throws on import under the Android preset.
jest.mock('@react-native-community/datetimepicker', () => ({}));

describe('createDeviceServices', () => {
    it('persists collections in AsyncStorage', async () => {
        await createDeviceServices().repository.commitChanges({ bikes: [] });

        expect(await createDeviceServices().repository.loadCollections()).toEqual({ bikes: [] });
    });

    it('deletes the temporary files of the previous process', () => {
        const pickedFile = createCacheFile('ImagePicker/uuid.heic', 'heic');

        createDeviceServices();

        expect(pickedFile.exists).toBe(false);
    });
});
