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

const BLOCK_ROWS = 4096;

/** A file's points by their number. As objects, a season of them would take three times the memory. */
export interface PointTable {
  /** Returns the point's number. */
  push(point: FilePoint): number;
  at(index: number): Required<FilePoint>;
  timeAt(index: number): number;
}

interface Column {
  set(index: number, value: number): void;
  at(index: number): number;
}

/** Takes no room where the file has no values, as most files have none of accuracy or course. */
function createColumn(): Column {
  const blocks: (Float64Array | undefined)[] = [];
  return {
    set(index, value) {
      if (Number.isNaN(value)) return;
      const block = (blocks[Math.floor(index / BLOCK_ROWS)] ??= new Float64Array(BLOCK_ROWS).fill(NaN));
      block[index % BLOCK_ROWS] = value;
    },
    at: (index) => blocks[Math.floor(index / BLOCK_ROWS)]?.[index % BLOCK_ROWS] ?? NaN,
  };
}

export function createPointTable(): PointTable {
  const [t, lat, lon, altM, hAccM, vAccM, speed, courseDeg, geoidM] = Array.from({ length: 9 }, createColumn);
  const resumedIndexes = new Set<number>();
  let count = 0;

  return {
    push(point) {
      t.set(count, point.t);
      lat.set(count, point.lat);
      lon.set(count, point.lon);
      altM.set(count, point.altM);
      hAccM.set(count, point.hAccM);
      vAccM.set(count, point.vAccM);
      speed.set(count, point.speed);
      courseDeg.set(count, point.courseDeg);
      geoidM.set(count, point.geoidM ?? NaN);
      if (point.resumed) resumedIndexes.add(count);
      return count++;
    },
    at: (index) => ({
      t: t.at(index),
      lat: lat.at(index),
      lon: lon.at(index),
      altM: altM.at(index),
      hAccM: hAccM.at(index),
      vAccM: vAccM.at(index),
      speed: speed.at(index),
      courseDeg: courseDeg.at(index),
      geoidM: geoidM.at(index),
      resumed: resumedIndexes.has(index),
    }),
    timeAt: t.at,
  };
}
