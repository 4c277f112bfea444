import { dayKeyAt } from '@ski/contract';
import type { RideSamples, SegmentKind } from '@ski/engine';
import { NewerDatabaseError } from '../db/migrate';
import { createSerialQueue } from '../db/serialQueue';
import { SessionControl } from './sessionControl';
import { sessionStatus } from './sessionStatus';
import type { Recorder, RecorderParts, RecorderStatus } from './types';

const CHECK_EVERY_MS = 10_000;

/** Makes the recorder, which at once listens to the device and takes up any session that the last process left open. */
export function createRecorder(parts: RecorderParts): Recorder {
  const { device, database, reportError } = parts;
  const control = new SessionControl(parts);
  const listeners = new Set<() => void>();
  const inTurn = createSerialQueue();
  let loading: Promise<void> | null = null;
  let isLoaded = false;
  let isTakenUp = false;
  let checkedAt = -Infinity;
  let announcedKind: SegmentKind | null = null;
  let heldStatus: RecorderStatus | null = null;

  function status(): RecorderStatus {
    if (heldStatus) return heldStatus;
    const now = device.now();
    const session = control.session && sessionStatus(control.session, control.sampling, now);
    return { isLoaded, dayKey: dayKeyAt(now), session };
  }

  function announce(): void {
    listeners.forEach((listener) => listener());
  }

  /** Tried again after a failure, so that a second session is never started beside one that could not be read. */
  function load(): Promise<void> {
    return (loading ??= control.load().catch((error: unknown) => {
      loading = null;
      throw error;
    }));
  }

  function command<T>(step: () => Promise<T>, onFailure: T): Promise<T> {
    return inTurn(async () => {
      try {
        await load();
        if (!isTakenUp) await control.refresh();
        isTakenUp = true;
        return await step();
      } catch (error) {
        // No screen could stop what a newer release was recording.
        if (error instanceof NewerDatabaseError) await control.sampling.stop();
        reportError(error);
        return onFailure;
      } finally {
        isLoaded = true;
        announce();
      }
    });
  }

  /** The status stands still until the step is over, so that no screen confirms a press that a kill would undo. */
  function press<T>(step: () => Promise<T>, onFailure: T): Promise<T> {
    return command(() => {
      heldStatus = status();
      return step().finally(() => (heldStatus = null));
    }, onFailure);
  }

  // This never waits for a command, since a command that stops the sensors waits for their last delivery.
  async function onSamples(delivery: Partial<RideSamples>): Promise<void> {
    await load();
    const { session, sampling } = control;
    const now = Math.floor(device.now());
    const samples = session?.add(delivery, now);
    if (!session || !samples) return;
    if (sampling.signals.add(samples, now)) session.note({ activeAt: now });
    if (Math.abs(now - checkedAt) >= CHECK_EVERY_MS) {
      checkedAt = now;
      void command(() => control.check(), undefined);
    }
    await control.saveIfDue(now);
    const kind = session.live()?.kind ?? null;
    if (kind !== announcedKind) announce();
    announcedKind = kind;
  }

  device.setSampleListener({
    onSamples: (delivery) => onSamples(delivery).catch(reportError),
    onLocationDenied: () => command(() => control.pause('permission'), undefined),
    onClockWrong: (takeTrueTime) => command(() => control.correctClock(takeTrueTime), undefined),
  });
  database.onChange(() => void control.session?.rereadRuns().then(announce, reportError));
  void command(load, undefined);

  return {
    start: () => press(() => control.start(), 'failed'),
    pause: () => press(() => control.pause('rider'), undefined),
    resume: () => press(() => control.resume(), 'failed'),
    stop: () => press(() => control.stop(), null),
    refresh: () => command(() => control.refresh(), undefined),
    status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
