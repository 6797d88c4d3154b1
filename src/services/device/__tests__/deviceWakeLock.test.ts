import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { createDeviceWakeLock } from '../deviceWakeLock';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async () => {}),
    deactivateKeepAwake: jest.fn(async () => {}),
}));

function createWakeLock() {
    return createDeviceWakeLock(
        jest.fn().mockReturnValueOnce('first').mockReturnValueOnce('second'),
    );
}

beforeEach(() => jest.clearAllMocks());

describe('createDeviceWakeLock', () => {
    it('activates each lock with its own tag', () => {
        const wakeLock = createWakeLock();

        wakeLock.acquireLock();
        wakeLock.acquireLock();

        expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['first'], ['second']]);
    });

    it('deactivates only the released lock', () => {
        const wakeLock = createWakeLock();
        const releaseFirstLock = wakeLock.acquireLock();
        wakeLock.acquireLock();

        releaseFirstLock();

        expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['first']]);
    });

    it('does not throw when Android has destroyed the activity', () => {
        jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('No activity'));

        expect(createWakeLock().acquireLock()).not.toThrow();
    });
});
