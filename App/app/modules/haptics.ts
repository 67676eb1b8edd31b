import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@app/services/types';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  failure: 'notificationError',
} as const;

export const haptics: Haptics = {
  playFeedback: outcome => trigger(FEEDBACK_TYPES[outcome]),
};
