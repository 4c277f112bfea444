// A phone asks for resorts by the cell that it is in, so the server learns no more than that of where it is.
import type { Bounds } from '@ski/engine';
import { z } from 'zod';
import { resortSchema, type LatLon } from './resort';

/** 56 km. Rows nearer the poles have fewer columns, so that a cell is about as wide as it is high. */
const ROW_DEG = 0.5;
const ROW_COUNT = 180 / ROW_DEG;

function columnCount(row: number): number {
  const middleLat = (row + 0.5) * ROW_DEG - 90;
  return Math.round((360 / ROW_DEG) * Math.cos((middleLat * Math.PI) / 180));
}

/** Such as `273-259`: the row from the South Pole, and the column from 180° west. */
export function cellAt({ lat, lon }: LatLon): string {
  const row = Math.min(ROW_COUNT - 1, Math.floor((lat + 90) / ROW_DEG));
  return `${row}-${Math.floor(((lon + 180) / 360) * columnCount(row)) % columnCount(row)}`;
}

export function cellBounds(cell: string): Bounds {
  const [row, column] = cell.split('-').map(Number);
  const widthDeg = 360 / columnCount(row);
  return [column * widthDeg - 180, row * ROW_DEG - 90, (column + 1) * widthDeg - 180, (row + 1) * ROW_DEG - 90];
}

export const cellSchema = z
  .string()
  .regex(/^\d{1,3}-\d{1,3}$/)
  .refine((cell) => {
    const [row, column] = cell.split('-').map(Number);
    return row < ROW_COUNT && column < columnCount(row);
  }, 'There is no such cell');

/** `mapVersion` changes whenever the resort's map does, and is null where the server has none. */
const listedResortSchema = resortSchema.extend({ mapVersion: z.string().nullable() });
export type ListedResort = z.infer<typeof listedResortSchema>;

export const cellResortsSchema = z.object({ resorts: z.array(listedResortSchema) });
