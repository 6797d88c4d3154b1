import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticsService } from '../types';
import { ignoreRejection } from '../../utils/promises';

export const deviceHaptics: HapticsService = {
    playTick: () => ignoreRejection(selectionAsync()),
    playSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
};
