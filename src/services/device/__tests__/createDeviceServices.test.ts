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

    it.each([
        { ageHours: 23, isKept: true },
        { ageHours: 25, isKept: false },
    ])('keeps an export that is $ageHours hours old: $isKept', ({ ageHours, isKept }) => {
        const exportedFile = createCacheFile('exports/backup.json', '{}');
        const clockSpy = jest
            .spyOn(Date, 'now')
            .mockReturnValue(exportedFile.lastModified! + ageHours * 3_600_000);

        createDeviceServices();
        clockSpy.mockRestore();

        expect(exportedFile.exists).toBe(isKept);
    });

    it('deletes the temporary files of the previous process', () => {
        const pickedFile = createCacheFile('ImagePicker/uuid.heic', 'heic');

        createDeviceServices();

        expect(pickedFile.exists).toBe(false);
    });
});
