import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section, Text } from '../common';
import { reportError } from '../../device/crashReports';
import { showToast } from '../../stores/toasts';
import { seedRuns, simulatedSeason } from '../../preview/seedRuns';
import { usePreview } from '../../preview/store';

const mutationKey = ['simulatedSeason'];

export function SeasonSection(): ReactElement {
  const { t } = useTranslation();
  const isReplaying = usePreview((state) => state.replay !== null);
  // The sheet may have been closed and opened again while the season is being added.
  const isAdding = useIsMutating({ mutationKey }) > 0;
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => seedRuns(simulatedSeason()),
    onSuccess: (runs) => showToast(t('preview.season.added', { count: runs.length }), 'good'),
    onError(error) {
      reportError(error);
      showToast(t('common.saveFailed'), 'bad');
    },
    onSettled: () => usePreview.setState({ isSheetOpen: false }),
  });
  return (
    <Section title={t('preview.season.title')}>
      <Button
        kind="secondary"
        label={t('preview.season.add')}
        isBusy={isAdding}
        disabled={isReplaying}
        onPress={() => mutate()}
      />
      <Text variant="caption" tone="inkSoft">
        {t(isReplaying ? 'preview.season.stopFirst' : 'preview.season.hint')}
      </Text>
    </Section>
  );
}
