/** NaN stands for a value that the file lacks. `speed` is in the file's own unit. */
export interface FilePoint {
  t: number;
  lat: number;
  lon: number;
  altM: number;
  hAccM: number;
  vAccM: number;
  speed: number;
  courseDeg: number;
  /** GPX's `geoidheight`, where some apps put the rider's own. */
  geoidM?: number;
  resumed?: boolean;
}

const ROW_VALUES = 10;
const BLOCK_ROWS = 4096;

/** A file's points by their number. As objects, a season of them would take three times the memory. */
export interface PointTable {
  /** Returns the point's number. */
  push(point: FilePoint): number;
  at(index: number): Required<FilePoint>;
  timeAt(index: number): number;
}

export function createPointTable(): PointTable {
  const blocks: Float64Array[] = [];
  let count = 0;
  const blockOf = (index: number): Float64Array => blocks[Math.floor(index / BLOCK_ROWS)];
  const offsetOf = (index: number): number => (index % BLOCK_ROWS) * ROW_VALUES;

  return {
    push({ t, lat, lon, altM, hAccM, vAccM, speed, courseDeg, geoidM = NaN, resumed = false }) {
      if (count % BLOCK_ROWS === 0) blocks.push(new Float64Array(BLOCK_ROWS * ROW_VALUES));
      blockOf(count).set([t, lat, lon, altM, hAccM, vAccM, speed, courseDeg, geoidM, Number(resumed)], offsetOf(count));
      return count++;
    },
    at(index) {
      const block = blockOf(index);
      const at = offsetOf(index);
      return {
        t: block[at],
        lat: block[at + 1],
        lon: block[at + 2],
        altM: block[at + 3],
        hAccM: block[at + 4],
        vAccM: block[at + 5],
        speed: block[at + 6],
        courseDeg: block[at + 7],
        geoidM: block[at + 8],
        resumed: block[at + 9] === 1,
      };
    },
    timeAt: (index) => blockOf(index)[offsetOf(index)],
  };
}
