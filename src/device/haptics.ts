import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

function impact(style: ImpactFeedbackStyle): void {
  // A phone with no motor is no reason to fail the tap.
  impactAsync(style).catch(() => undefined);
}

export const haptics = {
  tick: (): void => impact(ImpactFeedbackStyle.Light),
  /** Strong enough to feel through a glove. */
  thud: (): void => impact(ImpactFeedbackStyle.Heavy),
};
