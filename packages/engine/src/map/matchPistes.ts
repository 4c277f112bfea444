// Gives each step of a run to one piste, or to none, by the cheapest way through the whole run (Viterbi's method).
import type { TrackPoint } from '../results';
import { eastOfM, groundDistanceM, northOfM } from '../track/geo';
import type { Piste, RunPiste } from './mountain';
import { OFF_PISTE_COST, type Heading, type PisteFit } from './pisteFit';
import { pisteKey } from './pisteKey';

/** Shorter steps would only follow the turns, and the wandering of a rider who stands still. */
const STEP_M = 20;
/** A longer step is a gap in the fixes. Each of its ends speaks for half of it. */
const GAP_M = 60;
/** Changing piste costs as much as this far off piste, so that a run does not flicker between neighbours. */
const CHANGE_COST_M = 30;
/** Less than this is a junction that was passed through. */
const MIN_FOLLOWED_M = 65;

interface Step {
  startT: number;
  endT: number;
  lengthM: number;
  end: Heading;
}

/** The cheapest way to be on one piste, or off them all, at a step. */
interface Way {
  key: string;
  piste: Piste | null;
  cost: number;
  before: Way | null;
}

const OFF_PISTE_KEY = '';

function toSteps(points: readonly TrackPoint[]): Step[] {
  const marks = points.slice(0, 1);
  for (const point of points) if (groundDistanceM(marks[marks.length - 1], point) >= STEP_M) marks.push(point);
  return marks.slice(1).map(({ t, lat, lon }, i) => {
    const from = marks[i];
    const lengthM = groundDistanceM(from, { lat, lon });
    // Taken over the steps on both sides, which evens out the turns, but not over a gap.
    const [behind, ahead] = [lengthM > GAP_M ? marks[i + 1] : from, marks[Math.min(marks.length - 1, i + 2)]];
    const [eastM, northM] = [eastOfM(behind, ahead), northOfM(behind, ahead)];
    const chordM = Math.hypot(eastM, northM) || 1;
    const end = { lat, lon, east: eastM / chordM, north: northM / chordM };
    return { startT: from.t, endT: t, lengthM, end };
  });
}

function cheapest(ways: Way[]): Way {
  return ways.reduce((best, way) => (way.cost < best.cost ? way : best));
}

function cheapestWay(steps: Step[], fit: (heading: Heading) => PisteFit[]): Way[] {
  let ways: Way[] = [];
  for (const { end, lengthM } of steps) {
    const earlier = ways;
    const best = earlier.length > 0 ? cheapest(earlier) : null;
    const reach = (key: string, piste: Piste | null, stepCost: number): Way => {
      const cost = stepCost * (lengthM > GAP_M ? lengthM / 2 : lengthM);
      if (!best) return { key, piste, cost, before: null };
      const same = earlier.find((way) => way.key === key);
      return same && same.cost <= best.cost + CHANGE_COST_M
        ? { key, piste, cost: same.cost + cost, before: same }
        : { key, piste, cost: best.cost + CHANGE_COST_M + cost, before: best };
    };
    ways = [reach(OFF_PISTE_KEY, null, OFF_PISTE_COST)];
    // Ties go by id, so that the order of the map's features changes nothing.
    for (const { piste, key, cost } of fit(end).sort((a, b) => a.cost - b.cost || (a.piste.id < b.piste.id ? -1 : 1))) {
      if (!ways.some((way) => way.key === key)) ways.push(reach(key, piste, cost));
    }
  }
  const path: Way[] = [];
  for (let way = ways.length > 0 ? cheapest(ways) : null; way; way = way.before) path.push(way);
  return path.reverse();
}

function extend(part: RunPiste, next: RunPiste): void {
  for (const id of next.ids) if (!part.ids.includes(id)) part.ids.push(id);
  part.endT = next.endT;
  part.distanceM += next.distanceM;
}

export function matchPistes(points: readonly TrackPoint[], fit: (heading: Heading) => PisteFit[]): RunPiste[] {
  const steps = toSteps(points);
  const ways = cheapestWay(steps, fit);
  const parts: RunPiste[] = [];
  let lastKey = OFF_PISTE_KEY;
  ways.forEach(({ piste, key }, i) => {
    if (!piste) return;
    const { name, difficulty, convention, id } = piste;
    const { startT, endT, lengthM } = steps[i];
    const distanceM = lengthM > GAP_M && ways[i - 1]?.key !== key ? lengthM / 2 : lengthM;
    const part = { name, difficulty, convention, ids: [id], startT, endT, distanceM };
    if (key === lastKey) extend(parts[parts.length - 1], part);
    else parts.push(part);
    lastKey = key;
  });
  const followed: RunPiste[] = [];
  for (const part of parts.filter(({ distanceM }) => distanceM >= MIN_FOLLOWED_M)) {
    const last = followed[followed.length - 1];
    if (last && pisteKey(last) === pisteKey(part)) extend(last, part);
    else followed.push(part);
  }
  return followed.map((part) => ({ ...part, distanceM: Math.round(part.distanceM) }));
}
