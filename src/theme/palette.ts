import { BRAND_COLOR } from '../config/brand';

export interface Palette {
  page: string;
  card: string;
  inset: string;
  raised: string;
  outline: string;
  /** A chart's marks that are not the subject. `ink` can be read on it. */
  muted: string;
  rule: string;
  ink: string;
  inkSoft: string;
  /** A fill or a mark. Orange text uses `brandInk`, and text on orange uses `onBrand`. */
  brand: string;
  brandInk: string;
  brandTint: string;
  onBrand: string;
  award: string;
  good: string;
  caution: string;
  bad: string;
  scrim: string;
}

// Every colour that is used for text has a contrast of at least 4.5 on page, card and inset.

export const LIGHT: Palette = {
  page: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#F1F1F1',
  raised: '#E5E5E5',
  outline: '#E5E5E5',
  muted: '#CBCBCB',
  rule: '#F1F1F1',
  ink: '#111111',
  inkSoft: '#636363',
  brand: BRAND_COLOR,
  brandInk: '#B93C0A',
  brandTint: '#FFF1E8',
  onBrand: '#111111',
  award: '#FFD166',
  good: '#047857',
  caution: '#92560A',
  bad: '#C62222',
  scrim: '#00000066',
};

export const DARK: Palette = {
  page: '#050505',
  card: '#121212',
  inset: '#1A1A1A',
  raised: '#2A2A2A',
  outline: '#2A2A2A',
  muted: '#4A4A4A',
  rule: '#1E1E1E',
  ink: '#F5F5F5',
  inkSoft: '#9A9A9A',
  brand: BRAND_COLOR,
  brandInk: BRAND_COLOR,
  brandTint: '#2A160B',
  onBrand: '#111111',
  award: '#FFD98A',
  good: '#34D399',
  caution: '#FFB84D',
  bad: '#F87171',
  scrim: '#000000AA',
};

/** Behind the first three ranks, under `onBrand` text, in either theme. */
export const MEDALS: readonly string[] = ['#FFD700', '#9CA3AF', '#D4956B'];
