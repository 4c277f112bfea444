import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { Text } from '../common';

/** The one huge figure of a day or a season. */
export function BestGRank({ gRank, testID }: { gRank: number | null; testID: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View accessible>
      <Text variant="section" tone="inkSoft" isTight>
        {t('common.bestGRank')}
      </Text>
      <Text variant="hero" tone={gRank === null ? 'inkSoft' : 'ink'} testID={testID}>
        {formats.gRank(gRank)}
      </Text>
    </View>
  );
}
