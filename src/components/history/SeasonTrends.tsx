import type { Trend } from '@ski/engine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFocusProgress, type FocusProgress, type Progress } from '../../db/progress';
import { useCoachWords } from '../../hooks/useCoachWords';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import { Card, Segmented, Text } from '../common';
import { TrendChart } from './TrendChart';

const POINT_TRENDS = ['typical', 'gForce', 'rhythm'] as const;
const TONES = { better: 'good', worse: 'caution', unclear: 'ink' } as const;

type TrendName = (typeof POINT_TRENDS)[number] | 'focus';

interface TrendViewProps {
  trend: Trend;
  about: string;
  format: (value: number) => string;
}

function TrendView({ trend: { days, change, verdict }, about, format }: TrendViewProps): ReactElement {
  const { t } = useTranslation();
  const ends = change ? { from: format(change.before), to: format(change.after) } : {};
  return (
    <>
      <View>
        <Text variant="heading" tone={TONES[verdict]} testID="trend-verdict">
          {t(`coach.trends.verdict.${verdict}`, ends)}
        </Text>
        <Text variant="caption" tone="inkSoft">
          {verdict === 'unclear' ? about : `${about} ${t('coach.trends.halves')}`}
        </Text>
      </View>
      {days.length > 0 && <TrendChart days={days} format={format} />}
    </>
  );
}

function FocusTrendView({ focus }: { focus: FocusProgress }): ReactElement {
  const { t } = useTranslation();
  const words = useCoachWords(focus);
  const { subject, trend } = focus;
  const measure = t(`coach.focus.${subject.focus}.measure`);
  const about = t('coach.trends.about.focus', { focus: words.title(subject), measure });
  return <TrendView trend={trend} about={about} format={(value) => words.value(subject.focus, value)} />;
}

/** The typical score, its two parts and the current focus through a season. */
export function SeasonTrends({ seasonKey, trends }: Pick<Progress, 'trends'> & { seasonKey: string }): ReactElement {
  const { t } = useTranslation();
  const { gRank } = useFormats();
  const focus = useDbQuery(['focusProgress', seasonKey], (db) => getFocusProgress(db, seasonKey)).data;
  const [chosen, setChosen] = useState<TrendName>('typical');
  const names: readonly TrendName[] = focus ? [...POINT_TRENDS, 'focus'] : POINT_TRENDS;
  const pointTrend = chosen === 'focus' ? 'typical' : chosen;
  const shownFocus = chosen === 'focus' ? focus : null;
  return (
    <>
      <Segmented
        label={t('coach.trends.choose')}
        choices={names.map((value) => ({ value, label: t(`coach.trends.${value}`) }))}
        value={shownFocus ? 'focus' : pointTrend}
        onChange={setChosen}
      />
      <Card>
        {shownFocus ? (
          <FocusTrendView focus={shownFocus} />
        ) : (
          <TrendView trend={trends[pointTrend]} about={t(`coach.trends.about.${pointTrend}`)} format={gRank} />
        )}
      </Card>
    </>
  );
}
