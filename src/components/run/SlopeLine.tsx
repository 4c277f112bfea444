import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSlopeStanding, type SlopeStanding } from '../../db/runComparisons';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import { SPACE, TYPE } from '../../theme';
import { Icon, Text } from '../common';
import type { RunViewProps } from './types';

function Visit({ visit, isVisitExact, againstUsual }: SlopeStanding): ReactElement {
  const { t } = useTranslation();
  const { delta } = useFormats();
  const visitText = isVisitExact
    ? t('run.slope.visit', { count: visit, ordinal: true })
    : t('run.slope.many', { count: visit - 1 });
  return (
    <>
      <Icon name="repeat" size={18} tone="inkSoft" />
      <Text variant="label" style={styles.words} testID="same-slope">
        {againstUsual === null ? visitText : t('run.slope.usual', { visit: visitText, points: delta(againstUsual) })}
      </Text>
    </>
  );
}

/** The run against earlier ones down the same slope. The result does not wait for that search, so its line is kept free. */
export function SlopeLine({ run }: Pick<RunViewProps, 'run'>): ReactElement {
  const slope = useDbQuery(['slope', run.id, run.startedAt, run.gRank], (db) => getSlopeStanding(db, run)).data;
  return <View style={styles.line}>{slope && slope.visit > 1 && <Visit {...slope} />}</View>;
}

const styles = StyleSheet.create({
  line: {
    minHeight: TYPE.label.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginTop: -SPACE.md,
    marginBottom: -SPACE.sm,
  },
  words: { flex: 1 },
});
