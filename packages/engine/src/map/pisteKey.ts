import type { Piste } from './mountain';

/** The parts of one piste were often mapped by different people, as Sepp-Walcher-Abfahrt and Sepp Walcher Abfahrt. */
export function foldPisteName(name: string): string {
  return name.toLowerCase().replace(/[\s'’-]/g, '');
}

/** The features of one piste share this. */
export function pisteKey({ name, difficulty }: Pick<Piste, 'name' | 'difficulty'>): string {
  return `${difficulty}:${foldPisteName(name ?? '')}`;
}
