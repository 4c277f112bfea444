import { useTranslation } from 'react-i18next';

/** Such as 3 or 12a, which would read as a count beside other figures. */
const SIGN_NUMBER = /^\d+\s?[a-z]?$/i;

/** What a piste is called, from its name on the map. */
export function usePisteName(): (name: string | null) => string {
  const { t } = useTranslation();
  return (name) => {
    if (name === null) return t('mountain.unnamedPiste');
    return SIGN_NUMBER.test(name) ? t('mountain.numberedPiste', { number: name }) : name;
  };
}
