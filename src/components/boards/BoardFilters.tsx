import { AGE_GROUPS, BOARD_METRICS, BOARD_PERIODS, COUNTRY_NAMES, type AgeGroup, type BoardQuery } from '@ski/contract';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { SPACE } from '../../theme';
import { PickerFace, PickerField, Segmented, Text, Touchable } from '../common';
import { periodKeys } from './boardRules';
import { ResortSheet } from './ResortSheet';

const METRIC_LABELS = { grank: 'common.gRank', distance: 'common.distance', vertical: 'common.vertical' } as const;
const COUNTRIES = Object.entries(COUNTRY_NAMES)
  .map(([value, label]) => ({ value, label }))
  .sort((a, b) => a.label.localeCompare(b.label));

/** A board's query, with what is needed to show it. */
export type BoardChoice = BoardQuery & { resortName?: string };

interface BoardFiltersProps {
  choice: BoardChoice;
  /** Any time of today. */
  now: number;
  onChange: (change: Partial<BoardChoice>) => void;
}

export function BoardFilters({ choice, now, onChange }: BoardFiltersProps): ReactElement {
  const { metric, period, periodKey, resortName, country, ageGroup } = choice;
  const { t } = useTranslation();
  const formats = useFormats();
  const [isChoosingResort, setIsChoosingResort] = useState(false);
  const shownResort = resortName ?? t('boards.filters.allResorts');
  const periodChoices = useMemo(
    () => periodKeys(period, now).map((value) => ({ value, label: period === 'day' ? formats.day(value) : value })),
    [period, now, formats],
  );
  return (
    <View style={styles.frame}>
      <Segmented
        label={t('boards.rankedBy')}
        choices={BOARD_METRICS.map((value) => ({ value, label: t(METRIC_LABELS[value]) }))}
        value={metric}
        onChange={(value) => onChange({ metric: value })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.chips}
      >
        <PickerField
          isChip
          label={t('boards.filters.period')}
          choices={BOARD_PERIODS.map((value) => ({ value, label: t(`boards.filters.periods.${value}`) }))}
          value={period}
          onChange={(value) => onChange({ period: value, periodKey: periodKeys(value, now)[0] })}
        />
        <PickerField
          isChip
          label={t(`boards.filters.periods.${period}`)}
          choices={periodChoices}
          value={periodKey}
          onChange={(value) => onChange({ periodKey: value })}
        />
        <Touchable
          aria-label={t('boards.filters.resortLabel', { resort: shownResort })}
          onPress={() => setIsChoosingResort(true)}
          testID="resort-filter"
        >
          <PickerFace isChip isActive={resortName !== undefined} text={shownResort} />
        </Touchable>
        <PickerField
          isChip
          isActive={country !== undefined}
          label={t('boards.filters.country')}
          choices={[{ value: '', label: t('boards.filters.allCountries') }, ...COUNTRIES]}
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
      </ScrollView>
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
  frame: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  // A chip that is cut by the screen's edge shows that there are more.
  bleed: { marginHorizontal: -SPACE.gutter },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter },
});
