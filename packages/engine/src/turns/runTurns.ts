import { bellSum, lowPass } from '../motion/filters';
import { FRAME_MS, FRAME_S, toFrames } from '../motion/frames';
import type { TrackPoint, Turn } from '../results';
import { STANDARD_GRAVITY_MS2, type MotionBatch } from '../samples';
import { bestWindow, MAX_TURN_MS, MIN_PEAK_LAT_G, MIN_TURN_MS, turnScores, WINDOW_TURNS } from '../score';
import type { RunTurns, TurnSignals } from './turnTracker';

export function findRunTurns(
  batches: readonly MotionBatch[],
  startT: number,
  endT: number,
  _points: readonly TrackPoint[],
): RunTurns {
  const motion = toFrames(batches, startT, endT);
  const turns: Turn[] = [];
  const signals: TurnSignals[] = [];
  const skippedTurns = { tooLong: 0, tooShort: 0, tooGentle: 0 };
  for (const frames of motion.stretches) {
    const [fx, fy] = frames.force.map((channel) => lowPass(channel, FRAME_S));
    const rate = lowPass(frames.rate[2], FRAME_S);
    const nx = bellSum(
      fx.map((f, i) => f * rate[i]),
      40,
    );
    const ny = bellSum(
      fy.map((f, i) => f * rate[i]),
      40,
    );
    const latG = Array.from(
      fx,
      (f, i) => (f * nx[i] + fy[i] * ny[i]) / (Math.hypot(nx[i], ny[i]) || 1) / STANDARD_GRAVITY_MS2,
    );
    signals.push({
      startT: frames.startT,
      stepMs: FRAME_MS,
      latG,
      headingRateDegS: Array.from(rate, (r) => (r * 180) / Math.PI),
    });
    for (let from = 0, i = 1; i <= rate.length; i++) {
      if (i < rate.length && rate[i] > 0 === rate[from] > 0) continue;
      const angleDeg = (Math.abs(rate.subarray(from, i).reduce((a, b) => a + b)) * FRAME_S * 180) / Math.PI;
      const peakLatG = Number(Math.max(...latG.slice(from, i).map(Math.abs)).toFixed(3));
      const durationMs = (i - from) * FRAME_MS;
      const t = frames.startT + (from - 0.5) * FRAME_MS;
      if (angleDeg > 12) {
        if (durationMs > MAX_TURN_MS) skippedTurns.tooLong++;
        else if (durationMs < MIN_TURN_MS) skippedTurns.tooShort++;
        else if (peakLatG < MIN_PEAK_LAT_G) skippedTurns.tooGentle++;
        else
          turns.push({
            index: turns.length,
            startT: t,
            endT: t + durationMs,
            direction: rate[from] > 0 ? 'left' : 'right',
            peakLatG,
            durationMs,
            angleDeg: Math.round(angleDeg),
            score: 0,
          });
      }
      from = i;
    }
  }
  turnScores(turns).forEach((score, i) => (turns[i].score = score));
  const best = bestWindow(turns.map((turn) => turn.score));
  const from = best ? turns[best.startTurn].startT : 0;
  const to = best ? turns[best.startTurn + WINDOW_TURNS - 1].endT : 0;
  const latG = signals.flatMap((s) =>
    s.latG.filter((_, i) => s.startT + i * FRAME_MS >= from && s.startT + i * FRAME_MS <= to),
  );
  return {
    turns,
    signals,
    gRank: best?.gRank ?? null,
    bestWindowStartTurn: best?.startTurn ?? null,
    bestWindowTrace: best && { startT: from, stepMs: FRAME_MS, latG: latG.map((g) => Number(g.toFixed(2))) },
    quality: {
      motionRateHz: motion.sampleCount ? Math.round((1000 * motion.sampleCount) / (endT - startT)) : null,
      motionGapCount: Math.max(0, motion.stretches.length - 1),
      motionGapMs: 0,
      skippedTurns,
      noGRankReason: best ? null : !motion.sampleCount ? 'noMotion' : !signals.length ? 'noGyroscope' : 'tooFewTurns',
    },
  };
}
