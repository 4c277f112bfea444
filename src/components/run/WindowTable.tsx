import type { Turn } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import type { RunGear } from '../../i18n/turnFormats';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text, Touchable } from '../common';
import type { TurnSelection } from './turnSelection';
import type { WindowViewProps } from './types';
import { useSpokenTurn } from './useSpokenTurn';

function TurnRow({
  gear,
  turn,
  selection,
  isStriped,
}: {
  gear: RunGear;
  turn: Turn;
  selection: TurnSelection;
  isStriped: boolean;
}): ReactElement {
  const styles = useStyles();
  const { number } = useFormats();
  const { seconds, side, turnNumber } = useTurnFormats(gear);
  const spokenTurn = useSpokenTurn(gear);
  const isSelected = useStore(selection.store, ({ turnIndex }) => turnIndex === turn.index);
  const figure = { variant: 'figureSmall', isTight: true } as const;
  return (
    <Touchable
      aria-label={spokenTurn(turn)}
      aria-selected={isSelected}
      style={[styles.row, isStriped && styles.striped, isSelected && styles.selected]}
      onPress={() => selection.select(turn.index)}
    >
      <View style={styles.name}>
        <Text {...figure} style={styles.number} testID="turn-number">
          {turnNumber(turn.index)}
        </Text>
        <Text variant="caption" tone="inkSoft" isTight testID="turn-side">
          {side(turn.direction)}
        </Text>
      </View>
      <Text {...figure} tone="inkSoft" style={styles.cell}>
        {number(turn.peakLatG, 2)}
      </Text>
      <Text {...figure} tone="inkSoft" style={styles.cell}>
        {seconds(turn.durationMs)}
      </Text>
      <Text {...figure} style={styles.cell} testID="turn-score">
        {number(turn.score, 1)}
      </Text>
    </Touchable>
  );
}

/** The 8 turns that earned the G-Rank. */
export function WindowTable({ run, best, selection }: WindowViewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const headings = [t('run.window.turn'), t('run.panel.peak'), t('run.panel.duration'), t('run.panel.score')];
  return (
    <View style={styles.table}>
      <View style={[styles.row, styles.headings]} aria-hidden>
        {headings.map((heading, column) => (
          <Text
            key={heading}
            variant="caption"
            tone="inkSoft"
            maxFontSizeMultiplier={1.1}
            style={column ? styles.cell : styles.name}
          >
            {heading}
          </Text>
        ))}
      </View>
      {best.turns.map((turn, place) => (
        <TurnRow key={turn.index} gear={run} turn={turn} selection={selection} isStriped={place % 2 === 0} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  table: { marginHorizontal: -SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  headings: { paddingVertical: SPACE.xs },
  striped: { backgroundColor: palette.inset },
  selected: { borderColor: palette.ink },
  name: { flex: 1.7, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  number: { minWidth: 20 },
  cell: { flex: 1, textAlign: 'right' },
}));
