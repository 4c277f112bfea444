import { greatest } from 'd3-array';

import { roundTo } from '../track/numbers';
import type { GRankBreakdown } from './breakdown';

interface Lead {
  /** The first G-Rank less the second. */
  points: number;
  /** The part that gave the run in front most of its lead. */
  mostlyFrom: keyof GRankBreakdown;
}

/** How one G-Rank stands against another, or null when they are level. */
export function leadOver(first: GRankBreakdown, second: GRankBreakdown): Lead | null {
  const gains = {
    gForce: first.gForce - second.gForce,
    rhythm: first.rhythm - second.rhythm,
    variation: second.variation - first.variation,
  };
  const points = roundTo(gains.gForce + gains.rhythm + gains.variation, 10);
  const parts = ['gForce', 'rhythm', 'variation'] as const;
  return points === 0 ? null : { points, mostlyFrom: greatest(parts, (part) => gains[part] * points) ?? parts[0] };
}
