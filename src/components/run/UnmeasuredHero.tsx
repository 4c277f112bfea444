import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { LeadFigure } from '../day/LeadFigure';
import type { RunViewProps } from './types';

/** A run whose turns could not be measured leads with its vertical, and says why it has no G-Rank. */
export function UnmeasuredHero({ run: { verticalM, quality, source } }: Pick<RunViewProps, 'run'>): ReactElement {
  const { t } = useTranslation();
  const vertical = useFormats().vertical(verticalM);
  const sensorFault = quality.noGRankReason === 'noGyroscope' ? 'noGyroscope' : 'noMotion';
  const note = t(`run.unmeasured.${source === 'imported' ? 'imported' : sensorFault}`);
  return <LeadFigure label={t('common.vertical')} {...vertical} note={note} testID="run-vertical" />;
}
