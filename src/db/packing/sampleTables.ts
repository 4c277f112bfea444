import { MOTION_STRIDE, type Fix, type RideSamples } from '@ski/engine';

/** Fixes, pressure and motion, each as consecutive rows of numbers with the time first and NaN for unknown. */
type SampleTables = Float64Array[];

const FIX_STRIDE = 9;
const PRESSURE_STRIDE = 2;
const TABLE_STRIDES = [FIX_STRIDE, PRESSURE_STRIDE, MOTION_STRIDE];
/** The bits of a fix's last number. */
const MOCKED = 1;
const RESUMED = 2;

function knownOrNull(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}

function toRow({ t, lat, lon, altM, hAccM, vAccM, speedMs, courseDeg, mocked, resumed }: Fix): number[] {
  const flags = (mocked ? MOCKED : 0) | (resumed ? RESUMED : 0);
  return [t, lat, lon, altM ?? NaN, hAccM ?? NaN, vAccM ?? NaN, speedMs ?? NaN, courseDeg ?? NaN, flags];
}

function fixAt(table: Float64Array, offset: number): Fix {
  const fix: Fix = {
    t: table[offset],
    lat: table[offset + 1],
    lon: table[offset + 2],
    altM: knownOrNull(table[offset + 3]),
    hAccM: knownOrNull(table[offset + 4]),
    vAccM: knownOrNull(table[offset + 5]),
    speedMs: knownOrNull(table[offset + 6]),
    courseDeg: knownOrNull(table[offset + 7]),
  };
  const flags = table[offset + 8];
  if (flags & MOCKED) fix.mocked = true;
  if (flags & RESUMED) fix.resumed = true;
  return fix;
}

/** Several deliveries end to end in one array, in which each table follows its own length. */
export function toNumbers(deliveries: readonly RideSamples[]): Float64Array {
  let [fixLength, pressureLength, motionLength] = [0, 0, 0];
  for (const { fixes, pressure, motion } of deliveries) {
    fixLength += fixes.length * FIX_STRIDE;
    pressureLength += pressure.length * PRESSURE_STRIDE;
    motionLength += motion.length;
  }
  const numbers = new Float64Array(TABLE_STRIDES.length + fixLength + pressureLength + motionLength);
  let offset = 0;
  function put(values: ArrayLike<number>): void {
    numbers.set(values, offset);
    offset += values.length;
  }
  put([fixLength]);
  for (const { fixes } of deliveries) for (const fix of fixes) put(toRow(fix));
  put([pressureLength]);
  for (const { pressure } of deliveries) for (const { t, pressureHpa } of pressure) put([t, pressureHpa]);
  put([motionLength]);
  for (const { motion } of deliveries) put(motion);
  return numbers;
}

/** The tables in what `toNumbers` gave. Throws if their lengths do not add up. */
export function toTables(numbers: Float64Array): SampleTables {
  let offset = 0;
  const tables = TABLE_STRIDES.map((stride) => {
    const length = numbers[offset];
    if (!(length >= 0 && length % stride === 0)) throw new Error('A table of samples has no whole rows.');
    return numbers.subarray(offset + 1, (offset += 1 + length));
  });
  if (offset !== numbers.length) throw new Error('The tables of samples have the wrong length.');
  return tables;
}

export function fromTables([fixes, pressure, motion]: SampleTables): RideSamples {
  const samples: RideSamples = { fixes: [], pressure: [], motion };
  for (let offset = 0; offset < fixes.length; offset += FIX_STRIDE) samples.fixes.push(fixAt(fixes, offset));
  for (let offset = 0; offset < pressure.length; offset += PRESSURE_STRIDE) {
    samples.pressure.push({ t: pressure[offset], pressureHpa: pressure[offset + 1] });
  }
  return samples;
}
