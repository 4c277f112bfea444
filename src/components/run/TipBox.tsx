import type { Tip } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text } from '../common';

function useTipValues(tip: Tip): Record<string, string> {
  const { number } = useFormats();
  const { g, seconds, side, turnNumber } = useTurnFormats();
  switch (tip.kind) {
    case 'weakestTurn':
      return { number: turnNumber(tip.turnIndex), score: number(tip.score), others: number(tip.othersScore) };
    case 'evenTiming':
      return { shortest: seconds(tip.shortestMs), longest: seconds(tip.longestMs), duration: seconds(tip.durationMs) };
    case 'weakerSide':
      return {
        side: side(tip.direction, 'sideInSentence'),
        other: side(tip.direction === 'left' ? 'right' : 'left', 'sideInSentence'),
        peak: g(tip.peakLatG),
        stronger: g(tip.strongerPeakLatG),
      };
  }
}

/** The one thing to try, and what it would have been worth. */
export function TipBox({ tip }: { tip: Tip }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const values = useTipValues(tip);
  return (
    <View style={styles.box} accessible testID="run-tip">
      <View style={styles.head}>
        <Text variant="label" style={styles.title}>
          <Text variant="label" tone="brandInk">{`${t('run.tip.label')} `}</Text>
          {t(`run.tip.${tip.kind}.title`, values)}
        </Text>
        <Text variant="figure" tone="brandInk">
          {formats.delta(tip.gainPoints)}
        </Text>
      </View>
      <Text variant="caption">
        {`${t(`run.tip.${tip.kind}.body`, values)} ${t('run.tip.worth', { gRank: formats.gRank(tip.gRank) })}`}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: { gap: 2, padding: SPACE.md, borderRadius: RADIUS.md, backgroundColor: palette.brandTint },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  title: { flex: 1 },
}));
