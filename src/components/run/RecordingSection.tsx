import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { SyncBadge } from '../account/SyncBadge';
import { Card, Section, Text } from '../common';
import type { RunViewProps } from './types';
import { useSkippedTurnsText } from './useSkippedTurnsText';

/** How the run was measured, and where it is stored. */
export function RecordingSection({ run }: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { motionRateHz, altitudeSource, skippedTurns } = run.quality;
  const sentences = [
    t('run.recording.counted', { count: run.turnCount }),
    ...useSkippedTurnsText(skippedTurns),
    ...(motionRateHz === null ? [] : [t('run.recording.motion', { rate: number(motionRateHz) })]),
    t(`run.recording.${altitudeSource}`),
    t('run.recording.version', { version: run.algorithmVersion }),
  ];
  return (
    <Section title={t('run.recording.title')}>
      <Card>
        <SyncBadge run={run} />
        <Text variant="caption" tone="inkSoft">
          {sentences.join(' ')}
        </Text>
      </Card>
    </Section>
  );
}
