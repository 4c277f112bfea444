export const STEPS = ['pocket', 'location', 'motion', 'notifications'] as const;

export type Step = (typeof STEPS)[number];
