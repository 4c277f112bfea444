/** A few frames: the screen answers a tap before the rider notices, and the waits add little to the work. */
const SLICE_MS = 60;

export class Cancelled extends Error {
  override name = 'Cancelled';
}

/** Await it between steps of long work. It lets the screen draw now and then, and throws `Cancelled` once told to stop. */
export type Pacer = () => Promise<void>;

export function createPacer(signal: AbortSignal): Pacer {
  let sliceEnd = performance.now() + SLICE_MS;
  return async () => {
    if (performance.now() > sliceEnd) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceEnd = performance.now() + SLICE_MS;
    }
    if (signal.aborted) throw new Cancelled();
  };
}
