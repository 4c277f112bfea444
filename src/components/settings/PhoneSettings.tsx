import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { APP_VERSION } from '../../config/about';
import { Card, Section } from '../common';
import { LinkRow } from './LinkRow';

export function PhoneSettings(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Section title={t('about.section')}>
      <Card>
        <LinkRow
          title={t('mountain.stored.title')}
          hint={t('mountain.stored.link')}
          onPress={() => navigate('StoredResorts')}
        />
        <LinkRow title={t('pocketTest.title')} hint={t('pocketTest.link')} onPress={() => navigate('PocketTest')} />
        <LinkRow
          title={t('about.title')}
          hint={t('settings.version', { version: APP_VERSION })}
          onPress={() => navigate('About')}
        />
      </Card>
    </Section>
  );
}
