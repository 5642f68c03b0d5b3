import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../services/haptics';

const FEEDBACK_TYPE_BY_RESULT = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playResult: result => trigger(FEEDBACK_TYPE_BY_RESULT[result]),
};
