// The row of carriers that best explains the steps not yet decided: the Viterbi algorithm, kept up step by step.
import type { Step } from './steps';
import { changeCosts, weigh, type Carrier, type Weight } from './weights';

/** The best labelling that ends with one carrier at one step. */
interface Path {
  carrier: Carrier;
  score: number;
  before: Path | null;
  /** Where its last leg begins. */
  fromT: number;
}

type Paths = Record<Carrier, Path>;

interface Column {
  step: Step;
  costs: Weight;
  paths: Paths;
}

export type OpenLeg = Pick<Path, 'carrier' | 'fromT'>;

/** Steps in a row with one carrier. */
export interface Leg {
  carrier: Carrier;
  steps: Step[];
}

function startingWith(start: Carrier): Paths {
  const pathOf = (carrier: Carrier): Path => ({
    carrier,
    score: carrier === start ? 0 : -Infinity,
    before: null,
    fromT: Infinity,
  });
  return { snow: pathOf('snow'), lift: pathOf('lift'), vehicle: pathOf('vehicle') };
}

/** The best way to be on `own`'s carrier in a step: to stay on it, or to change from one of the two others at a cost. */
function arrive(
  own: Path,
  first: Path,
  firstCost: number,
  second: Path,
  secondCost: number,
  gain: number,
  t: number,
): Path {
  const { carrier, score, fromT } = own;
  const firstScore = first.score - firstCost;
  const secondScore = second.score - secondCost;
  if (score >= firstScore && score >= secondScore)
    return { carrier, score: score + gain, before: own, fromT: fromT < t ? fromT : t };
  return firstScore >= secondScore
    ? { carrier, score: firstScore + gain, before: first, fromT: t }
    : { carrier, score: secondScore + gain, before: second, fromT: t };
}

function extend({ snow, lift, vehicle }: Paths, { step, costs }: Column): Paths {
  const weight = weigh(step);
  const both = costs.lift + costs.vehicle;
  const { t } = step.from;
  return {
    snow: arrive(snow, lift, costs.lift, vehicle, costs.vehicle, 0, t),
    lift: arrive(lift, snow, costs.lift, vehicle, both, weight.lift, t),
    vehicle: arrive(vehicle, snow, costs.vehicle, lift, both, weight.vehicle, t),
  };
}

export class BestLabels {
  private columns: Column[] = [];
  private start = startingWith('snow');
  private best = this.start.snow;
  private lastStep: Step | null = null;

  /** The steps that are not yet decided. */
  get count(): number {
    return this.columns.length;
  }

  stepAt(index: number): Step {
    return this.columns[index].step;
  }

  /** Adds a step, whose coming changed the evidence of those from `changedT` on. */
  add(step: Step, changedT: number): void {
    const { columns } = this;
    columns.push({ step, costs: changeCosts(this.lastStep, step), paths: this.start });
    this.lastStep = step;
    let first = columns.length - 1;
    while (first > 0 && columns[first - 1].step.from.t >= changedT) first--;
    this.solveFrom(first);
  }

  /** The leg of the newest step, as the evidence stands. */
  openLeg(): OpenLeg {
    return this.best;
  }

  private legs(count: number): Leg[] {
    const legs: Leg[] = [];
    let path: Path | null = this.best;
    for (let i = this.columns.length - 1; i >= 0 && path; i--, path = path.before) {
      if (i >= count) continue;
      if (legs[legs.length - 1]?.carrier !== path.carrier) legs.push({ carrier: path.carrier, steps: [] });
      legs[legs.length - 1].steps.push(this.columns[i].step);
    }
    for (const { steps } of legs) steps.reverse();
    return legs.reverse();
  }

  /** Makes the labels of the first `count` steps final, and returns them. */
  decide(count: number): Leg[] {
    const legs = this.legs(count);
    if (legs.length === 0) return legs;
    this.start = startingWith(legs[legs.length - 1].carrier);
    this.columns = this.columns.slice(count);
    this.solveFrom(0);
    return legs;
  }

  private solveFrom(first: number): void {
    const { columns } = this;
    let paths = first > 0 ? columns[first - 1].paths : this.start;
    for (let i = first; i < columns.length; i++) paths = columns[i].paths = extend(paths, columns[i]);
    const carried = paths.vehicle.score > paths.lift.score ? paths.vehicle : paths.lift;
    this.best = carried.score > paths.snow.score ? carried : paths.snow;
  }
}
