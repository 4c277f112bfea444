import { AGE_GROUPS, BOARD_METRICS, type AgeGroup, type BoardQuery } from '@ski/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { shortResortName } from '../../i18n/shortResortName';
import { SPACE } from '../../theme';
import { PickerFace, PickerField, Segmented, Text, Touchable } from '../common';
import { offeredPeriods, RECENT_PERIODS } from '../../services/boardRules';
import { ResortSheet } from './ResortSheet';

const METRIC_LABELS = { grank: 'common.gRank', distance: 'common.distance', vertical: 'common.vertical' } as const;

/** A board's query, with what is needed to show it. */
export type BoardChoice = BoardQuery & { resortName?: string };

interface BoardFiltersProps {
  choice: BoardChoice;
  /** Any time of today. */
  now: number;
  onChange: (change: Partial<BoardChoice>) => void;
}

function PeriodChip({
  periodKey,
  now,
  onChange,
}: Omit<BoardFiltersProps, 'choice'> & { periodKey: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const choices = useMemo(
    () =>
      offeredPeriods(now).map(({ period, periodKey: value }, place) => {
        if (place < RECENT_PERIODS.length)
          return { period, value, label: t(`boards.filters.${RECENT_PERIODS[place]}`) };
        return { period, value, label: period === 'day' ? formats.day(value) : t('boards.filters.season', { value }) };
      }),
    [now, formats, t],
  );
  return (
    <PickerField
      isChip
      label={t('boards.filters.period')}
      choices={choices}
      value={periodKey}
      onChange={(value) =>
        onChange({ periodKey: value, period: choices.find((choice) => choice.value === value)?.period })
      }
    />
  );
}

export function BoardFilters({ choice, now, onChange }: BoardFiltersProps): ReactElement {
  const { metric, periodKey, resortName, country, ageGroup } = choice;
  const { t } = useTranslation();
  const formats = useFormats();
  const [isChoosingResort, setIsChoosingResort] = useState(false);
  const shownResort = resortName ? shortResortName(resortName) : t('boards.filters.allResorts');
  return (
    <View style={styles.frame}>
      <Segmented
        label={t('boards.rankedBy')}
        choices={BOARD_METRICS.map((value) => ({ value, label: t(METRIC_LABELS[value]) }))}
        value={metric}
        onChange={(value) => onChange({ metric: value })}
      />
      <View style={styles.chips}>
        <PeriodChip periodKey={periodKey} now={now} onChange={onChange} />
        <Touchable
          aria-label={t('boards.filters.resortLabel', { resort: shownResort })}
          onPress={() => setIsChoosingResort(true)}
          style={styles.chip}
          testID="resort-filter"
        >
          <PickerFace isChip isActive={resortName !== undefined} text={shownResort} />
        </Touchable>
        <PickerField
          isChip
          isActive={country !== undefined}
          label={t('boards.filters.country')}
          choices={[{ value: '', label: t('boards.filters.allCountries') }, ...formats.countries()]}
          value={country ?? ''}
          onChange={(value) => onChange({ country: value || undefined })}
        />
        <PickerField<AgeGroup | ''>
          isChip
          isActive={ageGroup !== undefined}
          label={t('boards.filters.ageGroup')}
          choices={[
            { value: '', label: t('boards.filters.allAges') },
            ...AGE_GROUPS.map((value) => ({ value, label: t(`boards.filters.ages.${value}`) })),
          ]}
          value={ageGroup ?? ''}
          onChange={(value) => onChange({ ageGroup: value || undefined })}
        />
      </View>
      <Text variant="caption" tone="inkSoft">
        {t(`boards.ranks.${metric}`)}
      </Text>
      {isChoosingResort && (
        <ResortSheet
          onClose={() => setIsChoosingResort(false)}
          onChoose={(resort) => {
            setIsChoosingResort(false);
            onChange({ resortId: resort?.id, resortName: resort?.name });
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: { flexShrink: 1 },
});
