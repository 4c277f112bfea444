import type { Tip } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text } from '../common';

function useTipWords(tip: Tip): { title: string; body: string } {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { g, seconds, side, turnNumber } = useTurnFormats();
  switch (tip.kind) {
    case 'weakestTurn':
      return {
        title: t('run.tip.weakestTurn.title'),
        body: t('run.tip.weakestTurn.body', {
          number: turnNumber(tip.turnIndex),
          score: number(tip.score),
          others: number(tip.othersScore),
        }),
      };
    case 'evenTiming':
      return {
        title: t('run.tip.evenTiming.title'),
        body: t('run.tip.evenTiming.body', {
          shortest: seconds(tip.shortestMs),
          longest: seconds(tip.longestMs),
          duration: seconds(tip.durationMs),
        }),
      };
    case 'weakerSide':
      return {
        title: t('run.tip.weakerSide.title', { side: side(tip.direction, 'sideInSentence') }),
        body: t('run.tip.weakerSide.body', { peak: g(tip.peakLatG), stronger: g(tip.strongerPeakLatG) }),
      };
  }
}

/** The one thing to try, and what it would have been worth. */
export function TipBox({ tip }: { tip: Tip }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { title, body } = useTipWords(tip);
  return (
    <View style={styles.box} accessible testID="run-tip">
      <View style={styles.head}>
        <Text variant="label" style={styles.title}>
          <Text variant="label" tone="brandInk">{`${t('run.tip.label')} `}</Text>
          {title}
        </Text>
        <Text variant="figure" tone="brandInk">
          {formats.delta(tip.gainPoints)}
        </Text>
      </View>
      <Text variant="caption">{`${body} ${t('run.tip.worth', { gRank: formats.gRank(tip.gRank) })}`}</Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { gap: 2, padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: palette.brandTint },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  title: { flex: 1 },
}));
