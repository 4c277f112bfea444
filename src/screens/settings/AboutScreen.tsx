import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacySheet } from '../../components/about/PrivacySheet';
import { Card, Screen, Section, Sheet, Text } from '../../components/common';
import { LinkRow } from '../../components/settings/LinkRow';
import { APP_VERSION, LICENCES, OPERATOR_CONTACT, type Licence } from '../../config/about';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <Screen title={t('about.title')}>
      <Text variant="title" testID="app-version">
        {t('settings.version', { version: APP_VERSION })}
      </Text>
      <Card>
        <LinkRow
          title={t('about.privacy.title')}
          hint={t('about.privacy.summary')}
          onPress={() => setIsPrivacyOpen(true)}
        />
      </Card>
      {OPERATOR_CONTACT ? (
        <Section title={t('about.contact')}>
          <Text variant="label" selectable>
            {OPERATOR_CONTACT}
          </Text>
          <Text tone="inkSoft">{t('about.contactHint')}</Text>
        </Section>
      ) : null}
      <Section title={t('about.mapData.title')}>
        <Text selectable>{t('about.mapData.credit')}</Text>
      </Section>
      <Section title={t('about.licences.title')}>
        <Card>
          {LICENCES.map((licence) => (
            <LinkRow
              key={licence.name}
              title={licence.name}
              hint={t('about.licences.count', { count: licence.libraries.length })}
              onPress={() => setOpenLicence(licence)}
            />
          ))}
        </Card>
      </Section>
      {isPrivacyOpen && <PrivacySheet onClose={() => setIsPrivacyOpen(false)} />}
      {openLicence && (
        <Sheet title={openLicence.name} onClose={() => setOpenLicence(null)}>
          <Text variant="caption">{openLicence.libraries.join('\n')}</Text>
          <Text variant="caption" tone="inkSoft">
            {openLicence.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
