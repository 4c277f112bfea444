import { EQUIPMENT, STANCES, type Equipment, type Gear } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { setDayGear } from '../../db/dayEdits';
import { useAction } from '../../hooks/useAction';
import type { WholeDay } from '../../hooks/useWholeDay';
import { useSettings } from '../../stores/settings';
import { Card, Failure, PickerField } from '../common';

export function DayGear({ day: { dayKey, timeline } }: { day: WholeDay }): ReactElement {
  const { t } = useTranslation();
  const usualStance = useSettings((settings) => settings.stance);
  const { equipment } = timeline;
  const stance = timeline.stance ?? usualStance;
  const saving = useAction((gear: Gear) => appDatabase.write((db) => setDayGear(db, dayKey, gear)));
  return (
    <Card>
      <PickerField<Equipment | ''>
        label={t('corrections.day.gear')}
        choices={[
          ...(equipment ? [] : [{ value: '' as const, label: t('corrections.day.gearUnknown') }]),
          ...EQUIPMENT.map((value) => ({ value, label: t(`settings.equipment.${value}`) })),
        ]}
        value={equipment ?? ''}
        onChange={(value) => value && saving.run({ equipment: value, stance })}
      />
      {equipment === 'snowboard' && (
        <PickerField
          label={t('settings.stance.label')}
          choices={STANCES.map((value) => ({ value, label: t(`settings.stance.${value}`) }))}
          value={stance}
          onChange={(value) => saving.run({ equipment, stance: value })}
        />
      )}
      <Failure message={saving.failure} />
    </Card>
  );
}
