import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tap. A device that cannot give one has nothing to report. */
export const tapLightly = () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
