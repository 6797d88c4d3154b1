import { notificationAsync, selectionAsync } from 'expo-haptics';
import { deviceHaptics } from '../deviceHaptics';

jest.mock('expo-haptics', () => ({
    ...jest.requireActual('expo-haptics'),
    notificationAsync: jest.fn(async () => {}),
    selectionAsync: jest.fn(async () => {}),
}));

describe('deviceHaptics', () => {
    it('plays selection feedback for a tick', () => {
        deviceHaptics.playTick();

        expect(selectionAsync).toHaveBeenCalled();
    });

    it('plays success feedback', () => {
        deviceHaptics.playSuccess();

        expect(notificationAsync).toHaveBeenCalledWith('success');
    });

    it('does not throw when the device has no vibrator', () => {
        jest.mocked(selectionAsync).mockRejectedValueOnce(new Error('No vibrator'));

        expect(deviceHaptics.playTick).not.toThrow();
    });
});
