import { configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';
import { gFor, paperRun, paperTurns, withShape } from '../../../tests/support/paperRuns';
import { PHONE_LAYOUT, RunDetailAlone, setTextScale } from '../../../tests/support/RunDetailAlone';
import * as plot from '../../components/charts/plot';
import * as mapLines from '../../services/map/lines';
import { queryClient } from '../../app/queryClient';
import { appDatabase } from '../../db/appDatabase';
import { insertRun } from '../../db/runs';
import { useSettings } from '../../stores/settings';

configure({ asyncUtilTimeout: 30_000 });

let runCount = 0;

async function show(run) {
  const id = `run-${runCount++}`;
  await appDatabase.write((db) => insertRun(db, { ...run, id, sessionId: 'day' }));
  render(<RunDetailAlone runId={id} />);
  const map = await screen.findByTestId('route-map');
  for (const view of [...screen.getAllByRole('img'), map]) fireEvent(view, 'layout', PHONE_LAYOUT);
  // The coach and the map's pistes load after the result.
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

const runOf = (points) => paperRun(paperTurns(points.map(gFor)));
const WEAK_RIGHT = [40, 20, 40, 20, 40, 20, 40, 20];
const press = (label) => fireEvent.press(screen.getByLabelText(label));

beforeEach(() => useSettings.setState({ equipment: 'ski', units: 'metric' }));
afterEach(() => jest.restoreAllMocks());

test('selecting turns moves the markers, and draws no chart or route again', async () => {
  const drawChart = jest.spyOn(plot, 'createPlot');
  const drawRoute = jest.spyOn(mapLines, 'svgPath');
  await show(runOf([...WEAK_RIGHT, ...Array(20).fill(5)]));
  const drawn = [drawChart.mock.calls.length, drawRoute.mock.calls.length];
  expect(Math.min(...drawn)).toBeGreaterThan(0);

  press('Step through the turns');
  const columnX = () => screen.getAllByTestId('selected-column')[0].props.x;
  const firstX = columnX();
  for (let step = 0; step < 10; step++) press('Next turn');

  expect(screen.getByText('Turn 11 of 28')).toBeTruthy();
  expect(columnX()).toBeGreaterThan(firstX);
  expect([drawChart.mock.calls.length, drawRoute.mock.calls.length]).toEqual(drawn);
});

test.each([
  [1, 11, 14],
  [1.25, 13.75, 12],
  [3, 16.5, 10],
])('with system text at %d times, chart labels are %d points, over %d bars', async (fontScale, fontSize, barCount) => {
  setTextScale(fontScale);
  await show(runOf([...WEAK_RIGHT, ...Array(20).fill(5)]));
  const labels = screen.getAllByRole('img').flatMap((chart) => within(chart).UNSAFE_queryAllByType(SvgText));
  expect(new Set(labels.map((label) => label.props.fontSize))).toEqual(new Set([fontSize]));
  expect(screen.getAllByTestId(/-turn-bar-/)).toHaveLength(barCount);
});

test.each([
  ['ski', 'goofy', 'Left', /your right turns.*your left ski/],
  ['snowboard', 'regular', 'Heelside', /your toeside turns.*shins/],
  ['snowboard', 'goofy', 'Toeside', /your heelside turns.*heel edge/],
  [null, null, 'Left', /your right turns.*mirror it/],
] as const)(
  'on the run’s %s, %s, a left turn is %s, whatever Settings say',
  async (equipment, stance, left, advice) => {
    useSettings.setState({ equipment: 'snowboard', stance: 'goofy' });
    const run = runOf(WEAK_RIGHT);
    // A season each, so that no focus is held over from another test.
    await show({
      ...run,
      turns: run.turns.map((turn) => withShape(turn)),
      equipment,
      stance,
      dayKey: `${2000 + runCount}-01-15`,
    });
    press('The best 8, turn by turn');
    expect(screen.getAllByTestId('turn-side')[0]).toHaveTextContent(left);
    expect(await screen.findByTestId('coach')).toHaveTextContent(advice);
    expect(screen.getByTestId('coach')).toHaveTextContent(/Worth up to \+11\.4/);
  },
);

test.each([
  ['tooFewTurns', /6 turns counted, 8 needed4 turns lasted over 6.s, too long to count\./],
  ['motionGaps', /Motion data broke off: 6 turns counted/],
])('a dash comes with its reason: %s', async (noGRankReason, words) => {
  const run = runOf(Array(6).fill(30));
  const skippedTurns = { tooLong: 4, tooShort: 0, tooGentle: 0 };
  await show({ ...run, quality: { ...run.quality, noGRankReason, skippedTurns } });
  expect(screen.getByTestId('run-g-rank')).toHaveTextContent('—');
  expect(screen.getByTestId('no-g-rank-reason')).toHaveTextContent(words);
});

test.each([
  ['recorded', 'noMotion', /motion sensors sent nothing/],
  ['recorded', 'noGyroscope', /has no gyroscope/],
  ['imported', 'noMotion', /this file had no motion data/],
])('a run %s with %s leads with its vertical, and shows no dash', async (source, noGRankReason, words) => {
  const run = runOf(Array(6).fill(30));
  await show({ ...run, source, verticalM: 312, quality: { ...run.quality, noGRankReason } });
  expect(screen.getByTestId('run-vertical')).toHaveTextContent('312 m');
  expect(screen.getByText(words)).toBeTruthy();
  expect(screen.queryByText('—')).toBeNull();
  expect(screen.queryByTestId('run-turn-count')).toBeNull();
});

test('a run ridden abroad keeps its own time of day', async () => {
  await show({ ...runOf(Array(6).fill(30)), startedAt: Date.UTC(2025, 0, 15, 16, 5), utcOffsetMin: -420 });
  expect(screen.getAllByText(/\b0?9:05/)).toHaveLength(2);
});

test('a handled phone and a near-straight best 8 are pointed out', async () => {
  const run = runOf(WEAK_RIGHT);
  const turns = run.turns.map((turn) => ({ ...turn, angleDeg: 12 }));
  await show({ ...run, turns, quality: { ...run.quality, handledMs: 7000 } });
  expect(screen.getByTestId('window-context')).toHaveTextContent(/36.km\/h · 11°.slope · 12°.turns · linked/);
  expect(screen.getByText(/small wiggles along a nearly straight line/)).toBeTruthy();
  expect(screen.getByText(/moved by hand for 7.s/)).toBeTruthy();
});

test('a rename that cannot be saved says so, and keeps the typed name', async () => {
  await show(runOf(WEAK_RIGHT));
  jest.spyOn(appDatabase, 'write').mockRejectedValue(new Error('disk full'));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  press('Rename run');
  fireEvent.changeText(screen.getByLabelText('Name'), 'First tracks');
  press('Save');
  expect(within(await screen.findByRole('alert')).getByText(/could not be saved/)).toBeTruthy();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('First tracks');
});
