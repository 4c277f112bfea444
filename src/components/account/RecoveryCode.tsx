import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmRecoveryCode } from '../../app/cloud';
import { showToast } from '../../stores/toasts';
import { Button, Card, Text } from '../common';

/** The only time that the code is shown, so going back waits until the rider says that it is saved. */
export function RecoveryCode({ code, onSaved }: { code: string; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  usePreventRemove(!isSaved, () => showToast(t('account.recovery.saveFirst')));
  // Only once the guard above has been lifted, since `onSaved` may leave the screen.
  const goOn = useEffectEvent(() => void confirmRecoveryCode().then(onSaved));
  useEffect(() => {
    if (isSaved) goOn();
  }, [isSaved]);
  return (
    <>
      <Text tone="inkSoft">{t('account.recovery.body')}</Text>
      <Card>
        <Text variant="title" centered selectable testID="recovery-code">
          {code}
        </Text>
      </Card>
      <Text variant="caption" tone="inkSoft">
        {t('account.recovery.hint')}
      </Text>
      <Button label={t('account.recovery.saved')} onPress={() => setIsSaved(true)} />
    </>
  );
}
