import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Loaded, Screen, StateMessage } from '../../components/common';
import { DayRuns } from '../../components/day/DayRuns';
import { ExportSheet } from '../../components/export/ExportSheet';
import { getDay, type Day } from '../../db/days';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import type { ScreenProps } from '../../navigation/routes';

export function DaySummaryScreen({ route, navigation }: ScreenProps<'DaySummary'>): ReactElement {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useDbQuery(['daySummary', dayKey], (db) => getDay(db, dayKey));
  const [exportedRunIds, setExportedRunIds] = useState<string[] | null>(null);
  const hasRuns = Boolean(query.data?.totals);

  function content(day: Day): ReactElement {
    if (day.totals) {
      return (
        <DayRuns
          day={day}
          totals={day.totals}
          onOpenRun={(runId) => navigation.navigate('RunDetail', { runId })}
          onExport={() => setExportedRunIds(day.runs.map((run) => run.id))}
        />
      );
    }
    return <StateMessage icon="snow-outline" title={t('day.empty.title')} body={t('day.empty.body')} />;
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
      {exportedRunIds && (
        <ExportSheet runIds={exportedRunIds} fileStem={dayKey} onClose={() => setExportedRunIds(null)} />
      )}
    </Screen>
  );
}
