import type { WakeLockService } from '../../src/services/types';

interface FakeWakeLock extends WakeLockService {
    activeLockCount: number;
}

export function createFakeWakeLock(): FakeWakeLock {
    const wakeLock: FakeWakeLock = {
        activeLockCount: 0,
        acquireLock: () => {
            wakeLock.activeLockCount += 1;
            return () => {
                wakeLock.activeLockCount -= 1;
            };
        },
    };
    return wakeLock;
}
