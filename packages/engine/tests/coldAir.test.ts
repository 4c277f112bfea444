import { expect, it } from 'vitest';
import { analyzeRide, type RideSamples } from '../src';
import { simulateDay } from '../src/simulator';
import { changeFixes, expectWithin, feed, inBatches } from './rides';

/** -15 °C where the standard atmosphere has 2 °C. */
const DENSER = 275 / 258;

const day = simulateDay({ runs: 6, seed: 3, sensors: { hasMotion: false } });
const footHpa = day.samples.pressure[0].pressureHpa;
const cold: RideSamples = {
  ...day.samples,
  pressure: day.samples.pressure.map(({ t, pressureHpa }) => ({
    t,
    pressureHpa: footHpa * (pressureHpa / footHpa) ** DENSER,
  })),
};
const verticalsM = (samples: RideSamples) => analyzeRide(samples).runs.map(({ verticalM }) => verticalM);

it('in cold air, GPS corrects the vertical after a few laps', () => {
  const found = verticalsM(cold);
  expectWithin(found[0], DENSER * day.truth.descents[0].verticalM, 0.01);
  for (const i of [3, 4, 5]) expectWithin(found[i], day.truth.descents[i].verticalM, 0.02);
});

it('the correction does not depend on the batching', () => {
  expect(feed(inBatches({ ...day, samples: cold }, 7000))).toEqual(analyzeRide(cold));
});

it.each([1, 2, 3, 4])('in standard air, GPS noise stays out of the vertical (seed %i)', (seed) => {
  const { samples, truth } = simulateDay({ runs: 6, seed, sensors: { hasMotion: false } });
  verticalsM(samples).forEach((verticalM, i) => expectWithin(verticalM, truth.descents[i].verticalM, 0.005));
});

it('a GPS altitude that is stuck corrects nothing', () => {
  const stuck = verticalsM(changeFixes(day.samples, 0, Infinity, () => ({ altM: 2000 })));
  expectWithin(stuck[5], day.truth.descents[5].verticalM, 0.005);
});

it('GPS that reads the first lap a tenth short corrects nothing', () => {
  const { samples, truth } = day;
  const topM = samples.fixes[0].altM!;
  const lapFixes = (truth.descents[1].endT - truth.startT) / 1000;
  const short = changeFixes(samples, 0, lapFixes, ({ altM }) => ({ altM: topM + 0.9 * (altM! - topM) }));
  verticalsM(short).forEach((verticalM, i) => expectWithin(verticalM, truth.descents[i].verticalM, 0.005));
});
