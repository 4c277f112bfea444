import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components/common';
import { DayExplorer } from '../../components/day/DayExplorer';
import { useFormats } from '../../hooks/useFormats';
import { useWholeDay } from '../../hooks/useWholeDay';
import type { ScreenProps } from '../../app/routes';

export function DayMapScreen({ route, navigation }: ScreenProps<'DayMap'>): ReactElement {
  const { dayKey, ...at } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useWholeDay(dayKey);
  return (
    <Screen title={t('day.mapTitle')} subtitle={formats.day(dayKey)} scrolls={false}>
      <Loaded query={query}>
        {(day) => <DayExplorer day={day} {...at} onOpenRun={(runId) => navigation.navigate('RunDetail', { runId })} />}
      </Loaded>
    </Screen>
  );
}
