import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Loaded, Screen, StateMessage } from '../../components/common';
import { DeleteDay } from '../../components/corrections/DeleteDay';
import { DayActions } from '../../components/day/DayActions';
import { DayLinks } from '../../components/day/DayLinks';
import { DayRuns } from '../../components/day/DayRuns';
import { PracticeCard } from '../../components/day/PracticeCard';
import { TimelineCard } from '../../components/day/TimelineCard';
import { useFormats } from '../../hooks/useFormats';
import { useWholeDay, type WholeDay } from '../../hooks/useWholeDay';
import type { ScreenProps } from '../../app/routes';

export function DaySummaryScreen({ route, navigation }: ScreenProps<'DaySummary'>): ReactElement {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useWholeDay(dayKey);
  const hasRuns = Boolean(query.data?.totals);

  function content(day: WholeDay): ReactElement {
    if (day.totals) return <DayRuns day={day} totals={day.totals} actions={<DayActions day={day} />} />;
    const { practice, segments, hasRecording, uncounted, dismissed } = day.timeline;
    const hasDescent = practice !== null || uncounted.length + dismissed.length > 0;
    return (
      <>
        {practice ? (
          <PracticeCard practice={practice} isWholeDay />
        ) : (
          <StateMessage icon="snow-outline" title={t('day.empty.title')} body={t('day.empty.body')} />
        )}
        <DayLinks day={day} />
        {segments.length > 0 && <TimelineCard day={day} />}
        {hasDescent ? <DayActions day={day} /> : hasRecording && <DeleteDay day={day} />}
      </>
    );
  }

  return (
    <Screen
      title={t('day.title')}
      subtitle={formats.day(dayKey)}
      scrolls={!hasRuns}
      actions={
        hasRuns && (
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => navigation.navigate('CardBuilder', { kind: 'day', dayKey })}
          />
        )
      }
    >
      <Loaded query={query}>{content}</Loaded>
    </Screen>
  );
}
