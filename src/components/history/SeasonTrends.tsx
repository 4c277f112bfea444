import type { Trend } from '@ski/engine';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFocusProgress, getPartTrend, type FocusProgress, type ScorePart } from '../../db/progress';
import { useCoachWords } from '../../hooks/useCoachWords';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import { Card, Loaded, Segmented, Text } from '../common';
import { TrendChart } from './TrendChart';

const TRENDS = ['typical', 'gForce', 'rhythm', 'focus'] as const;
const TONES = { better: 'good', worse: 'caution', unclear: 'ink' } as const;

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

function FocusTrend({ seasonKey }: { seasonKey: string }): ReactElement {
  const { t } = useTranslation();
  const query = useDbQuery(['focusProgress', seasonKey], (db) => getFocusProgress(db, seasonKey));
  return (
    <Loaded query={query}>
      {(focus) => (focus ? <FocusTrendView focus={focus} /> : <Text tone="inkSoft">{t('coach.trends.noFocus')}</Text>)}
    </Loaded>
  );
}

function PartTrend({ seasonKey, part }: { seasonKey: string; part: ScorePart }): ReactElement {
  const { t } = useTranslation();
  const { gRank } = useFormats();
  const query = useDbQuery(['partTrend', seasonKey, part], (db) => getPartTrend(db, seasonKey, part));
  return (
    <Loaded query={query}>
      {(trend) => <TrendView trend={trend} about={t(`coach.trends.about.${part}`)} format={gRank} />}
    </Loaded>
  );
}

/** The typical score through a season. Its two parts and the current focus are read only when they are chosen. */
export function SeasonTrends({ seasonKey, typicalTrend }: { seasonKey: string; typicalTrend: Trend }): ReactElement {
  const { t } = useTranslation();
  const { gRank } = useFormats();
  const [chosen, setChosen] = useState<(typeof TRENDS)[number]>('typical');
  return (
    <>
      <Segmented
        label={t('coach.trends.choose')}
        choices={TRENDS.map((value) => ({ value, label: t(`coach.trends.${value}`) }))}
        value={chosen}
        onChange={setChosen}
      />
      <Card>
        {chosen === 'typical' && (
          <TrendView trend={typicalTrend} about={t('coach.trends.about.typical')} format={gRank} />
        )}
        {(chosen === 'gForce' || chosen === 'rhythm') && <PartTrend seasonKey={seasonKey} part={chosen} />}
        {chosen === 'focus' && <FocusTrend seasonKey={seasonKey} />}
      </Card>
    </>
  );
}
