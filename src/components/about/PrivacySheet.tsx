import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OPERATOR_CONTACT } from '../../config/about';
import { Section, Sheet, Text } from '../common';

const TOPICS = ['phone', 'resorts', 'account', 'boards', 'files', 'crashes', 'deleting'] as const;

/** The short form of docs/privacy.md. */
export function PrivacySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('about.privacy.title')} onClose={onClose}>
      <Text variant="label">{t('about.privacy.summary')}</Text>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`about.privacy.${topic}.title`)}>
          <Text>{t(`about.privacy.${topic}.body`)}</Text>
        </Section>
      ))}
      {OPERATOR_CONTACT ? (
        <Section title={t('about.contact')}>
          <Text selectable>{OPERATOR_CONTACT}</Text>
        </Section>
      ) : null}
    </Sheet>
  );
}
