import { sort } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen, Section, Text } from '../../components/common';
import { DayGear } from '../../components/corrections/DayGear';
import { DeleteDay } from '../../components/corrections/DeleteDay';
import { DescentRow } from '../../components/corrections/DescentRow';
import { useFormats } from '../../hooks/useFormats';
import { useWholeDay, type WholeDay } from '../../hooks/useWholeDay';
import type { ScreenProps } from '../../app/routes';

export function CorrectDayScreen({ route }: ScreenProps<'CorrectDay'>): ReactElement {
  const { dayKey } = route.params;
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useWholeDay(dayKey);

  function content(day: WholeDay): ReactElement {
    const { uncounted, dismissed, utcOffsetMin } = day.timeline;
    const descents = sort([...uncounted, ...dismissed], ({ startedAt }) => startedAt);
    return (
      <>
        <Section title={t('corrections.day.descents')}>
          <Text variant="caption" tone="inkSoft">
            {t(descents.length > 0 ? 'corrections.day.unranked' : 'corrections.day.noDescents')}
          </Text>
          {descents.map((descent) => (
            <DescentRow key={`${descent.sessionId} ${descent.startedAt}`} {...{ descent, utcOffsetMin }} />
          ))}
        </Section>
        <DayGear day={day} />
        <DeleteDay day={day} />
      </>
    );
  }

  return (
    <Screen title={t('corrections.day.title')} subtitle={formats.day(dayKey)}>
      <Loaded query={query}>{content}</Loaded>
    </Screen>
  );
}
