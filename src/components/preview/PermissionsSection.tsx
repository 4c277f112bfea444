import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, Section } from '../common';
import type { Permissions } from '../../device/types';
import { usePreview } from '../../preview/store';
import { changeSystemSetting, currentPermissions } from '../../preview/systemSettings';

const KINDS = ['location', 'motion', 'notifications'] as const;
const STATES = ['granted', 'denied', 'undetermined'] as const;
const LOCATION_STATES = ['granted', 'whileInUse', 'approximate', 'denied', 'undetermined'] as const;

export function PermissionsSection(): ReactElement {
  const { t } = useTranslation();
  const permissions = usePreview((state) => state.permissions) ?? currentPermissions();
  return (
    <Section title={t('preview.permissions.title')}>
      {KINDS.map((kind) => (
        <PickerField<Permissions['location']>
          key={kind}
          testID={`permission-${kind}`}
          label={t(`preview.permissions.${kind}`)}
          choices={(kind === 'location' ? LOCATION_STATES : STATES).map((state) => ({
            value: state,
            label: t(`preview.permissions.${kind === 'location' && state === 'granted' ? 'always' : state}`),
          }))}
          value={permissions[kind]}
          onChange={(state) => changeSystemSetting({ permissions: { ...permissions, [kind]: state } })}
        />
      ))}
    </Section>
  );
}
