import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COUNTRIES } from '../../i18n/countries';
import { PickerField } from '../common';

interface CountryFieldProps {
  value: string | null;
  onChange: (country: string | null) => void;
}

export function CountryField({ value, onChange }: CountryFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PickerField
      label={t('settings.country')}
      choices={[{ value: '', label: t('settings.noCountry') }, ...COUNTRIES]}
      value={value ?? ''}
      onChange={(code) => onChange(code || null)}
    />
  );
}
