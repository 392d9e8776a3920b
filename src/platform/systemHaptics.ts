import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../services/Haptics';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  selection: HapticFeedbackTypes.selection,
};

export const systemHaptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
