import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { HoldToStop } from './HoldToStop';

jest.useFakeTimers();
// An icon loads its font after the test has ended.

function renderButton() {
  const handlers = { onStop: jest.fn(), onTap: jest.fn() };
  render(<HoldToStop {...handlers} />);
  return { ...handlers, button: screen.getByRole('button', { name: 'Stop' }) };
}

test.each([
  [1400, 0, 1],
  [1600, 1, 0],
])('a press of %d ms stops %d times and asks for the hint %d times', (heldMs, stopCount, tapCount) => {
  const { button, onStop, onTap } = renderButton();
  fireEvent(button, 'pressIn');
  act(() => jest.advanceTimersByTime(heldMs));
  fireEvent(button, 'pressOut');
  fireEvent.press(button, { nativeEvent: {} });
  act(() => jest.advanceTimersByTime(2000));
  expect([onStop.mock.calls.length, onTap.mock.calls.length]).toEqual([stopCount, tapCount]);
});

test.each(['accessibilityAction', 'accessibilityTap'])('a screen reader stops at once by %s', (event) => {
  const { button, onStop } = renderButton();
  fireEvent(button, event);
  expect(onStop).toHaveBeenCalledTimes(1);
});
