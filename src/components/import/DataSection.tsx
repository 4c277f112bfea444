import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../common';
import { BackupSheet } from '../export/BackupSheet';
import { LinkRow } from '../settings/LinkRow';

/** For Settings. */
export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [isBackingUp, setIsBackingUp] = useState(false);
  return (
    <Section title={t('files.section')}>
      <Card>
        <LinkRow title={t('files.import.title')} hint={t('files.import.hint')} onPress={() => navigate('Import')} />
        <LinkRow title={t('files.backup.title')} hint={t('files.backup.hint')} onPress={() => setIsBackingUp(true)} />
      </Card>
      {isBackingUp && <BackupSheet onClose={() => setIsBackingUp(false)} />}
    </Section>
  );
}
