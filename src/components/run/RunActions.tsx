import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RunReport } from '../../db/runComparisons';
import { SPACE } from '../../theme';
import { Button } from '../common';
import { ExportSheet } from '../export/ExportSheet';
import { DeleteRun } from './DeleteRun';

export function RunActions({ run, canCompare }: Pick<RunReport, 'run'> & { canCompare: boolean }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <View style={styles.actions}>
      {canCompare && (
        <Button
          kind="secondary"
          icon="git-compare-outline"
          label={t('run.actions.compare')}
          onPress={() => navigate('CompareRuns', { runId: run.id })}
        />
      )}
      <Button
        kind="secondary"
        icon="create-outline"
        label={t('corrections.run.title')}
        onPress={() => navigate('CorrectRun', { runId: run.id })}
      />
      <Button
        kind="secondary"
        icon="download-outline"
        label={t('run.actions.export')}
        onPress={() => setIsExporting(true)}
      />
      <DeleteRun run={run} />
      {isExporting && (
        <ExportSheet
          subject={{ runId: run.id }}
          fileStem={`${run.dayKey}-run-${run.numberInDay}`}
          onClose={() => setIsExporting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACE.md, marginTop: SPACE.sm } });
