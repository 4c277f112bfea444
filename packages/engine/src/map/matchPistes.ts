// Gives each step of a run to one piste, or to none, by the cheapest way through the whole run (Viterbi's method).
import type { TrackPoint } from '../results';
import { eastOfM, haversineM, northOfM } from '../track/geo';
import type { Piste, RunPiste } from './mountain';
import { OFF_PISTE_COST, type Heading, type PisteFit } from './pisteFit';

/** Shorter steps would only follow the turns, and the wandering of a rider who stands still. */
const STEP_M = 20;
/** A longer step is a gap in the fixes, which says little of the way taken. */
const MAX_CREDIT_M = 60;
/** Changing piste costs as much as this far off piste, so that a run does not flicker between neighbours. */
const CHANGE_COST_M = 30;
/** Less than this is a junction that was passed through. */
const MIN_FOLLOWED_M = 80;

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

/** The features of one piste share this. */
export function pisteKey({ name, difficulty }: Pick<Piste, 'name' | 'difficulty'>): string {
  return `${difficulty}:${name ?? ''}`;
}

const OFF_PISTE_KEY = '';

function toSteps(points: readonly TrackPoint[]): Step[] {
  const marks = points.slice(0, 1);
  for (const point of points) if (haversineM(marks[marks.length - 1], point) >= STEP_M) marks.push(point);
  return marks.slice(1).map(({ t, lat, lon }, i) => {
    // Taken over the steps on both sides, which evens out the turns.
    const [from, to] = [marks[i], marks[Math.min(marks.length - 1, i + 2)]];
    const [eastM, northM] = [eastOfM(from, to), northOfM(from, to)];
    const chordM = Math.hypot(eastM, northM) || 1;
    const end = { lat, lon, east: eastM / chordM, north: northM / chordM };
    return { startT: from.t, endT: t, lengthM: haversineM(from, end), end };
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
      const cost = stepCost * Math.min(lengthM, MAX_CREDIT_M);
      if (!best) return { key, piste, cost, before: null };
      const same = earlier.find((way) => way.key === key);
      return same && same.cost <= best.cost + CHANGE_COST_M
        ? { key, piste, cost: same.cost + cost, before: same }
        : { key, piste, cost: best.cost + CHANGE_COST_M + cost, before: best };
    };
    ways = [reach(OFF_PISTE_KEY, null, OFF_PISTE_COST)];
    // Ties go by id, so that the order of the map's features changes nothing.
    for (const { piste, cost } of fit(end).sort((a, b) => a.cost - b.cost || (a.piste.id < b.piste.id ? -1 : 1))) {
      const key = pisteKey(piste);
      if (!ways.some((way) => way.key === key)) ways.push(reach(key, piste, cost));
    }
  }
  const path: Way[] = [];
  for (let way = ways.length > 0 ? cheapest(ways) : null; way; way = way.before) path.push(way);
  return path.reverse();
}

/** Joins neighbours that are the same piste. */
function joinParts(parts: RunPiste[]): RunPiste[] {
  const joined: RunPiste[] = [];
  for (const part of parts) {
    const last = joined[joined.length - 1];
    if (last && pisteKey(last) === pisteKey(part)) {
      for (const id of part.ids) if (!last.ids.includes(id)) last.ids.push(id);
      last.endT = part.endT;
      last.distanceM += part.distanceM;
    } else joined.push(part);
  }
  return joined;
}

export function matchPistes(points: readonly TrackPoint[], fit: (heading: Heading) => PisteFit[]): RunPiste[] {
  const steps = toSteps(points);
  const stepsOnPiste = cheapestWay(steps, fit).flatMap(({ piste }, i): RunPiste[] => {
    if (!piste) return [];
    const { name, difficulty, convention, id } = piste;
    const { startT, endT, lengthM } = steps[i];
    return [{ name, difficulty, convention, ids: [id], startT, endT, distanceM: Math.min(lengthM, MAX_CREDIT_M) }];
  });
  const followed = joinParts(stepsOnPiste).filter(({ distanceM }) => distanceM >= MIN_FOLLOWED_M);
  return joinParts(followed).map((part) => ({ ...part, distanceM: Math.round(part.distanceM) }));
}
