import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readRideFile } from '@ski/ride-files';
import type { RideSamples } from '../src';

export interface Span {
  start: number;
  end: number;
}

interface ReferenceDescent extends Span {
  verticalM: number;
  distanceM: number;
  topSpeedMs: number;
}

/** An entry of `index.json`: what another app, or a labeller, made of the day. */
export interface Reference {
  file: string;
  descents: ReferenceDescent[];
  rides: Span[];
}

/** Each file that a folder's `index.json` lists, with its entry. */
export function readIndexed<Entry extends { file: string }>(folder: string): (Entry & { samples: RideSamples })[] {
  const entries: Entry[] = JSON.parse(readFileSync(join(folder, 'index.json'), 'utf8'));
  return entries.map((entry) => ({ ...entry, samples: readRideFile(readFileSync(join(folder, entry.file), 'utf8')) }));
}
