import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { PickerField } from '../common';

interface CountryFieldProps {
  value: string | null;
  onChange: (country: string | null) => void;
}

export function CountryField({ value, onChange }: CountryFieldProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <PickerField
      label={t('settings.country')}
      choices={[{ value: '', label: t('settings.noCountry') }, ...formats.countries()]}
      value={value ?? ''}
      onChange={(code) => onChange(code || null)}
    />
  );
}
