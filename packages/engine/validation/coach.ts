// Measures how often the coach finds a planted fault, and how often it invents one: npm run validate:coach
import { range, rollup } from 'd3-array';
import type { Fault } from '../src/simulator';
import { FOCUS_OF_FAULT, habitsWith } from './plantedFaults';

const SEEDS = range(200, 260);

const rows = [null, ...(Object.keys(FOCUS_OF_FAULT) as Fault[])].map((fault) => {
  const counts = rollup(
    SEEDS,
    (seeds) => seeds.length,
    (seed) => habitsWith(fault, seed).focus ?? 'none',
  );
  return [fault ?? 'clean', Object.fromEntries(counts)];
});
console.log(`The focus of ${SEEDS.length} rides a row`);
console.table(Object.fromEntries(rows));
