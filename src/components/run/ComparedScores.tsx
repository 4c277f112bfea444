import { leadOver, type WindowAnalysis } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RunWithDetail } from '../../db/runs';
import { useFormats } from '../../hooks/useFormats';
import { useRunName } from '../../hooks/useRunName';
import { shortResortName } from '../../i18n/shortResortName';
import { SPACE } from '../../theme';
import { Card, Text } from '../common';

export interface ComparedRun {
  run: RunWithDetail;
  best: WindowAnalysis | null;
  /** "This run", or what the other is to it. */
  role: string;
}

function Score({ run, role, isSecond }: ComparedRun & { isSecond?: boolean }): ReactElement {
  const formats = useFormats();
  const runName = useRunName();
  const align = isSecond && styles.second;
  return (
    <View style={styles.column} accessible testID={isSecond ? 'compared-other' : 'compared-run'}>
      <Text variant="caption" tone="inkSoft" isTight style={align}>
        {role}
      </Text>
      <Text variant="figureLarge" tone={isSecond ? 'ink' : 'brandInk'} style={align}>
        {formats.gRank(run.gRank)}
      </Text>
      <Text variant="label" numberOfLines={2} style={align}>
        {runName(run)}
      </Text>
      <Text variant="caption" tone="inkSoft" style={align}>
        {formats.day(run.dayKey)}
      </Text>
      {run.resortName ? (
        <Text variant="caption" tone="inkSoft" numberOfLines={2} style={align}>
          {shortResortName(run.resortName)}
        </Text>
      ) : null}
    </View>
  );
}

function Verdict({ first, second }: Record<'first' | 'second', WindowAnalysis>): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormats();
  const lead = leadOver(first.breakdown, second.breakdown);
  const key = lead === null ? 'level' : lead.points > 0 ? 'ahead' : 'behind';
  return (
    <Text variant="title" testID="compare-verdict">
      {t(`run.compare.${key}`, {
        points: lead && number(Math.abs(lead.points), 1),
        part: lead && t(`run.compare.part.${lead.mostlyFrom}`),
      })}
    </Text>
  );
}

/** The two G-Ranks, and what parts them. */
export function ComparedScores({ first, second }: Record<'first' | 'second', ComparedRun>): ReactElement {
  return (
    <>
      {first.best && second.best && <Verdict first={first.best} second={second.best} />}
      <Card style={styles.columns}>
        <Score {...first} />
        <Score {...second} isSecond />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
  second: { textAlign: 'right' },
});
