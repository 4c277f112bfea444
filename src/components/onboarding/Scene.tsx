import type { ReactElement } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';
import { LIGHT, usePalette, type Palette } from '../../theme';
import type { Step } from './steps';

const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A rider whose phone is sliding into a chest pocket. */
function pocket({ inset, raised, muted, ink, brand, onBrand }: Palette): ReactElement {
  return (
    <>
      <Path d="M14 250c4-64 16-112 48-126l32-14h52l32 14c32 14 44 62 48 126Z" fill={muted} />
      <Path d="M56 172c-2 26-2 52 0 78M184 172c2 26 2 52 0 78" stroke={inset} strokeWidth={2} {...ROUND} />
      <Path d="M84 62c0-26 14-42 36-42s36 16 36 42v22H84Z" fill={ink} />
      <Path d="M88 82c20 6 44 6 64 0l4 32c-22 12-50 12-72 0Z" fill={muted} stroke={inset} strokeWidth={2} />
      <Path
        d="M100 50h40c18 0 18 28 0 28h-7c-6 0-7-8-13-8s-7 8-13 8h-7c-18 0-18-28 0-28Z"
        fill={raised}
        stroke={ink}
        strokeWidth={3}
      />
      <Path d="m104 57-7 10m16-10-4 6" stroke={ink} strokeWidth={2} {...ROUND} />
      <Path d="M120 88v156" stroke={inset} strokeWidth={2} />
      <G transform="rotate(8 153 165)">
        <Rect x={135} y={132} width={36} height={68} rx={7} fill={brand} />
        <Path d="M157 141c-18 5-12 9-4 12s14 7-4 12" stroke={onBrand} strokeWidth={2.5} {...ROUND} />
      </G>
      <Path d="M128 174h48v36a9 9 0 0 1-9 9h-30a9 9 0 0 1-9-9Z" fill={muted} stroke={ink} strokeWidth={2} />
      <Path d="M131 180h42" stroke={ink} strokeWidth={3} strokeDasharray="1.5 2" />
      <Rect x={133} y={178} width={6} height={15} rx={3} fill={ink} />
    </>
  );
}

/** A run traced from the summit to the rider's position. */
function location({ raised, muted, ink, brand }: Palette): ReactElement {
  return (
    <>
      <Path d="M-10 150 40 92l26 24 90 10 40-44 60 66v100H-10Z" fill={raised} />
      <Path d="M-10 220 56 122l18 8 46-88 28 48 14-4 92 130v30H-10Z" fill={muted} />
      <Path d="m120 42 20 34-12-4-9 12-7-12-11 7Z" fill={LIGHT.card} />
      <Path d="M119 96c20 6 18 13-1 19s-28 16 0 24s34 18 0 27s-34 22 12 32" stroke={brand} strokeWidth={5} {...ROUND} />
      <Circle cx={134} cy={199} r={21} fill={brand} opacity={0.3} />
      <Circle cx={134} cy={199} r={9} fill={brand} stroke={ink} strokeWidth={3.5} />
    </>
  );
}

const TURN_SCORES = [22, 34, 58, 66, 62, 72, 68, 74, 64, 60, 36, 26];

/** Twelve turns over their scores, with the best eight picked out. */
function motion({ muted, brand }: Palette): ReactElement {
  return (
    <>
      <Path d="M24 78q8-20 16 0t16 0M184 78q8-20 16 0t16 0" stroke={muted} strokeWidth={5} {...ROUND} />
      <Path d="M56 78q8-52 16 0t16 0 16 0 16 0 16 0 16 0 16 0 16 0" stroke={brand} strokeWidth={5} {...ROUND} />
      {TURN_SCORES.map((score, turn) => (
        <Rect
          key={turn}
          x={26.5 + 16 * turn}
          y={180 - 0.8 * score}
          width={11}
          height={0.8 * score}
          rx={3}
          fill={turn >= 2 && turn < 10 ? brand : muted}
        />
      ))}
      <Path d="M58 190v6h124v-6" stroke={brand} strokeWidth={2.5} {...ROUND} />
    </>
  );
}

/** A warning on a locked screen. */
function notifications({ card, raised, muted, ink, brand, onBrand }: Palette): ReactElement {
  return (
    <>
      <Rect x={64} y={36} width={112} height={230} rx={20} fill={raised} stroke={ink} strokeWidth={4} />
      <Path d="M114 76v-5a6 6 0 0 1 12 0v5" stroke={ink} strokeWidth={2.5} {...ROUND} />
      <Rect x={110} y={75} width={20} height={15} rx={3.5} fill={ink} />
      <Path d="M48 66q-7 12 0 24m144-24q7 12 0 24" stroke={brand} strokeWidth={3.5} {...ROUND} />
      <Rect x={28} y={112} width={184} height={56} rx={16} fill={card} stroke={muted} strokeWidth={1.5} />
      <Rect x={39} y={123} width={34} height={34} rx={9} fill={brand} />
      <Path d="M56 131v10m0 8v.1" stroke={onBrand} strokeWidth={4} {...ROUND} />
      <Path d="M87 132h72" stroke={ink} strokeWidth={7} {...ROUND} />
      <Path d="M87 148h106" stroke={muted} strokeWidth={7} {...ROUND} />
    </>
  );
}

const SCENES = { pocket, location, motion, notifications };

/** The picture of an onboarding step, as large as its parent allows. */
export function Scene({ step }: { step: Step }): ReactElement {
  const palette = usePalette();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 240 240" aria-hidden>
      <Defs>
        <ClipPath id="scene">
          <Circle cx={120} cy={120} r={120} />
        </ClipPath>
      </Defs>
      <Circle cx={120} cy={120} r={120} fill={palette.inset} />
      <G clipPath="url(#scene)">{SCENES[step](palette)}</G>
    </Svg>
  );
}
