import { useTranslation } from 'react-i18next';

/** Where a day was ridden, as text. */
export function useResortNames(): (resortNames: readonly string[]) => string {
  const { t } = useTranslation();
  return (resortNames) => resortNames.join(t('day.resortSeparator')) || t('common.unknownArea');
}
