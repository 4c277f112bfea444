import { G_FORCE_POINTS, RHYTHM_POINTS } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Card, Text } from '../common';
import { CardHeader } from './CardHeader';
import { HowGRankWorks } from './HowGRankWorks';
import type { WindowViewProps } from './types';

interface PartProps {
  label: string;
  value: string;
  /** Without them, the part has no meter. */
  meter?: { points: number; fullPoints: number };
  testID: string;
}

function Part({ label, value, meter, testID }: PartProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={[styles.part, { flexGrow: meter?.fullPoints ?? 0 }]}>
      <Text variant="caption" tone="inkSoft">
        {label}
      </Text>
      <View style={styles.figures}>
        <Text variant="figure" testID={testID}>
          {value}
        </Text>
        {meter && (
          <Text variant="caption" tone="inkSoft">
            {t('run.why.outOf', { points: meter.fullPoints })}
          </Text>
        )}
      </View>
      {meter && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(100 * Math.max(0, meter.points)) / meter.fullPoints}%` }]} />
        </View>
      )}
    </View>
  );
}

/** The three parts that add up to the G-Rank. */
export function WhyCard({ run, best: { breakdown } }: WindowViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formats = useFormats();
  const { gForce, rhythm, variation } = breakdown;
  const gRank = formats.gRank(run.gRank);
  const spoken = t('run.why.spoken', {
    gRank,
    gForce: formats.number(gForce, 1),
    gForceMax: G_FORCE_POINTS,
    rhythm: formats.number(rhythm, 1),
    rhythmMax: RHYTHM_POINTS,
    variation: formats.number(variation, 1),
  });
  return (
    <Card>
      <CardHeader title={t('run.why.title', { gRank })}>
        <HowGRankWorks />
      </CardHeader>
      <View style={styles.parts} accessible aria-label={spoken}>
        <Part
          testID="points-g-force"
          label={t('run.why.gForce')}
          value={formats.number(gForce, 1)}
          meter={{ points: gForce, fullPoints: G_FORCE_POINTS }}
        />
        <Part
          testID="points-rhythm"
          label={t('run.why.rhythm')}
          value={formats.delta(rhythm)}
          meter={{ points: rhythm, fullPoints: RHYTHM_POINTS }}
        />
        <Part testID="points-variation" label={t('run.why.variation')} value={formats.delta(-variation)} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md, rowGap: SPACE.sm, marginTop: -SPACE.xs },
  part: { gap: 2 },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  track: { height: 8, marginTop: 2, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: palette.raised },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: palette.brand },
}));
