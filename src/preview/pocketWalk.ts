// The walk that the preview's pocket test measures.
import { MOTION_GYRO, MOTION_STRIDE, sliceSamples, type RideSamples } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import type { PocketDelivery } from '../device/types';
import { CUES, POCKET_TEST_MS } from '../services/pocketTest/plan';
import { upByAttitude } from '../services/pocketTest/report';
import { movedTo } from './movedSamples';
import { usePreview } from './store';
import { currentPermissions } from './systemSettings';

const REACTION_MS = 2000;
const CIRCLE_MS = 5000;
const DELIVERY_MS = 1000;
/** Faster than this, the cues could not be read. */
const TOP_SPEED = 10;

let timer: ReturnType<typeof setInterval> | undefined;

/** A simulated walk, with a circle on the spot after each cue. */
function cuedWalk(startT: number): RideSamples {
  const durationS = POCKET_TEST_MS / 1000 + 5;
  const walk = movedTo(simulateRide({ segments: [{ kind: 'walk', durationS }] }).samples, startT);
  const { motion } = walk;
  const upAt = upByAttitude(motion);
  for (let row = 0; row < motion.length; row += MOTION_STRIDE) {
    const sinceMs = motion[row] - startT - REACTION_MS;
    const cue = CUES.find(({ atMs }) => sinceMs >= atMs && sinceMs < atMs + CIRCLE_MS);
    if (!cue) continue;
    const rateRadS = ((cue.side === 'left' ? 2000 : -2000) * Math.PI) / CIRCLE_MS;
    upAt(row).forEach((part, axis) => (motion[row + MOTION_GYRO + axis] += rateRadS * part));
  }
  return walk;
}

/** The phone counts as locked at once, and the preview's Battery Saver and permissions apply. */
export async function startWalk(onDelivery: (delivery: PocketDelivery) => void): Promise<void> {
  let arrivedT = Date.now();
  const walk = cuedWalk(arrivedT);
  const speed = Math.min(TOP_SPEED, Number(usePreview.getState().speed) || TOP_SPEED);
  await stopWalk();
  timer = setInterval(() => {
    const { fixes, ...sensed } = sliceSamples(walk, arrivedT - DELIVERY_MS, arrivedT);
    const samples = {
      ...(usePreview.getState().battery !== 'saver' && { fixes }),
      ...(currentPermissions().motion === 'granted' && sensed),
    };
    onDelivery({ samples, arrivedT, isLocked: true });
    arrivedT += DELIVERY_MS;
  }, DELIVERY_MS / speed);
}

export async function stopWalk(): Promise<void> {
  clearInterval(timer);
}
