// The row of carriers that best explains the steps not yet decided: the Viterbi algorithm, kept up step by step.
import type { Step } from './steps';
import { CARRIERS, changeCosts, weigh, type Carrier, type Weight } from './weights';

/** The best labelling that ends with one carrier at one step. */
interface Path {
  carrier: Carrier;
  score: number;
  before: Path | null;
  /** Where its last leg begins. */
  fromT: number;
}

interface Column {
  step: Step;
  costs: Weight;
  /** In the order of `CARRIERS`. */
  paths: Path[];
}

export type OpenLeg = Pick<Path, 'carrier' | 'fromT'>;

/** Steps in a row with one carrier. */
export interface Leg {
  carrier: Carrier;
  steps: Step[];
}

function startingWith(carrier: Carrier): Path[] {
  return CARRIERS.map((each) => ({
    carrier: each,
    score: each === carrier ? 0 : -Infinity,
    before: null,
    fromT: Infinity,
  }));
}

function better(first: Path, firstCost: number, second: Path, secondCost: number): Path {
  return second.score - secondCost > first.score - firstCost ? second : first;
}

function extend([snow, lift, vehicle]: Path[], { step, costs }: Column): Path[] {
  const weight = weigh(step);
  const both = costs.lift + costs.vehicle;
  const arrive = (carrier: Carrier, fromSnow: number, fromLift: number, fromVehicle: number, gain: number): Path => {
    const carried = better(lift, fromLift, vehicle, fromVehicle);
    const carriedCost = carried === lift ? fromLift : fromVehicle;
    const before = better(snow, fromSnow, carried, carriedCost);
    const fromT = before.carrier === carrier ? Math.min(before.fromT, step.from.t) : step.from.t;
    return { carrier, score: before.score - (before === snow ? fromSnow : carriedCost) + gain, before, fromT };
  };
  return [
    arrive('snow', 0, costs.lift, costs.vehicle, 0),
    arrive('lift', costs.lift, 0, both, weight.lift),
    arrive('vehicle', costs.vehicle, both, 0, weight.vehicle),
  ];
}

export class BestLabels {
  private columns: Column[] = [];
  private start = startingWith('snow');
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
    columns.push({ step, costs: changeCosts(this.lastStep, step), paths: [] });
    this.lastStep = step;
    let first = columns.length - 1;
    while (first > 0 && columns[first - 1].step.from.t >= changedT) first--;
    this.solveFrom(first);
  }

  /** The leg of the newest step, as the evidence stands. */
  openLeg(): OpenLeg {
    return this.best();
  }

  private legs(count: number): Leg[] {
    const legs: Leg[] = [];
    let path: Path | null = this.best();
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

  private best(): Path {
    const [snow, lift, vehicle] = this.columns[this.columns.length - 1]?.paths ?? this.start;
    return better(better(snow, 0, lift, 0), 0, vehicle, 0);
  }

  private solveFrom(first: number): void {
    const { columns } = this;
    for (let i = first; i < columns.length; i++)
      columns[i].paths = extend(i > 0 ? columns[i - 1].paths : this.start, columns[i]);
  }
}
