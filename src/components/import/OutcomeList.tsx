import { FlashList } from '@shopify/flash-list';
import { descending } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useImport } from '../../app/importStore';
import { useFormats } from '../../hooks/useFormats';
import type { Outcome } from '../../services/import/outcomes';
import { Card, StatGrid, Text } from '../common';
import { listStyles } from '../day/listStyles';
import { OutcomeRow } from './OutcomeRow';

/** Refusals come first, since they may need the rider's help and a season's days would hide them. */
const GROUPS = ['refused', 'added', 'skipped'] as const;

const groupOf = ({ kind }: Outcome): (typeof GROUPS)[number] => (kind === 'restored' ? 'added' : kind);

const dayKeyOf = (outcome: Outcome): string => ('dayKey' in outcome && outcome.dayKey) || '';
const newestFirst = (a: Outcome, b: Outcome): number => descending(dayKeyOf(a), dayKeyOf(b));

export function OutcomeList(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { outcomes, files, wasCancelled } = useImport();
  const inGroup = (group: (typeof GROUPS)[number]): Outcome[] => outcomes.filter((each) => groupOf(each) === group);
  const stats = (['added', 'skipped', 'refused'] as const).map((group) => ({
    label: t(`files.import.${group}Title`),
    value: formats.number(inGroup(group).length),
    testID: `import-${group}-count`,
  }));
  return (
    <FlashList
      data={GROUPS.flatMap((group) => inGroup(group).sort(newestFirst))}
      renderItem={({ item }) => <OutcomeRow outcome={item} fileName={files[item.fileIndex].name} />}
      contentContainerStyle={listStyles.content}
      ListHeaderComponent={
        <View style={listStyles.header}>
          <Card role="status">
            <StatGrid columns={3} stats={stats} />
            {wasCancelled && <Text tone="inkSoft">{t('files.import.cancelled')}</Text>}
          </Card>
        </View>
      }
    />
  );
}
