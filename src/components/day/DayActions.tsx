import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WholeDay } from '../../hooks/useWholeDay';
import { Button } from '../common';
import { ExportSheet } from '../export/ExportSheet';

export function DayActions({ day: { dayKey, runs, timeline } }: { day: WholeDay }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon="create-outline"
        label={t('corrections.day.title')}
        onPress={() => navigate('CorrectDay', { dayKey })}
      />
      {(runs.length > 0 || Boolean(timeline.practice?.distanceM)) && (
        <Button kind="secondary" icon="download-outline" label={t('day.export')} onPress={() => setIsExporting(true)} />
      )}
      {isExporting && <ExportSheet subject={{ dayKey }} fileStem={dayKey} onClose={() => setIsExporting(false)} />}
    </>
  );
}
