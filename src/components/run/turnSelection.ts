import { clamp, WINDOW_TURNS } from '@ski/engine';
import { createStore, useStore, type StoreApi } from 'zustand';

/** As many bars as stay readable on the narrowest phone, with text of the usual size. */
const STRIP_TURNS = 14;

interface SelectionState {
  turnIndex: number | null;
  /** The first turn of the close-up strip. It moves only to keep the selected turn in view. */
  stripStart: number;
}

/** The one selected turn of a run. It lives outside React's state, so that a change redraws only what marks it. */
export interface TurnSelection {
  store: StoreApi<SelectionState>;
  /** How many turns the strip has room for. */
  stripTurns: number;
  select: (turnIndex: number | null) => void;
}

export function createTurnSelection(
  turnCount: number,
  bestWindowStartTurn: number | null,
  textScale: number,
): TurnSelection {
  // Even, so that the best 8 sit in the middle.
  const stripTurns = 2 * Math.round(STRIP_TURNS / 2 / textScale);
  const stripAround = (middle: number): number =>
    clamp(middle - stripTurns / 2, 0, Math.max(0, turnCount - stripTurns));
  const atRest = { turnIndex: null, stripStart: stripAround((bestWindowStartTurn ?? 0) + WINDOW_TURNS / 2) };
  const store = createStore<SelectionState>(() => atRest);
  const holds = (stripStart: number, turnIndex: number): boolean =>
    turnIndex >= stripStart && turnIndex < stripStart + stripTurns;
  return {
    store,
    stripTurns,
    select(wanted) {
      if (wanted === null || turnCount === 0) return store.setState(atRest);
      const turnIndex = clamp(wanted, 0, turnCount - 1);
      const settled = [store.getState().stripStart, atRest.stripStart].find((start) => holds(start, turnIndex));
      store.setState({ turnIndex, stripStart: settled ?? stripAround(turnIndex) });
    },
  };
}

export function useSelectedTurnIndex({ store }: TurnSelection): number | null {
  return useStore(store, (state) => state.turnIndex);
}

export function useStripStart({ store }: TurnSelection): number {
  return useStore(store, (state) => state.stripStart);
}
