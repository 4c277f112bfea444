import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { Card, Section, Text } from '../common';
import type { RunViewProps } from './types';
import { useAverageRows } from './useAverageRows';
import { VersusNames, VersusRows } from './VersusRows';

export function SidesSection({ analysis: { sides, sideVerdict: verdict } }: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { side } = useTurnFormats();
  const averageRows = useAverageRows();
  const names = [side('left'), side('right')] as const;
  return (
    <Section title={t('run.sides.title', { first: names[0], second: side('right', 'sideInSentence') })}>
      <Card>
        {verdict && (
          <Text variant="heading">
            {verdict === 'even'
              ? t('run.sides.even')
              : t('run.sides.stronger', {
                  side: side(verdict.stronger, 'sideInSentence'),
                  lead: number(verdict.leadPoints, 1),
                })}
          </Text>
        )}
        <VersusNames names={names} />
        <VersusRows
          names={names}
          tones={['inkSoft', 'inkSoft']}
          subjects={[sides.left, sides.right]}
          rows={[...averageRows, { label: t('common.turns'), read: (turns) => turns.count, format: number }]}
        />
      </Card>
    </Section>
  );
}
