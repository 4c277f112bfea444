import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';
import { createFixClock } from '../../src/device/fixClock';

const T = 1_736_931_600_000;
const UNKNOWN = { altM: null, hAccM: null, vAccM: null, speedMs: null, courseDeg: null };

interface Delivery {
  /** Seconds from the start, in which each fix was really taken. */
  seconds: number[];
  lateMs?: number;
  /** How far the fixes' clock is ahead. */
  aheadMs?: number;
  isBatched?: boolean;
}

/** How far each fix is dated from its true time, in the order taken. */
function errorsMs(deliveries: Delivery[]) {
  const clock = createFixClock();
  const arrivalOf = ({ seconds, lateMs = 200 }: Delivery) => T + seconds.at(-1)! * 1000 + lateMs;
  const dated = [...deliveries]
    .sort((a, b) => arrivalOf(a) - arrivalOf(b))
    .flatMap((delivery) => {
      const { seconds, aheadMs = 0, isBatched = false } = delivery;
      const fixes = seconds.map((second) => ({ t: T + second * 1000 + aheadMs, lat: second, lon: 0, ...UNKNOWN }));
      return clock.add(fixes, arrivalOf(delivery), isBatched);
    });
  return [...dated, ...clock.flush()].sort((a, b) => a.lat - b.lat).map(({ t, lat }) => t - T - lat * 1000);
}

const inFront = (fromS: number, toS: number, more = {}) => range(fromS, toS).map((s) => ({ seconds: [s], ...more }));
const inPocket = (fromS: number, toS: number, more: (job: number) => object) =>
  range(fromS, toS, 10).map((s, job) => ({ seconds: range(s, s + 10), isBatched: true, ...more(job) }));

const random = randomLcg(1);
test.each([
  ['are always 12 s late, from a start with no screen', inPocket(0, 300, () => ({ lateMs: 12_000 }))],
  ['are always 2 minutes late', [...inFront(0, 5), ...inPocket(5, 305, () => ({ lateMs: 120_000 }))]],
  ['overtake each other', [...inFront(0, 5), ...inPocket(5, 3005, () => ({ lateMs: 60_000 * random() }))]],
  ['pile up and come at once', inPocket(0, 300, (job) => ({ lateMs: 300_000 - job * 10_000 }))],
  ['repeat a fix from an hour ago', [...Array(3).fill({ seconds: [-3600], lateMs: 3_600_000 }), ...inFront(0, 5)]],
])('deliveries that %s are not taken for another clock', (_name, deliveries: Delivery[]) => {
  expect(errorsMs(deliveries)).toEqual(deliveries.flatMap(({ seconds }) => seconds.map(() => 0)));
});

test.each([-3_600_000, -60_000, 60_000, 3_600_000])('fixes %d ms ahead are all moved, the first too', (aheadMs) => {
  const jobs = inPocket(0, 100, (job) => ({ aheadMs, lateMs: job % 3 === 1 ? 9000 : 200 }));
  expect(errorsMs(jobs)).toEqual(Array(100).fill(200));
  expect(errorsMs(inFront(0, 10, { aheadMs }))).toEqual(Array(10).fill(200));
});

test.each([-5000, 5000])('fixes only %d ms ahead are moved once the app is in front, and stay so', (aheadMs) => {
  const deliveries = [...inFront(0, 5, { aheadMs }), ...inPocket(5, 55, () => ({ aheadMs, lateMs: 9000 }))];
  expect(errorsMs(deliveries)).toEqual(Array(55).fill(200));
});

test('fixes that change from the phone’s time to the satellites’ in the pocket are followed', () => {
  const errors = errorsMs([...inFront(0, 10), ...inPocket(10, 110, () => ({ aheadMs: -300_000 }))]);
  expect(errors).toEqual([...Array(10).fill(0), ...Array(100).fill(200)]);
});

test('one fix from next year moves no other', () => {
  const errors = errorsMs([...inFront(0, 5), { seconds: [5], aheadMs: 4e10 }, ...inFront(6, 10)]);
  expect(errors.filter((errorMs) => errorMs !== 0)).toEqual([4e10]);
});
