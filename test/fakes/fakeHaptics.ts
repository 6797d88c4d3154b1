import type { HapticsService } from '../../src/services/types';

interface FakeHaptics extends HapticsService {
    tickCount: number;
    successCount: number;
}

export function createFakeHaptics(): FakeHaptics {
    const haptics: FakeHaptics = {
        tickCount: 0,
        successCount: 0,
        playTick: () => {
            haptics.tickCount += 1;
        },
        playSuccess: () => {
            haptics.successCount += 1;
        },
    };
    return haptics;
}
