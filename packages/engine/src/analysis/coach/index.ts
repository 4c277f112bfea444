export { FOCUSES, type Focus } from './focusRules';
export * from './focusWorth';
export * from './followFocus';
export * from './readHabits';
