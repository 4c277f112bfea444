import { useIsDark } from '../../theme';
import { MAP_GROUND } from '../../theme/mapColors';

export type GroundColors = (typeof MAP_GROUND)[keyof typeof MAP_GROUND];

export function useMapGround(): GroundColors {
  return MAP_GROUND[useIsDark() ? 'dark' : 'light'];
}
