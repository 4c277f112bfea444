import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Practice } from '../../db/dayTimeline';
import { Text } from '../common';

/** Under totals that leave practice out, so that a beginner sees the laps being kept. */
export function PracticeLine({ practice }: { practice: Practice }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="label" testID="practice-line">
      {t('day.practice.count', { count: practice.descentCount })}
    </Text>
  );
}
