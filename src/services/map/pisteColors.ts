import type { Difficulty, Piste, PisteConvention } from '@ski/engine';

export type PisteColor = 'green' | 'blue' | 'red' | 'black' | 'amber' | 'grey';

const EVERYWHERE = {
  novice: 'green',
  advanced: 'black',
  expert: 'black',
  freeride: 'amber',
  extreme: 'amber',
} as const;

const SIGN_COLORS: Record<PisteConvention, Record<Difficulty, PisteColor>> = {
  europe: { ...EVERYWHERE, easy: 'blue', intermediate: 'red' },
  north_america: { ...EVERYWHERE, easy: 'green', intermediate: 'blue' },
  japan: { ...EVERYWHERE, easy: 'green', intermediate: 'red' },
};

/** The colour of a piste's signs in its region. */
export function pisteColor({ difficulty, convention }: Pick<Piste, 'difficulty' | 'convention'>): PisteColor {
  return difficulty ? SIGN_COLORS[convention][difficulty] : 'grey';
}
