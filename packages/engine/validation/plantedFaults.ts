import { analyzeRide, readHabits, type Focus, type RunHabits } from '../src';
import { FAULTS, simulateRide, type Fault, type Level } from '../src/simulator';

export const FOCUS_OF_FAULT: Record<Fault, Focus> = {
  deadTime: 'link',
  lateLoad: 'early',
  loadNotHeld: 'hold',
  unfinished: 'finish',
  weakLeft: 'weakSide',
  weakRight: 'weakSide',
  unevenBeat: 'beat',
};

const LEVELS: Level[] = ['beginner', 'intermediate', 'expert'];

/** The habits of a simulated run. The seed also picks the level, the pocket, the shaking and the sampling rate. */
export function habitsWith(fault: Fault | null, seed: number): RunHabits {
  const { samples } = simulateRide({
    seed,
    rider: { level: LEVELS[seed % 3] },
    phone: { pocket: seed % 4 === 0 ? 'chest' : 'thigh', vibration: seed % 2 === 0 ? 1 : 3 },
    sensors: { rateHz: seed % 5 === 0 ? 10 : 50 },
    segments: [
      { kind: 'rest', durationS: 5 },
      { kind: 'descent', turns: 32, ...(fault && FAULTS[fault]) },
      { kind: 'rest', durationS: 5 },
    ],
  });
  return readHabits(analyzeRide(samples).runs[0]);
}
