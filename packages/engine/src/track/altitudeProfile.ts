import { median } from './numbers';
import { coastingM, type TrackSample } from './trackSample';

/** The least-squares fit that only falls (`sign` 1) or only rises (-1), by pooling neighbours that disagree. */
function fitOneWay(heightsM: readonly number[], sign: number): number[] {
  // Each pool is a mean and the index after its last height.
  const meansM: number[] = [];
  const ends = [0];
  let pools = 0;
  for (let i = 0; i < heightsM.length; i++) {
    let meanM = heightsM[i];
    for (; pools > 0 && sign * (meanM - meansM[pools - 1]) > 0; pools--) {
      meanM += ((meansM[pools - 1] - meanM) * (ends[pools] - ends[pools - 1])) / (i + 1 - ends[pools - 1]);
    }
    meansM[pools++] = meanM;
    ends[pools] = i + 1;
  }
  let pool = 0;
  return heightsM.map((_, i) => meansM[i < ends[pool + 1] ? pool : ++pool]);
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
