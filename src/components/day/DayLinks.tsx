import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import type { WholeDay } from '../../hooks/useWholeDay';
import type { StackRoutes } from '../../app/routes';
import { Button } from '../common';

/** The way to the other side of midnight, for a session that crossed it. */
export function DayLinks({ day }: { day: WholeDay }): ReactElement[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  return day.timeline.linkedDayKeys.map((dayKey) => (
    <Button
      key={dayKey}
      kind="bare"
      icon="moon-outline"
      label={t(dayKey < day.dayKey ? 'day.beganOn' : 'day.wentOn', { day: formats.shortDay(dayKey) })}
      onPress={() => navigation.replace('DaySummary', { dayKey })}
    />
  ));
}
