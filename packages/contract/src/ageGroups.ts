export const AGE_GROUPS = ['under18', '18-29', '30-44', '45-59', '60+'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

/** Both ends included. Age is the current year minus the birth year. */
export const AGE_RANGES: Record<AgeGroup, readonly [youngest: number, oldest: number]> = {
  under18: [0, 17],
  '18-29': [18, 29],
  '30-44': [30, 44],
  '45-59': [45, 59],
  '60+': [60, 200],
};

/** Riders born in this year or later may be under 18, since someone who turns 18 this year may not have done so yet. */
export function firstMinorBirthYear(now: number): number {
  return new Date(now).getFullYear() - AGE_RANGES['18-29'][0];
}
