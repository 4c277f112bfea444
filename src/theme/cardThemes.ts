import { MAP_GROUND, type MountainColors } from './mapColors';

/** A card is drawn on this grid and scaled. Feeds show 4:5 uncropped. */
export const CARD_GRID = { width: 360, height: 450 } as const;

export const CARD_THEME_NAMES = ['night', 'alpenglow', 'liftPass'] as const;
export type CardThemeName = (typeof CARD_THEME_NAMES)[number];

/** A card looks the same in light and dark. */
export interface CardTheme {
  ground: string;
  /** The backdrop's lines and shapes, from far to near. */
  scenery: readonly string[];
  ink: string;
  inkSoft: string;
  /** The line at the very top. */
  masthead: string;
  gRank: string;
  route: string;
  mountain: MountainColors;
  badge: string;
  onBadge: string;
}

export const CARD_THEMES: Record<CardThemeName, CardTheme> = {
  night: {
    ground: '#0A0B0D',
    scenery: ['#23262C'],
    ink: '#F5F5F5',
    inkSoft: '#A3A7AE',
    masthead: '#FF7A33',
    gRank: '#F5F5F5',
    route: '#FF7A33',
    mountain: MAP_GROUND.dark,
    badge: '#FF7A33',
    onBadge: '#111111',
  },
  alpenglow: {
    ground: '#1D1650',
    scenery: ['#5E2478', '#B5326B', '#FF9150', '#6B2470', '#3D1A5E', '#1A1140'],
    ink: '#FFFFFF',
    inkSoft: '#FFEFF0',
    masthead: '#FFD3A6',
    gRank: '#FFFFFF',
    route: '#FFE9B8',
    // Paler than on a map, to show on a purple sky.
    mountain: {
      lift: '#C9B3E8',
      pistes: {
        green: '#7FE0A0',
        blue: '#8FC0FF',
        red: '#FF9C9C',
        black: '#0A0620',
        amber: '#F0C860',
        grey: '#C4C9D4',
      },
    },
    badge: '#FFE9B8',
    onBadge: '#2A1450',
  },
  liftPass: {
    ground: '#F8F4EA',
    scenery: ['#EDE6D5', '#C9271E', '#12284B'],
    ink: '#12284B',
    inkSoft: '#4D5C75',
    masthead: '#FFFFFF',
    gRank: '#C9271E',
    route: '#1763C6',
    mountain: MAP_GROUND.light,
    badge: '#12284B',
    onBadge: '#F8F4EA',
  },
};
