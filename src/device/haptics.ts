import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { Haptics } from '../services/Haptics';
import { logger } from './logger';

export const haptics: Haptics = {
  playImpact(): void {
    impactAsync(ImpactFeedbackStyle.Medium).catch((error: unknown) => {
      logger.logError('Failed to play haptic feedback', error);
    });
  },
};
