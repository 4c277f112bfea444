import { MAX_TURN_MS, WINDOW_TURNS } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { Card, Text } from '../common';
import { CardHeader } from './CardHeader';
import { HowGRankWorks } from './HowGRankWorks';
import type { RunViewProps } from './types';
import { useSkippedTurnsText } from './useSkippedTurnsText';

/** Why the G-Rank is a dash. */
export function NoGRankCard({ run: { quality, turnCount, source } }: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const isBareImport = source === 'imported' && quality.noGRankReason === 'noMotion';
  const reason = isBareImport ? 'imported' : (quality.noGRankReason ?? 'tooFewTurns');
  const values = { count: turnCount, needed: WINDOW_TURNS, longest: useTurnFormats().seconds(MAX_TURN_MS, 0) };
  const sentences = [...useSkippedTurnsText(quality.skippedTurns), t(`run.noGRank.${reason}.body`, values)];
  return (
    <Card testID="no-g-rank-reason">
      <CardHeader title={t(`run.noGRank.${reason}.title`, values)}>
        <HowGRankWorks />
      </CardHeader>
      <Text tone="inkSoft">{sentences.join(' ')}</Text>
    </Card>
  );
}
