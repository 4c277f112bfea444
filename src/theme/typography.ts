import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { clamp } from '@ski/engine';
import { useWindowDimensions, type TextStyle } from 'react-native';

export const FONT_FILES = { Inter_500Medium, Inter_700Bold, Inter_900Black };
export const FONT = { medium: 'Inter_500Medium', bold: 'Inter_700Bold', black: 'Inter_900Black' } as const;

function figure(fontSize: number, letterSpacing: number): TextStyle {
  return {
    fontFamily: FONT.black,
    fontSize,
    lineHeight: Math.round(fontSize * 1.15),
    letterSpacing,
    fontVariant: ['tabular-nums'],
  };
}

export const TYPE = {
  hero: figure(56, -2),
  figureLarge: figure(34, -1),
  figure: figure(20, -0.3),
  figureSmall: { ...figure(15, 0), fontFamily: FONT.bold, lineHeight: 20 },
  display: { fontFamily: FONT.black, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  section: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 18, letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** Whether the system's text is so large that things side by side should be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.25;
}

/** With larger labels, the narrowest phone would have little room left for the data. */
const MAX_CHART_TEXT_SCALE = 1.5;

/** How much the text in a chart grows. SVG text does not follow the system's size by itself. */
export function useChartTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_CHART_TEXT_SCALE);
}

export type TypeVariant = keyof typeof TYPE;
