import { median } from './numbers';
import { coastingM, type TrackSample } from './trackSample';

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

/** A rider who sidesteps or skates uphill gains no more than this. */
const FASTEST_CLIMB_MPS = 0.6;

/** The rises of more than noise that a rider could make, by their speed or their legs, as indexes. */
function realRises(samples: readonly TrackSample[]): [foot: number, top: number][] {
  const turns: number[] = [];
  let extreme = 0;
  for (let i = 0; i < samples.length; i++) {
    const backM = (turns.length % 2 === 0 ? 1 : -1) * (samples[i].heightM - samples[extreme].heightM);
    if (backM > samples[i].noiseM) turns.push(extreme);
    if (backM < 0 || backM > samples[i].noiseM) extreme = i;
  }
  if (turns.length % 2 === 1) turns.push(samples.length - 1);
  const rises: [number, number][] = [];
  for (let i = 0; i < turns.length; i += 2) {
    const [foot, top] = [samples[turns[i]], samples[turns[i + 1]]];
    const possibleM = coastingM(foot) + (FASTEST_CLIMB_MPS * (top.t - foot.t)) / 1000 + top.noiseM;
    if (top.heightM - foot.heightM <= possibleM) rises.push([turns[i], turns[i + 1]]);
  }
  return rises;
}

/** Heights that only fall, except over real rises. */
function withoutNoise(samples: readonly TrackSample[]): number[] {
  const heightsM = samples.map(({ ownHeightM }) => ownHeightM);
  const ends = [-1, ...realRises(samples).flat(), samples.length - 1];
  return ends.slice(1).flatMap((end, i) => fitOneWay(heightsM.slice(ends[i] + 1, end + 1), i % 2 === 0 ? 1 : -1));
}

export function isBarometric(samples: readonly TrackSample[]): boolean {
  return 2 * samples.filter(({ barometerAltM }) => barometerAltM !== null).length > samples.length;
}

/** What ties scaled heights to real altitude. It is one offset for all the samples, so the tie adds no vertical. */
export function altitudeOffsetM(samples: readonly TrackSample[], scale: number): number {
  return (
    median(samples.map(({ altM, heightM }) => (altM ?? NaN) - scale * heightM)) ??
    median(samples.map(({ barometerAltM, heightM }) => (barometerAltM ?? NaN) - scale * heightM)) ??
    0
  );
}

/** The altitude of each sample of a run. */
export function altitudeProfileM(samples: readonly TrackSample[], scale: number): number[] {
  const offsetM = altitudeOffsetM(samples, scale);
  return withoutNoise(samples).map((heightM) => scale * heightM + offsetM);
}
