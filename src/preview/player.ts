import { clamp, sliceSamples, type RideSamples } from '@ski/engine';
import type { Database } from '../db/database';
import { getOpenSession } from '../db/sessions';
import type { MotionRateHz } from '../device/types';
import { atRate, lengthMs, movedTo } from './movedSamples';
import { showDueNotifications } from './notifications';
import { findFreeStart } from './placement';
import { rideOf, simulateScript } from './scripts';
import { usePreview, type Replay } from './store';

/** A phone delivers about once a second. A fast replay delivers more at a time, ten times a second. */
const LEAST_DELIVERY_MS = 1000;
const MOST_DELIVERY_MS = 30_000;
const TICK_MS = 100;

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, Math.max(0, durationMs)));
}

/** Feeds the chosen ride to the recorder. Its clock stands still during a pause and after the ride's end. */
export class Player {
  rateHz: MotionRateHz = 50;
  /** The ride in the replay's time. */
  private samples: RideSamples | null = null;
  private playing: Promise<void> = Promise.resolve();
  /** Between `prepare` and `play` the session is not yet in the database. */
  private isAwaitingSession: boolean = false;

  constructor(
    private readonly database: Database,
    private readonly deliver: (samples: RideSamples) => Promise<void>,
  ) {
    database.onChange(() => void this.releaseClock());
  }

  /** Finds the chosen ride a place in the past, and sets the clock to its start. */
  async prepare(): Promise<void> {
    const { source } = usePreview.getState();
    const { script, samples } = rideOf(source);
    const durationMs = lengthMs(samples);
    const startT = await this.database.read((db) => findFreeStart(db, durationMs, Date.now()));
    this.samples = movedTo(samples, startT);
    this.isAwaitingSession = true;
    usePreview.setState({ replay: { script, startT, endT: startT + durationMs, nowT: startT }, playback: 'held' });
  }

  play(): void {
    const { replay, playback } = usePreview.getState();
    this.isAwaitingSession = false;
    if (!replay || playback === 'playing') return;
    // After a reload, a script gives the same ride again.
    this.samples ??= replay.script && movedTo(simulateScript(replay.script), replay.startT);
    usePreview.setState({ playback: this.samples ? 'playing' : 'fileLost' });
    if (this.samples) this.playing = this.run(this.samples, replay);
  }

  /** Resolves once the delivery under way has been taken. */
  async hold(): Promise<void> {
    if (usePreview.getState().playback === 'playing') usePreview.setState({ playback: 'held' });
    await this.playing;
    await this.releaseClock();
  }

  /** Pause and Stop look alike to a device, so only the database can say that the session is over. */
  private async releaseClock(): Promise<void> {
    const { replay, playback } = usePreview.getState();
    if (!replay || playback === 'playing' || this.isAwaitingSession) return;
    // An unreadable database is the recorder's to report.
    const isOver = await this.database.read(getOpenSession).then(
      (session) => session === null,
      () => false,
    );
    if (!isOver || usePreview.getState().replay !== replay) return;
    this.samples = null;
    usePreview.setState({ replay: null, playback: 'held' });
  }

  private async run(samples: RideSamples, replay: Replay): Promise<void> {
    const isPlaying = (): boolean => usePreview.getState().playback === 'playing';
    const speedNow = (): number => Number(usePreview.getState().speed) || Infinity;
    let { nowT } = replay;
    let wasSilent = false;
    let deliveredAt = Date.now();
    while (nowT < replay.endT) {
      const stepMs = clamp(speedNow() * TICK_MS, LEAST_DELIVERY_MS, MOST_DELIVERY_MS);
      // In short sleeps, so that Pause and a change of speed take effect at once.
      const waitMs = (): number => deliveredAt + stepMs / speedNow() - Date.now();
      do await sleep(Math.min(TICK_MS, waitMs()));
      while (waitMs() > 0 && isPlaying());
      if (!isPlaying()) return;

      deliveredAt = Date.now();
      const delivery = sliceSamples(samples, nowT, nowT + stepMs);
      // While a file is silent the recorder has no chance to postpone its warning that it has died.
      if (!wasSilent) showDueNotifications();
      wasSilent = delivery.fixes.length + delivery.motion.length === 0;
      nowT = Math.min(replay.endT, nowT + stepMs);
      usePreview.setState({ replay: { ...replay, nowT } });
      await this.deliver({ ...delivery, motion: atRate(delivery.motion, this.rateHz) });
    }
  }
}
