import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, Section, Segmented, Sheet, Text } from '../common';
import { PermissionsSection } from './PermissionsSection';
import { SeasonSection } from './SeasonSection';
import { SourceSection } from './SourceSection';
import { BATTERY_LEVELS, SPEEDS, usePreview, type PreviewState } from '../../preview/store';
import { changeSystemSetting } from '../../preview/systemSettings';

const BATTERIES = Object.keys(BATTERY_LEVELS) as PreviewState['battery'][];

export function PreviewSheet(): ReactElement {
  const { t } = useTranslation();
  const speed = usePreview((state) => state.speed);
  const battery = usePreview((state) => state.battery);
  return (
    <Sheet title={t('preview.title')} onClose={() => usePreview.setState({ isSheetOpen: false })}>
      <Text tone="inkSoft">{t('preview.about')}</Text>
      <SourceSection />
      <Section title={t('preview.speed.title')}>
        <Segmented
          label={t('preview.speed.title')}
          choices={SPEEDS.map((value) => ({ value, label: t(`preview.speed.${value}`) }))}
          value={speed}
          onChange={(value) => usePreview.setState({ speed: value })}
        />
      </Section>
      <SeasonSection />
      <PermissionsSection />
      <PickerField
        testID="battery"
        label={t('preview.battery.title')}
        choices={BATTERIES.map((value) => ({ value, label: t(`preview.battery.${value}`) }))}
        value={battery}
        onChange={(value) => changeSystemSetting({ battery: value })}
      />
    </Sheet>
  );
}
