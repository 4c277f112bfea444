import type { RideSamples, TurnSide } from '@ski/engine';
import { createSerialQueue } from '../../db/serialQueue';
import type { Device, Notice, PocketDelivery } from '../../device/types';
import { CUES, POCKET_TEST_MS, TURN_WINDOW_MS } from './plan';
import { reportOn, type PocketReport } from './report';

const NOTIFICATION_ID = 'pocketTest';
/** If the system stops the app, this long after the end the rider is still told that the test is over. */
const OVERDUE_MS = 10_000;

export type PocketStage =
  | { name: 'awaitingLock' }
  | { name: 'walking'; leftMs: number; cue: TurnSide | null }
  | { name: 'done'; report: PocketReport };

interface PocketTestParts {
  device: Device;
  noticeFor(cue: TurnSide | 'done'): Notice;
  onStage(stage: PocketStage): void;
  reportError(error: unknown): void;
}

export interface PocketTest {
  /** Rejects as `Device.startSampling` does. */
  start(): Promise<void>;
  /** Stops the sensors and withdraws the notifications. Safe to repeat. */
  cancel(): Promise<void>;
}

/** One test. It runs from the locking of the phone, and deliveries drive it, since timers do not run in a pocket. */
export function createPocketTest({ device, noticeFor, onStage, reportError }: PocketTestParts): PocketTest {
  const deliveries: Partial<RideSamples>[] = [];
  const inTurn = createSerialQueue();
  let lockedT: number | null = null;
  let lastCue: TurnSide | null = null;
  let isOver = false;

  function notify(kind: TurnSide | 'done', delayMs?: number): void {
    const id = `${NOTIFICATION_ID}-${kind}`;
    inTurn(() => device.notify(id, noticeFor(kind), delayMs)).catch(reportError);
  }

  function stop(): Promise<void> {
    isOver = true;
    return inTurn(async () => {
      await device.stopPocketTest();
      for (const kind of ['left', 'right', 'done']) await device.cancelNotification(`${NOTIFICATION_ID}-${kind}`);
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
