import { middleT, steadySpeedMps, type Turn } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { haptics } from '../../device/haptics';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { NO_VALUE } from '../../i18n/formats';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { IconButton, Text } from '../common';
import { useSelectedTurnIndex } from './turnSelection';
import type { RunViewProps } from './types';
import { useSpokenTurn } from './useSpokenTurn';

/** The selected turn's figures. It is docked under the page, so that it is in view wherever the turn was picked. */
export function TurnPanel({ run, analysis, selection }: RunViewProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { seconds, degrees, side, turnNumber } = useTurnFormats(run);
  const spokenTurn = useSpokenTurn(run);
  const turnIndex = useSelectedTurnIndex(selection);
  if (turnIndex === null) return null;

  const turn = run.turns[turnIndex];
  const isBest = analysis.window?.turns.includes(turn);
  const speed = formats.speed(steadySpeedMps(run, middleT(turn)));
  const angle = turn.angleDeg === null ? NO_VALUE : degrees(turn.angleDeg);
  const radiusM = turn.shape?.radiusM ?? null;
  const facts = [
    side(turn.direction),
    isBest && t('run.best8'),
    radiusM !== null && t('run.context.radius', { radius: formats.vertical(radiusM).text }),
  ];
  const figures = [
    [t('run.panel.score'), formats.number(turn.score, 1)],
    [t('run.panel.peak'), formats.number(turn.peakLatG, 2)],
    [t('run.panel.duration'), seconds(turn.durationMs)],
    [speed.unit, speed.value],
    [t('run.panel.angle'), angle],
  ];

  function stepButton(way: 'previous' | 'next', neighbour: Turn | undefined): ReactElement {
    return (
      <IconButton
        icon={way === 'next' ? 'chevron-forward' : 'chevron-back'}
        label={t(`run.panel.${way}`)}
        style={styles.step}
        disabled={!neighbour}
        onPress={() => {
          if (!neighbour) return;
          haptics.tick();
          selection.select(neighbour.index);
          AccessibilityInfo.announceForAccessibility(spokenTurn(neighbour));
        }}
      />
    );
  }

  return (
    <View style={styles.panel} testID="turn-panel">
      <View style={styles.head}>
        <View style={styles.words}>
          <Text isTight variant="label" role="heading">
            {t('run.panel.title', { number: turnNumber(turnIndex), total: formats.number(run.turns.length) })}
          </Text>
          <Text isTight variant="caption" tone={isBest ? 'brandInk' : 'inkSoft'}>
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
        {stepButton('previous', run.turns[turnIndex - 1])}
        {stepButton('next', run.turns[turnIndex + 1])}
        <IconButton
          icon="close"
          label={t('run.panel.close')}
          style={styles.close}
          onPress={() => selection.select(null)}
        />
      </View>
      <View style={styles.figures}>
        {figures.map(([label, value]) => (
          <View key={label} style={styles.figure} accessible aria-label={`${label}: ${value}`}>
            <Text isTight variant="figure">
              {value}
            </Text>
            <Text isTight variant="caption" tone="inkSoft">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
  step: { backgroundColor: palette.raised },
  close: { marginLeft: -SPACE.xs, marginRight: -SPACE.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  figure: { flexGrow: 1 },
}));
