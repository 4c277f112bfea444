import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import { SPACE } from '../../theme';
import { Card, IconButton } from '../common';
import { BestPisteLine } from '../pistes/BestPisteLine';
import { CardHeader } from './CardHeader';
import { TurnOverview } from './TurnOverview';
import { TurnStrip } from './TurnStrip';
import type { RunViewProps } from './types';
import { WindowContext } from './WindowContext';
import { turnRangeOf } from './windowRange';

/** The G-Rank chart: the score of each turn, with the best 8 in orange. */
export function TurnsCard({ onLayout, ...view }: RunViewProps & Pick<ViewProps, 'onLayout'>): ReactElement {
  const { t } = useTranslation();
  const { run, analysis, selection } = view;
  return (
    <Card style={styles.card} onLayout={onLayout}>
      <CardHeader
        title={analysis.window ? t('run.turns.title', turnRangeOf(analysis.window)) : t('run.turns.titleUnranked')}
        hint={t('run.turns.hint', { count: run.turns.length })}
      >
        <IconButton
          icon="chevron-forward-circle-outline"
          label={t('run.turns.step')}
          onPress={() => selection.select(run.bestWindowStartTurn ?? 0)}
        />
      </CardHeader>
      <TurnStrip {...view} />
      {run.turns.length > selection.stripTurns && <TurnOverview {...view} />}
      <BestPisteLine {...view} />
      {analysis.window && <WindowContext best={analysis.window} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingBottom: SPACE.md } });
