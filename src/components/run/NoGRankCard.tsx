import { MAX_TURN_MS, WINDOW_TURNS } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { Card, Text } from '../common';
import { CardHeader } from './CardHeader';
import { HowGRankWorks } from './HowGRankWorks';
import type { RunViewProps } from './types';
import { useSkippedTurnsText } from './useSkippedTurnsText';

/** Why the G-Rank of a run with motion is a dash. */
export function NoGRankCard({ run: { quality, turnCount } }: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const reason = quality.noGRankReason === 'motionGaps' ? 'motionGaps' : 'tooFewTurns';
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
