import { MOTION_STRIDE, type Fix, type RideSamples } from '@ski/engine';

/** Fixes, pressure and motion, each as consecutive rows of numbers with the time first and NaN for unknown. */
type SampleTables = Float64Array[];

const FIX_STRIDE = 9;
const PRESSURE_STRIDE = 2;
export const TABLE_STRIDES = [FIX_STRIDE, PRESSURE_STRIDE, MOTION_STRIDE];
/** The bits of a fix's last number. */
const MOCKED = 1;
const RESUMED = 2;

function toRow({ t, lat, lon, altM, hAccM, vAccM, speedMs, courseDeg, mocked, resumed }: Fix): number[] {
  const flags = (mocked ? MOCKED : 0) | (resumed ? RESUMED : 0);
  return [t, lat, lon, altM ?? NaN, hAccM ?? NaN, vAccM ?? NaN, speedMs ?? NaN, courseDeg ?? NaN, flags];
}

function toFix(row: Float64Array): Fix {
  const [t, lat, lon] = row;
  const [altM, hAccM, vAccM, speedMs, courseDeg] = Array.from(row.subarray(3), (x) => (Number.isNaN(x) ? null : x));
  const fix: Fix = { t, lat, lon, altM, hAccM, vAccM, speedMs, courseDeg };
  if (row[FIX_STRIDE - 1] & MOCKED) fix.mocked = true;
  if (row[FIX_STRIDE - 1] & RESUMED) fix.resumed = true;
  return fix;
}

function mapRows<T>(table: Float64Array, stride: number, convert: (row: Float64Array) => T): T[] {
  return Array.from({ length: table.length / stride }, (_, i) => convert(table.subarray(i * stride, (i + 1) * stride)));
}

export function toTables({ fixes, pressure, motion }: RideSamples): SampleTables {
  return [
    Float64Array.from(fixes.flatMap(toRow)),
    Float64Array.from(pressure.flatMap(({ t, pressureHpa }) => [t, pressureHpa])),
    motion,
  ];
}

export function fromTables([fixes, pressure, motion]: SampleTables): RideSamples {
  return {
    fixes: mapRows(fixes, FIX_STRIDE, toFix),
    pressure: mapRows(pressure, PRESSURE_STRIDE, ([t, pressureHpa]) => ({ t, pressureHpa })),
    motion,
  };
}
