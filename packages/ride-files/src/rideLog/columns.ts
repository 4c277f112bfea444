import { ALTITUDE, LATITUDE, LONGITUDE, PRESSURE, UNIX_TIME, type Range } from '../quantities';

const ACCELERATION: Range = { min: -500, max: 500, unit: 'm/s²' };
const ROTATION_RATE: Range = { min: -100, max: 100, unit: 'rad/s' };
const QUATERNION: Range = { min: -1.1, max: 1.1, unit: '' };
const ACCURACY: Range = { min: -1e7, max: 1e7, unit: 'm' };
const FLAG: Range = { min: 0, max: 1, unit: '' };

/** Every column, in the order written. The first eleven are laid out as one row of a `MotionBatch`. */
export const COLUMNS = {
  time_ms: UNIX_TIME,
  acc_x: ACCELERATION,
  acc_y: ACCELERATION,
  acc_z: ACCELERATION,
  gyro_x: ROTATION_RATE,
  gyro_y: ROTATION_RATE,
  gyro_z: ROTATION_RATE,
  quat_w: QUATERNION,
  quat_x: QUATERNION,
  quat_y: QUATERNION,
  quat_z: QUATERNION,
  lat: LATITUDE,
  lon: LONGITUDE,
  alt_m: ALTITUDE,
  h_acc_m: ACCURACY,
  v_acc_m: ACCURACY,
  speed_ms: { min: -1000, max: 1000, unit: 'm/s' },
  course_deg: { min: -360, max: 720, unit: 'degrees' },
  pressure_hpa: PRESSURE,
  resumed: FLAG,
  mocked: FLAG,
} as const satisfies Record<string, Range>;

export type ColumnName = keyof typeof COLUMNS;

export const COLUMN_NAMES = Object.keys(COLUMNS) as ColumnName[];

/** Where each column's value lies in a row of numbers. NaN there stands for an empty cell. */
export const SLOT = Object.fromEntries(COLUMN_NAMES.map((name, slot) => [name, slot])) as Record<ColumnName, number>;

export const ACC: ColumnName[] = ['acc_x', 'acc_y', 'acc_z'];
export const GYRO: ColumnName[] = ['gyro_x', 'gyro_y', 'gyro_z'];
export const QUAT: ColumnName[] = ['quat_w', 'quat_x', 'quat_y', 'quat_z'];
export const POSITION: ColumnName[] = ['lat', 'lon'];

/** A row has all of a group's values or none. */
export const FILLED_TOGETHER = [ACC, GYRO, QUAT, POSITION].map((names) => ({
  names,
  slots: names.map((name) => SLOT[name]),
}));
