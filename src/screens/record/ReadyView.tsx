import type { Fix } from '@ski/engine';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Loaded, Text } from '../../components/common';
import { PermissionGate } from '../../components/onboarding/PermissionCard';
import { GpsPill, PillRow } from '../../components/record/Pills';
import { RescoredNotice } from '../../components/record/RescoredNotice';
import { Ridge } from '../../components/record/Ridge';
import { StartDisc } from '../../components/record/StartDisc';
import { TodayCard } from '../../components/record/TodayCard';
import type { Commands } from '../../components/record/useCommands';
import { NewerDatabaseError } from '../../db/migrate';
import type { WholeDay } from '../../hooks/useWholeDay';
import { SPACE, useHasLargeText } from '../../theme';

export interface HomeViewProps {
  dayKey: string;
  today: UseQueryResult<WholeDay>;
  fix: Fix | null;
  commands: Commands;
}

/** Home before Start. */
export function ReadyView({ today, fix, commands }: HomeViewProps): ReactElement {
  const { t } = useTranslation();
  // Large text makes the totals tall enough to push Start out of view, so they then come after it.
  const isStartFirst = useHasLargeText();
  const totals = <RescoredNotice inPlaceOf={<Loaded query={today}>{(day) => <TodayCard day={day} />}</Loaded>} />;
  // Nothing can be recorded until the app is updated, which the message says.
  if (today.error instanceof NewerDatabaseError) return totals;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PermissionGate belowCard={<View style={styles.lastTotals}>{totals}</View>}>
        <PillRow>
          <GpsPill fix={fix} />
        </PillRow>
        {!isStartFirst && totals}
        <View style={styles.stage}>
          <View style={styles.ridge}>
            <Ridge />
          </View>
          <StartDisc isBusy={commands.isStarting} onPress={commands.start} />
        </View>
        <Text variant="caption" tone="inkSoft" centered style={styles.hint}>
          {t('record.startHint')}
        </Text>
        {isStartFirst && <View style={styles.lastTotals}>{totals}</View>}
      </PermissionGate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  lastTotals: { paddingBottom: SPACE.md },
  stage: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: SPACE.lg },
  ridge: { position: 'absolute', top: 0, bottom: SPACE.xxl, left: -SPACE.gutter, right: -SPACE.gutter },
  hint: { paddingVertical: SPACE.md },
});
