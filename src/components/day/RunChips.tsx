import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { DayRun } from '../../db/days';
import { useRunName } from '../../hooks/useRunName';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import { runColor } from '../../theme/mapColors';
import { Touchable } from '../common';
import { MapBadge } from '../map';

/** How many chips stay in view before the selected one. */
const LEADING_CHIPS = 2;

interface RunChipsProps {
  runs: readonly DayRun[];
  selectedId: string | undefined;
  /** The selected run is pressed again to select none. */
  onSelect: (runId: string | undefined) => void;
}

/** The runs' numbers in a row. */
export function RunChips({ runs, selectedId, onSelect }: RunChipsProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const runName = useRunName();
  const row = useRef<ScrollView>(null);
  const place = runs.findIndex(({ id }) => id === selectedId);
  useEffect(() => {
    if (place >= 0) row.current?.scrollTo({ x: Math.max(0, place - LEADING_CHIPS) * TOUCH_SIZE });
  }, [place]);
  return (
    <ScrollView ref={row} horizontal showsHorizontalScrollIndicator={false} style={styles.row}>
      {runs.map((run) => (
        <Touchable
          key={run.id}
          testID="run-chip"
          aria-label={t('day.runChip', { number: run.numberInDay, name: runName(run) })}
          aria-selected={run.id === selectedId}
          style={[styles.chip, run.id === selectedId && styles.selected]}
          onPress={() => onSelect(run.id === selectedId ? undefined : run.id)}
        >
          <MapBadge text={String(run.numberInDay)} color={runColor(run.numberInDay)} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.sm },
  chip: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
  selected: { borderWidth: 2, borderColor: palette.ink },
}));
