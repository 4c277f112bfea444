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
