import { expect, test } from 'vitest';
import { createTurnSelection } from './turnSelection';

function after(turnCount, bestStart, ...picks) {
  const { store, select } = createTurnSelection(turnCount, bestStart, 1);
  picks.forEach(select);
  return store.getState();
}

test('the strip starts centred on the best 8, within the run', () => {
  expect([after(300, 100), after(300, 1), after(300, 292), after(6, null)].map((state) => state.stripStart)).toEqual([
    97, 0, 286, 0,
  ]);
});

test('the strip holds still while the selected turn is on it, and follows one that is not', () => {
  expect(after(300, 100, 110)).toEqual({ turnIndex: 110, stripStart: 97 });
  expect(after(300, 100, 111)).toEqual({ turnIndex: 111, stripStart: 104 });
});

test('with large text the strip has fewer turns, and still all of the best 8', () => {
  const { store, stripTurns } = createTurnSelection(300, 100, 1.5);
  expect([store.getState().stripStart, stripTurns]).toEqual([99, 10]);
});

test('closing the selection returns to the best 8', () => {
  expect(after(300, 100, 250, null)).toEqual({ turnIndex: null, stripStart: 97 });
});

test('a pick past the end takes the last turn, and with no turns takes none', () => {
  expect([after(12, 0, 12).turnIndex, after(0, null, 0).turnIndex]).toEqual([11, null]);
});
