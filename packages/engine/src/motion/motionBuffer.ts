import { MOTION_STRIDE, type MotionBatch } from '../samples';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;

/** Recent batches, held as they came and not copied: most of a day's motion is from lifts, and is never read. */
export interface MotionBuffer {
  add(batch: MotionBatch): void;
  forgetBefore(t: number): void;
  /** The samples from `startT` to `endT`, in time order. The next call overwrites them. */
  between(startT: number, endT: number): MotionBatch;
}

const FIRST_SWEEP_BATCHES = 16;

/** Looks at both ends, so that one wild timestamp cannot hide a batch. */
function reaches(batch: MotionBatch, t: number): boolean {
  const last = batch.length - STRIDE;
  return batch[last] >= t || batch[0] >= t || (last > 0 && batch[last - STRIDE] >= t);
}

function sortByTime(rows: MotionBatch): MotionBatch {
  const offsets = Array.from({ length: rows.length / STRIDE }, (_, row) => row * STRIDE);
  const sorted = new Float64Array(rows.length);
  offsets
    .sort((a, b) => rows[a] - rows[b] || a - b)
    .forEach((offset, row) => sorted.set(rows.subarray(offset, offset + STRIDE), row * STRIDE));
  return sorted;
}

export function createMotionBuffer(): MotionBuffer {
  let held: MotionBatch[] = [];
  let sweepAtBatches = FIRST_SWEEP_BATCHES;
  /** Used again for each run, since fresh memory costs more than the copying. */
  let joined = new Float64Array();

  return {
    add(batch) {
      if (batch.length > 0) held[held.length] = batch;
    },

    forgetBefore(t) {
      // Sweeping only once the list has doubled keeps the cost per batch constant.
      if (held.length < sweepAtBatches) return;
      held = held.filter((batch) => reaches(batch, t));
      sweepAtBatches = Math.max(FIRST_SWEEP_BATCHES, 2 * held.length);
    },

    between(startT, endT) {
      const pieces: MotionBatch[] = [];
      let length = 0;
      let lastT = -Infinity;
      let isOrdered = true;
      for (const batch of held) {
        if (!reaches(batch, startT)) continue;
        const end = batch.length;
        for (let i = 0; i < end; i += STRIDE) {
          const from = i;
          for (let t = batch[i]; t >= startT && t <= endT; t = batch[i]) {
            if (t < lastT) isOrdered = false;
            lastT = t;
            i += STRIDE;
            if (i === end) break;
          }
          if (i > from) pieces.push(i - from === end ? batch : batch.subarray(from, i));
          length += i - from;
        }
      }
      if (joined.length < length) joined = new Float64Array(length);
      const rows = joined.subarray(0, length);
      let offset = 0;
      for (const piece of pieces) {
        rows.set(piece, offset);
        offset += piece.length;
      }
      return isOrdered ? rows : sortByTime(rows);
    },
  };
}
