import { fireEvent, render, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import '../../i18n';
import { PickSurface } from '../charts/PickSurface';
import { ProgressChart } from './ProgressChart';

test('in a full season, a tap just under a day’s best opens it, and not a speck that is nearer', () => {
  const dots = range(600).map((x) => {
    const isDayBest = x % 60 === 30;
    const gRank = isDayBest ? 70 : 69 - (x % 20);
    return { x, id: String(x), name: null, dayKey: '2025-01-15', numberInDay: 1, gRank, personalBest: 70, isDayBest };
  });
  const onOpen = jest.fn();
  render(<ProgressChart dots={dots} lastSeasonBest={null} selected={dots[330]} onPick={() => {}} onOpen={onOpen} />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 318 } } });
  const { cx, cy } = screen.getByTestId('progress-ring').props;
  screen.UNSAFE_getByType(PickSurface).props.onTap(cx + 3, cy + 12);
  expect(onOpen).toHaveBeenCalledWith(dots[330]);
});
