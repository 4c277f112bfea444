export const TAU = 2 * Math.PI;
export const RAD_PER_DEG = Math.PI / 180;

/** Rises smoothly from 0 to 1 as `share` does, and stays there. */
export function ease(share: number): number {
  if (share <= 0) return 0;
  return share >= 1 ? 1 : share * share * (3 - 2 * share);
}

/** 1 within a span of time, and fading to 0 over the second at each end. */
export function fade(elapsedS: number, durationS: number): number {
  return ease(elapsedS) * ease(durationS - elapsedS);
}

/** The same angle between -π and π. */
export function wrapRad(angleRad: number): number {
  return angleRad - TAU * Math.round(angleRad / TAU);
}
