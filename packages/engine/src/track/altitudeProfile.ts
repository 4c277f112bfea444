import { median } from './numbers';
import type { TrackSample } from './trackSample';

/** The least-squares fit that only falls (`sign` 1) or only rises (-1), by pooling neighbours that disagree. */
function fitOneWay(heightsM: readonly number[], sign: number): number[] {
  const pools: { meanM: number; count: number }[] = [];
  for (const heightM of heightsM) {
    const pool = { meanM: heightM, count: 1 };
    while (pools.length > 0 && sign * (pool.meanM - pools[pools.length - 1].meanM) > 0) {
      const { meanM, count } = pools[pools.length - 1];
      pools.pop();
      pool.count += count;
      pool.meanM += ((meanM - pool.meanM) * count) / pool.count;
    }
    pools.push(pool);
  }
  const fitted: number[] = [];
  for (const { meanM, count } of pools) for (let i = 0; i < count; i++) fitted.push(meanM);
  return fitted;
}

/** Heights that turn from falling to rising, and back, only where the change is more than noise. */
function withoutNoise(samples: readonly TrackSample[]): number[] {
  const heightsM = samples.map(({ ownHeightM }) => ownHeightM);
  const legs: number[][] = [];
  let sign = 1;
  let from = 0;
  let extreme = 0;
  samples.forEach(({ heightM, noiseM }, i) => {
    const backM = sign * (heightM - samples[extreme].heightM);
    if (backM < 0) extreme = i;
    if (backM <= noiseM) return;
    legs.push(fitOneWay(heightsM.slice(from, extreme + 1), sign));
    from = extreme + 1;
    extreme = i;
    sign = -sign;
  });
  return [...legs.flat(), ...fitOneWay(heightsM.slice(from), sign)];
}

/** The altitude of each sample of a run. One offset ties the whole run to GPS, so the tie adds no vertical. */
export function altitudeProfileM(samples: readonly TrackSample[], scale: number): number[] {
  const offsetM =
    median(samples.map(({ altM, heightM }) => (altM ?? NaN) - scale * heightM)) ??
    median(samples.map(({ barometerAltM, heightM }) => (barometerAltM ?? NaN) - scale * heightM)) ??
    0;
  return withoutNoise(samples).map((heightM) => scale * heightM + offsetM);
}
