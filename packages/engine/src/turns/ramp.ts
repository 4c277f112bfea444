/** 0 up to `from`, 1 from `to` on, and 0 for NaN, which a ratio of two silent signals gives. */
export function ramp(value: number, from = 0, to = 1): number {
  const share = (value - from) / (to - from);
  return share > 1 ? 1 : share > 0 ? share : 0;
}
