import {
  createRideEngine,
  joinSamples,
  sliceSamples,
  type DeriveOptions,
  type DerivedDay,
  type LiveReading,
  type RideEngine,
  type RideSamples,
  type TimeSpan,
} from '@ski/engine';
import type { JournalEntry } from '../db/journal';
import { packExactly } from '../db/packing/exactSamples';
import { isNearDescent, MOTION_MARGIN_MS, packRecording, type RecordingPart } from '../db/packing/recordingParts';
import type { Session } from '../db/schema';
import { mergeSamples, NO_MOTION, spanOf } from './sampleOrder';

/** Between descents, samples are packed once there are this many, since a shorter part deflates badly. */
const MIN_PART_MS = 3 * 60_000;
/** Longer than any descent. It bounds memory and the journal while the engine waits for a fix that never comes. */
const MAX_HELD_MS = 60 * 60_000;

/** How far a recording has been dealt with. A launch goes on from here. */
export type Progress = Pick<Session, 'replayFromT' | 'derivedUntilT' | 'keptUntilT'>;

/** What samples have settled for good. */
export interface Settled extends DerivedDay {
  parts: RecordingPart[];
}

interface Delivery {
  samples: RideSamples;
  firstT: number;
  lastT: number;
}

export interface JournalUpdate {
  entry: JournalEntry | null;
  trimBeforeT: number;
  /** Call once the update is committed. */
  confirm(): void;
}

/** From Start or Resume to Pause or Stop: one engine, and the raw samples that are not yet settled. */
export class UnbrokenRecording {
  private engine: RideEngine;
  private held: Delivery[] = [];
  private unjournalled: Delivery[] = [];
  private newestT: number;
  private derivedUntilT: number;
  private keptUntilT: number;
  /** The descents whose motion, or the margin after it, is still to be packed. */
  private descents: TimeSpan[];

  constructor(
    private readonly start: Progress,
    private readonly options: DeriveOptions,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.engine = createRideEngine(options);
    this.newestT = start.replayFromT;
    this.derivedUntilT = start.derivedUntilT;
    this.keptUntilT = start.keptUntilT;
    this.descents = [{ startedAt: start.derivedUntilT, endedAt: start.derivedUntilT }];
  }

  add(samples: RideSamples, now: number): Settled {
    this.unjournalled.push(this.hold(samples, now));
    return this.feed(samples);
  }

  /** Takes up what a killed process left: its journal, and the end of its stored recording to lead into that. */
  replay(stored: RideSamples, journalled: RideSamples, lastT: number): Settled {
    this.hold(journalled, lastT);
    const track = joinSamples([stored, { ...sliceSamples(journalled, this.keptUntilT, Infinity), motion: NO_MOTION }]);
    return this.feed({ ...track, motion: sliceSamples(journalled, this.start.replayFromT, Infinity).motion });
  }

  finish(): Settled {
    const derived = this.derive(() => this.engine.finish());
    const endT = Math.ceil(Math.max(this.newestT, this.derivedUntilT)) + 1;
    return { ...derived, parts: this.held.length > 0 ? this.packUntil(endT) : [] };
  }

  live(): LiveReading {
    return this.engine.live();
  }

  lastSampleT(): number {
    return this.newestT;
  }

  progress(): Progress {
    return { replayFromT: this.replayFromT(), derivedUntilT: this.derivedUntilT, keptUntilT: this.keptUntilT };
  }

  /** Lets go of what is settled, written or not, and says how to bring the journal in line with the rest. */
  journalUpdate(): JournalUpdate {
    const trimBeforeT = Math.min(this.replayFromT(), this.keptUntilT);
    const isNeeded = ({ lastT }: Delivery): boolean => lastT >= trimBeforeT;
    if (this.held.length > 0 && !isNeeded(this.held[0])) this.held = this.held.filter(isNeeded);
    this.unjournalled = this.unjournalled.filter(isNeeded);
    const written = this.unjournalled.map(({ samples }) => samples);
    return {
      entry: written.length > 0 ? { lastT: Math.ceil(this.newestT), samples: packExactly(written) } : null,
      trimBeforeT,
      confirm: () => this.unjournalled.splice(0, written.length),
    };
  }

  private hold(samples: RideSamples, now: number): Delivery {
    const { firstT, lastT } = spanOf(samples);
    const delivery = { samples, firstT, lastT };
    this.held.push(delivery);
    // Held to the clock, since one wild timestamp would otherwise make everything else look old.
    this.newestT = Math.max(this.newestT, Math.min(lastT, now));
    return delivery;
  }

  private feed(samples: RideSamples): Settled {
    const { segments, runs } = this.derive(() => this.engine.add(samples));
    // A descent is packed as it is saved, so that deleting or correcting it finds all of its samples stored.
    const descentEndT = Math.ceil(this.descents[this.descents.length - 1]?.endedAt ?? 0) + 1;
    const untilT = Math.max(descentEndT, this.replayFromT() - MOTION_MARGIN_MS);
    const isDue = descentEndT > this.keptUntilT || untilT - this.keptUntilT >= MIN_PART_MS;
    return { segments, runs, parts: isDue ? this.packUntil(untilT) : [] };
  }

  private replayFromT(): number {
    const neededT = Math.min(this.engine.replayFromT(), this.newestT);
    return Math.floor(Math.max(neededT, this.start.replayFromT, this.newestT - MAX_HELD_MS));
  }

  private packUntil(endedAt: number): RecordingPart[] {
    const span = { startedAt: this.keptUntilT, endedAt };
    const unpacked = this.held
      .filter(({ firstT, lastT }) => lastT >= span.startedAt && firstT < span.endedAt)
      // The motion of lifts and rests is most of a day's samples, and not worth copying.
      .map(({ samples, firstT, lastT }) =>
        isNearDescent(this.descents, firstT, lastT) ? samples : { ...samples, motion: NO_MOTION },
      );
    const parts = packRecording(mergeSamples(unpacked), span, this.descents);
    this.keptUntilT = Math.max(this.keptUntilT, endedAt);
    this.descents = this.descents.filter((descent) => descent.endedAt + MOTION_MARGIN_MS > endedAt);
    return parts;
  }

  /** Keeps only what is new. A replay can find a saved run again, with its ends placed a little differently. */
  private derive(step: () => DerivedDay): DerivedDay {
    const derived = this.guarded(step);
    if (derived.segments.length === 0) return derived;
    const savedUntilT = this.derivedUntilT;
    const isNew = ({ startedAt, endedAt }: TimeSpan): boolean => (startedAt + endedAt) / 2 > savedUntilT;
    const segments = derived.segments.filter(isNew);
    for (const segment of segments) {
      this.derivedUntilT = segment.endedAt;
      if (segment.isDescent) this.descents.push(segment);
    }
    return { segments, runs: derived.runs.filter(isNew) };
  }

  /** Samples that break the engine cost the open run, not the rest of the day nor every later launch. */
  private guarded(step: () => DerivedDay): DerivedDay {
    try {
      return step();
    } catch (error) {
      this.reportError(error);
      // All that it had not settled is kept with its motion, so that a mended engine can still find the run.
      this.descents.push({ startedAt: this.keptUntilT, endedAt: this.newestT });
      this.engine = createRideEngine(this.options);
      return { segments: [], runs: [] };
    }
  }
}
