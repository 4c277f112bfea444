import type { MountainShape } from '../../services/map/mountainShapes';
import type { MountainColors } from '../../theme/mapColors';
import type { GroundColors } from './useMapGround';

/** Thinner and paler than any route. `alpha` is two hexadecimal digits. */
const STYLES = {
  area: { width: 0, alpha: '22' },
  piste: { width: 1.25, alpha: '99' },
  lift: { width: 1, alpha: 'CC', dashes: [7, 3] },
};

/** From the bottom up. */
export const SHAPE_LAYERS = ['area', 'piste', 'lift'] as const;

export function styleOf(
  { kind, color }: MountainShape,
  ground: MountainColors,
): { color: string; width: number; dashes?: number[] } {
  const { alpha, ...stroke } = STYLES[kind];
  return { ...stroke, color: (color ? ground.pistes[color] : ground.lift) + alpha };
}

export function nameColorOf({ kind }: MountainShape, ground: GroundColors): string {
  return kind === 'lift' ? ground.lift : ground.ink;
}
