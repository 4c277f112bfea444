import type { PisteRecord, RunPiste } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPisteRecords } from '../../db/pisteRecords';
import type { Run } from '../../db/schema';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useFormats } from '../../hooks/useFormats';
import { usePisteName } from '../../hooks/usePisteName';
import { SPACE } from '../../theme';
import { Card, Loaded, Text } from '../common';
import { PisteMark } from './PisteMark';

interface RecordTableProps {
  title: string;
  records: PisteRecord[];
  nameOf(piste: RunPiste): string;
  testID: string;
}

function RecordTable({ title, records, nameOf, testID }: RecordTableProps): ReactElement | null {
  const { t } = useTranslation();
  const { gRank } = useFormats();
  if (records.length === 0) return null;
  return (
    <>
      <View style={styles.row}>
        <Text variant="section" tone="inkSoft" role="heading" style={styles.words}>
          {title}
        </Text>
        {(['best', 'typical'] as const).map((column) => (
          <Text key={column} variant="caption" tone="inkSoft" isTight aria-hidden style={styles.figure}>
            {t(`mountain.records.${column}`)}
          </Text>
        ))}
      </View>
      {records.map(({ piste, runCount, best, typical }, index) => {
        const words = { name: nameOf(piste), count: runCount, best: gRank(best), typical: gRank(typical) };
        return (
          <View
            key={index}
            style={styles.row}
            accessible
            aria-label={t('mountain.records.spoken', words)}
            testID={testID}
          >
            <PisteMark piste={piste} />
            <View style={styles.words}>
              <Text variant="label">{words.name}</Text>
              <Text variant="caption" tone="inkSoft">
                {t('common.runCount', { count: runCount })}
              </Text>
            </View>
            {[words.best, words.typical].map((figure, column) => (
              <Text key={column} variant="figureSmall" isTight style={styles.figure}>
                {figure}
              </Text>
            ))}
          </View>
        );
      })}
    </>
  );
}

/** The rider's best and typical G-Rank on the pistes of a run's resort, and on each difficulty. */
export function PisteRecordsCard({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const pisteName = usePisteName();
  const query = useDbQuery(['pisteRecords', run.resortId, run.pistes], (db) => getPisteRecords(db, run));
  return (
    <Loaded query={query}>
      {({ byPiste, byDifficulty }) =>
        byPiste.length + byDifficulty.length > 0 && (
          <Card>
            <RecordTable
              title={t('mountain.records.byPiste')}
              records={byPiste}
              nameOf={({ name }) => pisteName(name)}
              testID="piste-record"
            />
            <RecordTable
              title={t('mountain.records.byDifficulty')}
              records={byDifficulty}
              nameOf={({ difficulty }) => t(`mountain.difficulty.${difficulty ?? 'ungraded'}`)}
              testID="difficulty-record"
            />
            <Text variant="caption" tone="inkSoft">
              {t('mountain.records.note')}
            </Text>
          </Card>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
  figure: { minWidth: 46, textAlign: 'right' },
});
