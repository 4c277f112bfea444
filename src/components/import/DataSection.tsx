import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '../common';
import { LinkRow } from '../settings/LinkRow';

/** For Settings. */
export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Section title={t('files.section')}>
      <Card>
        <LinkRow title={t('files.import.title')} hint={t('files.import.hint')} onPress={() => navigate('Import')} />
      </Card>
    </Section>
  );
}
