import { useTranslation } from 'react-i18next';
import { shortResortName } from '../../i18n/shortResortName';

const MOST_RESORTS_NAMED = 2;

/** Where a day was ridden, in a few words. */
export function useResortNames(): (resortNames: readonly string[]) => string {
  const { t } = useTranslation();
  return (names) =>
    names.length > MOST_RESORTS_NAMED
      ? t('cards.resortCount', { count: names.length })
      : names.map(shortResortName).join(', ') || t('common.unknownArea');
}
