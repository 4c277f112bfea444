type SerialQueue = <T>(work: () => Promise<T>) => Promise<T>;

/** Runs work one piece after another, whether or not the piece before failed. */
export function createSerialQueue(): SerialQueue {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => undefined);
    return turn;
  };
}
