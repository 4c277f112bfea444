import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import type { WholeDay } from '../../hooks/useWholeDay';
import { NO_VALUE } from '../../i18n/formats';
import type { SessionStatus } from '../../recorder/types';
import { SPACE } from '../../theme';
import { Card, Icon, StatGrid, Text } from '../common';
import { PracticeLine } from './PracticeLine';

interface LiveFiguresProps {
  session: SessionStatus;
  /** Undefined until it has loaded. */
  today: WholeDay | undefined;
}

/** The elapsed time, under the session's state and over the day's figures. */
export function LiveFigures({ session, today }: LiveFiguresProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const isPaused = session.state !== 'recording';
  const tone = isPaused ? 'caution' : 'brandInk';
  const elapsed = formats.elapsed(session.elapsedMs);
  const speed = session.speedMps === null ? { value: NO_VALUE } : formats.speed(session.speedMps);
  const earlier = (today?.runs ?? []).filter(({ sessionId }) => sessionId !== session.id);
  const runCount = earlier.length + session.runCount;
  const distanceM = sum(earlier, (run) => run.distanceM) + session.distanceM;
  const verticalM = sum(earlier, (run) => run.verticalM) + session.verticalM;
  return (
    <Card>
      <View>
        <View style={styles.state}>
          <Icon name={isPaused ? 'pause' : 'ellipse'} size={12} tone={tone} />
          <Text variant="section" tone={tone} testID="recording-state">
            {t(`record.state.${isPaused ? 'paused' : 'recording'}`)}
          </Text>
        </View>
        <Text
          variant="hero"
          tone={isPaused ? 'inkSoft' : 'ink'}
          aria-label={t('record.elapsed', { elapsed })}
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="elapsed"
        >
          {elapsed}
        </Text>
      </View>
      <StatGrid
        columns={2}
        stats={[
          { label: t('common.runsLabel', { count: runCount }), value: formats.number(runCount), testID: 'live-runs' },
          { label: t('record.speed'), ...speed, testID: 'live-speed' },
          { label: t('common.distance'), ...formats.distance(distanceM), testID: 'live-distance' },
          { label: t('common.vertical'), ...formats.vertical(verticalM), testID: 'live-vertical' },
        ]}
      />
      {today?.timeline.practice && <PracticeLine practice={today.timeline.practice} />}
    </Card>
  );
}

const styles = StyleSheet.create({ state: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm } });
