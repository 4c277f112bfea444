import { range } from 'd3-array';
import { curveBasisClosed, lineRadial } from 'd3-shape';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { CARD_GRID, CARD_THEMES, type CardThemeName } from '../../theme/cardThemes';

const { width: WIDTH, height: HEIGHT } = CARD_GRID;
const drawRing = lineRadial().curve(curveBasisClosed).digits(1);

const CONTOURS = range(1, 22).map((level) =>
  drawRing(
    range(24).map((step) => {
      const angle = (step * Math.PI) / 12;
      const relief = 0.16 * Math.sin(2 * angle + level / 7) + 0.1 * Math.sin(5 * angle - level / 5);
      return [angle, level * 21 * (1 + relief)];
    }),
  ),
);

const RIDGES = [
  'M0 338l26-14 20 9 38-25 22 18 16-6 34 24 30-30 14 7 40-52 18 24 12-7 30 36 24-20 36 26V450H0z',
  'M0 346l34 12 40-20 44 24 30-9 38 13 46-32 28 17 22-9 42 22 36-16V450H0z',
  'M0 372l58-9 64 12 70-5 52-9 62 12 54-7V450H0z',
];
const TEAR_Y = 372;

function Contours(): ReactElement {
  const [color] = CARD_THEMES.night.scenery;
  return (
    <G transform="translate(290 150)" fill="none" stroke={color} strokeWidth={0.8}>
      {CONTOURS.map((path, level) => (
        <Path key={level} d={path ?? undefined} />
      ))}
    </G>
  );
}

function Dusk(): ReactElement {
  const skyId = useId();
  const { ground, scenery } = CARD_THEMES.alpenglow;
  const [high, low, horizon, ...ridgeColors] = scenery;
  return (
    <>
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={ground} />
          <Stop offset={0.34} stopColor={high} />
          <Stop offset={0.62} stopColor={low} />
          <Stop offset={0.77} stopColor={horizon} />
        </LinearGradient>
      </Defs>
      <Rect {...CARD_GRID} fill={`url(#${skyId})`} />
      {RIDGES.map((path, depth) => (
        <Path key={path} d={path} fill={ridgeColors[depth]} />
      ))}
    </>
  );
}

function Ticket(): ReactElement {
  const [corduroy, band, punch] = CARD_THEMES.liftPass.scenery;
  return (
    <>
      {range(0, WIDTH + 120, 7).map((x) => (
        <Line key={x} x1={x} y1={0} x2={x - 120} y2={TEAR_Y} stroke={corduroy} />
      ))}
      <Rect width={WIDTH} height={46} fill={band} />
      <Line x1={0} y1={TEAR_Y} x2={WIDTH} y2={TEAR_Y} stroke={punch} strokeWidth={1.2} strokeDasharray={[4, 4]} />
      <Circle cx={0} cy={TEAR_Y} r={9} fill={punch} />
      <Circle cx={WIDTH} cy={TEAR_Y} r={9} fill={punch} />
    </>
  );
}

const SCENES = { night: Contours, alpenglow: Dusk, liftPass: Ticket };

interface CardBackdropProps {
  themeName: CardThemeName;
  /** Points to one step of the card's grid. */
  scale: number;
}

export const CardBackdrop = memo(function CardBackdrop({ themeName, scale }: CardBackdropProps): ReactElement {
  const Scene = SCENES[themeName];
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Scene />
      </Svg>
    </View>
  );
});
