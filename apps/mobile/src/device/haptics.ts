import { attempt } from '@stagecue/models';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

// Many tablets have no motor; that is no error.
export const thump = () =>
  attempt(() => impactAsync(ImpactFeedbackStyle.Heavy));
export const tick = () =>
  attempt(() => impactAsync(ImpactFeedbackStyle.Medium));
