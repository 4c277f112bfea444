import { EQUIPMENT, STANCES, unitsSchema } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editProfile } from '../../app/cloud';
import { useSettings } from '../../stores/settings';
import { Card, PickerField, Section } from '../common';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function RidingSettings(): ReactElement {
  const { t } = useTranslation();
  const { equipment, stance } = useSettings();
  return (
    <Section title={t('settings.riding')}>
      <Card>
        <PickerField
          label={t('settings.equipment.label')}
          choices={EQUIPMENT.map((value) => ({ value, label: t(`settings.equipment.${value}`) }))}
          value={equipment}
          onChange={(value) => editProfile({ equipment: value })}
        />
        {equipment === 'snowboard' && (
          <PickerField
            label={t('settings.stance.label')}
            hint={t('settings.stance.hint')}
            choices={STANCES.map((value) => ({ value, label: t(`settings.stance.${value}`) }))}
            value={stance}
            onChange={(value) => editProfile({ stance: value })}
          />
        )}
      </Card>
    </Section>
  );
}

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { units, appearance } = useSettings();
  return (
    <Section title={t('settings.display')}>
      <Card>
        <PickerField
          label={t('settings.units.label')}
          choices={unitsSchema.options.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={units}
          onChange={(value) => editProfile({ units: value })}
        />
        <PickerField
          label={t('settings.appearance.label')}
          choices={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
          value={appearance}
          onChange={(value) => useSettings.setState({ appearance: value })}
        />
      </Card>
    </Section>
  );
}
