import {
  createRideEngine,
  sliceSamples,
  type EngineOutput,
  type LiveReading,
  type RideEngine,
  type RideSamples,
  type ScoredRun,
} from '@ski/engine';
import type { JournalEntry } from '../db/journal';
import { packCompactly } from '../db/packing/compactSamples';
import { packExactly } from '../db/packing/exactSamples';
import { mergeSamples, spanOf } from './sampleOrder';

/** Fixes and pressure are kept this far either side of a run, so that its start and end can be found again. */
const TRACK_MARGIN_MS = 60_000;
/** Where it is still held, more of the track is kept before a run, so that a lift's level end is known for a lift. */
const TRACK_LEAD_MS = 2 * TRACK_MARGIN_MS;
/** Motion is kept this far either side, for filters to settle. */
const MOTION_MARGIN_MS = 15_000;
/** Longer than any descent. It bounds memory and the journal while the engine waits for a fix that never comes. */
const MAX_HELD_MS = 60 * 60_000;

interface Delivery {
  samples: RideSamples;
  lastT: number;
  isJournalled: boolean;
}

export interface JournalUpdate {
  entry: JournalEntry | null;
  trimBeforeT: number;
  /** Call once the update is committed. */
  confirm(): void;
}

/** One unbroken recording, from Start or Resume to Pause or Stop: its engine, and the samples that it may yet need. */
export class Stretch {
  private engine: RideEngine = createRideEngine();
  private held: Delivery[] = [];
  private newestT: number;

  /** Samples before `fromT` are held as a lead-in, and the engine does not see them. */
  constructor(
    private readonly fromT: number,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.newestT = fromT;
  }

  add(samples: RideSamples, now: number, isJournalled: boolean): EngineOutput {
    const { lastT } = spanOf(samples);
    this.held.push({ samples, lastT, isJournalled });
    // Held to the clock, since one wild timestamp would otherwise make everything else look old.
    this.newestT = Math.max(this.newestT, Math.min(lastT, now));
    return this.guarded(() => this.engine.add(sliceSamples(samples, this.fromT, Infinity)));
  }

  finish(): EngineOutput {
    return this.guarded(() => this.engine.finish());
  }

  live(): LiveReading {
    return this.engine.live();
  }

  lastSampleT(): number {
    return this.newestT;
  }

  replayFromT(): number {
    const neededT = Math.min(this.engine.replayFromT(), this.newestT);
    return Math.floor(Math.max(neededT, this.fromT, this.newestT - MAX_HELD_MS));
  }

  /** What is kept with a run, so that it can be scored again. It takes in nothing of the run before. */
  packRunSamples({ startedAt, endedAt }: ScoredRun, lastRunEndedAt: number): Uint8Array {
    const held = sliceSamples(mergeSamples(this.held.map(({ samples }) => samples)), lastRunEndedAt, Infinity);
    const { motion } = sliceSamples(held, startedAt - MOTION_MARGIN_MS, endedAt + MOTION_MARGIN_MS);
    return packCompactly({ ...sliceSamples(held, startedAt - TRACK_LEAD_MS, endedAt + TRACK_MARGIN_MS), motion });
  }

  /** Lets go of what no later run can need, written or not, and says how to bring the journal in line with the rest. */
  journalUpdate(): JournalUpdate {
    const trimBeforeT = this.replayFromT() - TRACK_MARGIN_MS;
    this.held = this.held.filter(({ lastT }) => lastT >= trimBeforeT);
    const unwritten = this.held.filter(({ isJournalled }) => !isJournalled);
    const samples = mergeSamples(unwritten.map((delivery) => delivery.samples));
    return {
      entry: unwritten.length > 0 ? { lastT: Math.ceil(this.newestT), samples: packExactly(samples) } : null,
      trimBeforeT,
      confirm: () => unwritten.forEach((delivery) => (delivery.isJournalled = true)),
    };
  }

  /** Samples that break the engine cost the open run, not the rest of the day nor every later launch. */
  private guarded(step: () => EngineOutput): EngineOutput {
    try {
      return step();
    } catch (error) {
      this.reportError(error);
      this.engine = createRideEngine();
      return { segments: [], runs: [], missedDescents: [] };
    }
  }
}
