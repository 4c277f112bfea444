import { EQUIPMENT, STANCES, unitsSchema } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { editProfile } from '../../app/cloud';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { useSettings, type Settings } from '../../stores/settings';
import { Card, PickerField, Section, SwitchField } from '../common';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function RidingSettings(): ReactElement {
  const { t } = useTranslation();
  const { equipment, stance, speaksResults } = useSettings();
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
        <SwitchField
          label={t('coach.lift.speak.label')}
          hint={t('coach.lift.speak.hint')}
          value={speaksResults}
          onChange={(value) => useSettings.setState({ speaksResults: value })}
        />
      </Card>
    </Section>
  );
}

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { units, appearance, language } = useSettings();
  return (
    <Section title={t('settings.display')}>
      <Card>
        <PickerField<Settings['language']>
          label={t('settings.language.label')}
          choices={[
            { value: 'system', label: t('settings.language.system') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={language}
          onChange={(value) => useSettings.setState({ language: value })}
        />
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
