import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { cancelImport, pickAndImport, useImport } from '../../app/importStore';
import { Button, Failure, Screen, StateMessage, Text } from '../../components/common';
import { OutcomeList } from '../../components/import/OutcomeList';
import { WorkProgress } from '../../components/import/WorkProgress';
import { reportError } from '../../device/crashReports';
import { SPACE } from '../../theme';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { progress, files } = useImport();
  const picking = useMutation({ mutationFn: pickAndImport, onError: (error) => reportError(error) });
  const hasResults = !progress && files.length > 0;
  const footer = (
    <View style={styles.footer}>
      <Failure message={picking.isError ? t('files.import.pickFailed') : undefined} />
      {progress ? (
        <Button label={t('common.cancel')} kind="secondary" onPress={cancelImport} />
      ) : (
        <Button
          label={t(hasResults ? 'files.import.chooseMore' : 'files.import.choose')}
          kind={hasResults ? 'secondary' : 'primary'}
          isBusy={picking.isPending}
          onPress={() => picking.mutate()}
        />
      )}
    </View>
  );
  return (
    <Screen title={t('files.import.title')} scrolls={!hasResults} footer={footer}>
      {progress ? (
        <WorkProgress
          percent={progress.percent}
          label={t('files.import.progress', { number: progress.fileIndex + 1, total: files.length })}
        />
      ) : hasResults ? (
        <OutcomeList />
      ) : (
        <StateMessage icon="download-outline" title={t('files.import.intro')} body={t('files.import.formats')}>
          <Text variant="caption" tone="inkSoft" centered>
            {t('files.import.limits')}
          </Text>
        </StateMessage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
});
