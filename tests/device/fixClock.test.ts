import { range } from 'd3-array';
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
}

/** How far each fix is dated from its true time, in the order taken. */
function errorsMs(deliveries: Delivery[]) {
  const clock = createFixClock();
  const arrivalOf = ({ seconds, lateMs = 200 }: Delivery) => T + seconds.at(-1)! * 1000 + lateMs;
  const dated = [...deliveries]
    .sort((a, b) => arrivalOf(a) - arrivalOf(b))
    .flatMap((delivery) => {
      const { seconds, aheadMs = 0 } = delivery;
      const fixes = seconds.map((second) => ({ t: T + second * 1000 + aheadMs, lat: second, lon: 0, ...UNKNOWN }));
      return clock.add(fixes, arrivalOf(delivery));
    });
  return [...dated, ...clock.flush()].sort((a, b) => a.lat - b.lat).map(({ t, lat }) => t - T - lat * 1000);
}

const inFront = (fromS: number, toS: number, more = {}) => range(fromS, toS).map((s) => ({ seconds: [s], ...more }));
const inPocket = (fromS: number, toS: number, more: (batch: number) => object) =>
  range(fromS, toS, 5).map((s, batch) => ({ seconds: range(s, s + 5), ...more(batch) }));

test.each([
  ['wait now and then for a busy thread', inPocket(0, 300, (batch) => ({ lateMs: batch % 3 === 1 ? 4000 : 200 }))],
  ['pile up and come at once', inPocket(0, 300, (batch) => ({ lateMs: 300_000 - batch * 5000 }))],
  ['repeat a fix from an hour ago', [...Array(3).fill({ seconds: [-3600], lateMs: 3_600_000 }), ...inFront(0, 5)]],
])('deliveries that %s are not taken for another clock', (_name, deliveries: Delivery[]) => {
  expect(errorsMs(deliveries)).toEqual(deliveries.flatMap(({ seconds }) => seconds.map(() => 0)));
});

test.each([-3_600_000, -60_000, 60_000, 3_600_000])('fixes %d ms ahead are all moved, the first too', (aheadMs) => {
  const batchs = inPocket(0, 100, (batch) => ({ aheadMs, lateMs: batch % 3 === 1 ? 4000 : 200 }));
  expect(errorsMs(batchs)).toEqual(Array(100).fill(200));
  expect(errorsMs(inFront(0, 10, { aheadMs }))).toEqual(Array(10).fill(200));
});

test.each([-5000, 5000])('fixes only %d ms ahead are moved once the app is in front, and stay so', (aheadMs) => {
  const deliveries = [...inFront(0, 5, { aheadMs }), ...inPocket(5, 55, () => ({ aheadMs }))];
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
