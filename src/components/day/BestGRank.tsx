import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { LeadFigure } from './LeadFigure';

export function BestGRank({ gRank, testID }: { gRank: number | null; testID: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return <LeadFigure label={t('common.bestGRank')} value={formats.gRank(gRank)} testID={testID} />;
}
