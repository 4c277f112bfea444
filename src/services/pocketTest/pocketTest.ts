import type { RideSamples, TurnSide } from '@ski/engine';
import { createSerialQueue } from '../../db/serialQueue';
import type { Device, Notice, PocketDelivery } from '../../device/types';
import { CUES, POCKET_TEST_MS, TURN_WINDOW_MS } from './plan';
import { reportOn, type PocketReport } from './report';

/** If the system stops the app, this long after the end the rider is still told that the test is over. */
const OVERDUE_MS = 10_000;

export type PocketStage =
  | { name: 'awaitingLock' }
  | { name: 'walking'; leftMs: number; cue: TurnSide | null }
  | { name: 'done'; report: PocketReport };

interface PocketTestParts {
  device: Device;
  noticeFor(cue: TurnSide | 'done'): Notice;
  /** Says a cue aloud too, since a notification may be silenced. */
  speak(text: string): void;
  onStage(stage: PocketStage): void;
  reportError(error: unknown): void;
}

export interface PocketTest {
  /** Rejects as `Device.startSampling` does. */
  start(): Promise<void>;
  /** Stops the sensors and withdraws the notifications. Safe to repeat. */
  cancel(): Promise<void>;
}

function idOf(kind: TurnSide | 'done'): string {
  return `pocketTest-${kind}`;
}

/** One test. It runs from the locking of the phone, and deliveries drive it, since timers do not run in a pocket. */
export function createPocketTest({ device, noticeFor, speak, onStage, reportError }: PocketTestParts): PocketTest {
  const deliveries: Partial<RideSamples>[] = [];
  const inTurn = createSerialQueue();
  let lockedT: number | null = null;
  let lastCue: TurnSide | null = null;
  let isOver = false;

  function notify(kind: TurnSide | 'done', delayMs?: number): void {
    if (!delayMs) speak(noticeFor(kind).title);
    inTurn(() => device.notify(idOf(kind), noticeFor(kind), delayMs)).catch(reportError);
  }

  function withdraw(cue: TurnSide): void {
    inTurn(() => device.cancelNotification(idOf(cue))).catch(reportError);
  }

  function stop(): Promise<void> {
    isOver = true;
    return inTurn(async () => {
      await device.stopPocketTest();
      for (const kind of ['left', 'right', 'done'] as const) await device.cancelNotification(idOf(kind));
    }).catch(reportError);
  }

  async function finish(fromT: number, lockedMs: number, isLocked: boolean): Promise<void> {
    isOver = true;
    const isGpsOffWhenLocked = (await device.isGpsOffWhenLocked().catch(reportError)) === true;
    onStage({ name: 'done', report: reportOn({ deliveries, lockedT: fromT, lockedMs, isGpsOffWhenLocked }) });
    if (!isLocked) return stop();
    // Before the sensors stop, since the system may then suspend the app.
    notify('done');
    await inTurn(() => device.stopPocketTest()).catch(reportError);
  }

  function onDelivery({ samples, arrivedT, isLocked }: PocketDelivery): void {
    if (isOver || (lockedT === null && !isLocked)) return;
    if (lockedT === null) notify('done', POCKET_TEST_MS + OVERDUE_MS);
    lockedT ??= arrivedT;
    const lockedMs = arrivedT - lockedT;
    if (isLocked) deliveries.push(samples);
    if (!isLocked || lockedMs >= POCKET_TEST_MS) return void finish(lockedT, lockedMs, isLocked);
    const cue = CUES.find(({ atMs }) => lockedMs >= atMs && lockedMs < atMs + TURN_WINDOW_MS)?.side ?? null;
    if (cue && cue !== lastCue) notify(cue);
    if (lastCue && cue !== lastCue) withdraw(lastCue);
    lastCue = cue;
    onStage({ name: 'walking', leftMs: POCKET_TEST_MS - lockedMs, cue });
  }

  return {
    async start() {
      onStage({ name: 'awaitingLock' });
      await inTurn(() => device.startPocketTest(onDelivery));
    },
    cancel: stop,
  };
}
