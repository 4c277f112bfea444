import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmRecoveryCode } from '../../app/cloud';
import { Button, Sheet, Text } from '../common';

interface MissingCodeSheetProps {
  onMakeCode: () => void;
  onClose: () => void;
}

/** For a recovery code that the server may have issued, and that the rider never confirmed. */
export function MissingCodeSheet({ onMakeCode, onClose }: MissingCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('account.missingCode.title')} onClose={onClose}>
      <Text tone="inkSoft">{t('account.missingCode.body')}</Text>
      <Button label={t('account.newCode.action')} onPress={onMakeCode} />
      <Button label={t('account.missingCode.haveIt')} kind="secondary" onPress={() => void confirmRecoveryCode()} />
      <Button label={t('account.missingCode.later')} kind="bare" onPress={onClose} />
    </Sheet>
  );
}
