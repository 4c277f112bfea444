import type { ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';

// The ridges run on past the view box, to fill a stage that is wide and low.
const FAR =
  'M-600 150-480 70-390 130-270 60-170 124-80 76 0 128 38 92 66 112 118 58 160 104 232 84 296 40 338 86 362 72 420 122 520 64 640 130 760 70 990 150V290H-600Z';
const NEAR =
  'M-600 220-420 140-300 200-160 128-30 210 52 146 84 160 146 78 166 88 204 16 246 84 262 76 318 148 346 138 410 204 540 132 680 200 810 144 990 220V290H-600Z';
/** Turns from the summit, which end behind the button. */
const TRACK =
  'M204 30c10 5 10 9 0 14s-14 10-1 15s18 11 1 17s-22 12-2 19s26 13 2 21s-30 14-4 23s33 16 2 26s-34 17-7 28s30 22 4 60';

/** The mountain behind the Start button. */
export function Ridge(): ReactElement {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 290" preserveAspectRatio="xMidYMax meet" aria-hidden>
      <Defs>
        {(['inset', 'raised'] as const).map((tone) => (
          <LinearGradient key={tone} id={`ridge-${tone}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette[tone]} />
            <Stop offset="1" stopColor={palette.page} />
          </LinearGradient>
        ))}
      </Defs>
      <Path d={FAR} fill="url(#ridge-inset)" />
      <Path d={NEAR} fill="url(#ridge-raised)" />
      <Path d={TRACK} fill="none" stroke={palette.brand} strokeWidth={2.5} strokeLinecap="round" />
    </Svg>
  );
}
