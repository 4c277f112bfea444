import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasMotion } from '../../db/days';
import { useFormats } from '../../hooks/useFormats';
import { SPACE } from '../../theme';
import { SyncBadge } from '../account/SyncBadge';
import { Text } from '../common';
import { Disclosure } from './Disclosure';
import type { RunViewProps } from './types';
import { useSkippedTurnsText } from './useSkippedTurnsText';

/** How the run was measured, and where it is stored. */
export function RecordingSection({ run }: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { motionRateHz, altitudeSource, skippedTurns } = run.quality;
  const sentences = [
    ...(hasMotion(run.quality) ? [t('run.recording.counted', { count: run.turnCount })] : []),
    ...useSkippedTurnsText(skippedTurns),
    ...(motionRateHz === null ? [] : [t('run.recording.motion', { rate: number(motionRateHz) })]),
    t(`run.recording.${altitudeSource}`),
    t('run.recording.version', { version: run.algorithmVersion }),
  ];
  return (
    <>
      <Disclosure icon="hardware-chip-outline" title={t('run.recording.title')}>
        <Text tone="inkSoft">{sentences.join(' ')}</Text>
      </Disclosure>
      <View style={styles.badge}>
        <SyncBadge run={run} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACE.md } });
