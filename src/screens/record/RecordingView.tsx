import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { StateMessage } from '../../components/common';
import { PermissionGate } from '../../components/onboarding/PermissionCard';
import { Controls } from '../../components/record/Controls';
import { LastRunToast } from '../../components/record/LastRunToast';
import { LiveFigures } from '../../components/record/LiveFigures';
import { GpsPill, MotionPill, PillRow } from '../../components/record/Pills';
import { TodayMap } from '../../components/record/TodayMap';
import { WarningCard } from '../../components/record/WarningCard';
import type { SessionStatus } from '../../recorder/types';
import { SPACE } from '../../theme';
import type { HomeViewProps } from './ReadyView';

/** Home while a session is open. */
export function RecordingView(props: HomeViewProps & { session: SessionStatus }): ReactElement {
  const { session, dayKey, today, fix, commands } = props;
  const { t } = useTranslation();
  const isPaused = session.state !== 'recording';
  const runs = today.data?.runs;
  // The permission card stands in for these, and for no other warning.
  const health = (
    <>
      <PillRow>
        <GpsPill fix={fix} />
        {!isPaused && <MotionPill rateHz={session.motionRateHz} />}
      </PillRow>
      {session.warnings.includes('permission') && <WarningCard warning="permission" />}
    </>
  );
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {isPaused && <PermissionGate>{health}</PermissionGate>}
        {session.warnings.map((warning) => warning !== 'permission' && <WarningCard key={warning} warning={warning} />)}
        {session.lastRun && <LastRunToast key={session.lastRun.id} run={session.lastRun} />}
        {!isPaused && health}
        <LiveFigures session={session} today={today.data} />
        {runs?.length ? (
          <TodayMap dayKey={dayKey} runs={runs} />
        ) : (
          <StateMessage
            icon={isPaused ? 'cafe-outline' : 'lock-closed-outline'}
            title={t(`record.hint.${isPaused ? 'paused' : 'recording'}.title`)}
            body={t(`record.hint.${isPaused ? 'paused' : 'recording'}.body`)}
          />
        )}
      </ScrollView>
      <Controls isPaused={isPaused} commands={commands} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
});
