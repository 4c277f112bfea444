import { LOW_RATE_HZ, type Fix } from '@ski/engine';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { gpsGrade } from '../../services/gpsGrade';
import { RADIUS, SPACE, themedStyles, type Palette } from '../../theme';
import { Icon, Text, type IconName } from '../common';

const GPS_TONES = { searching: 'inkSoft', unknown: 'good', good: 'good', fair: 'caution', poor: 'bad' } as const;

interface PillProps {
  icon: IconName;
  tone: keyof Palette;
  label: string;
  testID: string;
}

function Pill({ icon, tone, label, testID }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" style={styles.label} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

export function PillRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

export function GpsPill({ fix }: { fix: Fix | null }): ReactElement {
  const { t } = useTranslation();
  const grade = gpsGrade(fix);
  const label = t(`record.gps.${grade}`, { accuracy: useFormats().vertical(fix?.hAccM ?? 0).text });
  return <Pill icon={fix ? 'navigate' : 'navigate-outline'} tone={GPS_TONES[grade]} label={label} testID="gps" />;
}

/** Shown only while motion is missing or arrives too slowly. */
export function MotionPill({ rateHz }: { rateHz: number | null }): ReactElement | null {
  const { t } = useTranslation();
  const { number } = useFormats();
  if (rateHz === null || rateHz >= LOW_RATE_HZ) return null;
  const label = t(rateHz === 0 ? 'record.motion.none' : 'record.motion.rate', { rate: number(rateHz) });
  return <Pill icon="pulse" tone={rateHz === 0 ? 'bad' : 'caution'} label={label} testID="motion" />;
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.inset,
  },
  label: { fontVariant: ['tabular-nums'] },
}));
