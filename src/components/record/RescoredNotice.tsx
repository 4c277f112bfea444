import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRescoring } from '../../stores/rescoring';
import { Button, Card, Text } from '../common';

/** Says once that earlier runs have new figures. It takes another card's place until acknowledged, so Start stays in view. */
export function RescoredNotice({ inPlaceOf }: { inPlaceOf: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const { untoldCount, isCaughtUp } = useRescoring();
  if (untoldCount === 0 || !isCaughtUp) return inPlaceOf;
  return (
    <Card testID="rescored" aria-live="polite">
      <Text variant="label">{t('record.rescored.title', { count: untoldCount })}</Text>
      <Text variant="caption" tone="inkSoft">
        {t('record.rescored.body')}
      </Text>
      <Button
        kind="secondary"
        label={t('record.rescored.dismiss')}
        onPress={() => useRescoring.setState({ untoldCount: 0 })}
      />
    </Card>
  );
}
