/** Removes and returns the samples before `t`, without looking at the rest of the day. */
export function takeBefore<Sample extends { t: number }>(inTimeOrder: Sample[], t: number): Sample[] {
  const count = inTimeOrder.findIndex((sample) => sample.t >= t);
  return inTimeOrder.splice(0, count < 0 ? inTimeOrder.length : count);
}
