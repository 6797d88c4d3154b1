import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { WakeLockService } from '../types';
import { ignoreRejection } from '../../utils/promises';

export function createDeviceWakeLock(generateId: () => string): WakeLockService {
    return {
        acquireLock: () => {
            // Locks overlap during a screen transition, so each needs its own tag.
            const tag = generateId();
            ignoreRejection(activateKeepAwakeAsync(tag));
            return () => ignoreRejection(deactivateKeepAwake(tag));
        },
    };
}
