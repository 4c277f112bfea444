import { MOTION_STRIDE } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import { quat, vec3 } from 'gl-matrix';
import { createFormats } from '../../src/i18n/formats';
import { createPocketTest, type PocketStage } from '../../src/services/pocketTest/pocketTest';
import { reportText, wordsOf } from '../../src/services/pocketTest/reportWords';
import { settle } from '../support/fakePhone';
import { clocks, fakeTheClocks, openApp } from './nativeApp';
import { launch, SYSTEMS, type System } from './nativePhone';
import { eventsOf, SOURCE_RATE_HZ } from './payloads';

const walk = simulateRide({ segments: [{ kind: 'walk', durationS: 125 }], sensors: { rateHz: SOURCE_RATE_HZ } });
const { startT } = walk.truth;

/** The walk, with a circle at 48 s and one the other way at 78 s. 1 is left first. */
function withCircles(sign: number, changes = {}) {
  const motion = walk.samples.motion.slice();
  for (let row = 0; row < motion.length; row += MOTION_STRIDE) {
    const second = (motion[row] - startT) / 1000;
    const turning = second >= 48 && second < 54 ? sign : second >= 78 && second < 84 ? -sign : 0;
    if (turning === 0) continue;
    const [w, x, y, z] = motion.subarray(row + 7);
    const rate = vec3.transformQuat([], [0, 0, (turning * Math.PI) / 3], quat.conjugate([], [x, y, z, w]));
    rate.forEach((part, axis) => (motion[row + 4 + axis] += part));
  }
  return eventsOf({ ...walk, samples: { ...walk.samples, motion, ...changes } });
}

const LEFT_FIRST = withCircles(1);

fakeTheClocks();

async function lockedPhone(system: System) {
  clocks.trueT = startT;
  const app = openApp(launch(system));
  const { t } = jest.requireActual('i18next');
  const speak = jest.fn();
  let stage: PocketStage;
  const pocketTest = createPocketTest({
    device: app.phone.device,
    noticeFor: (cue) => ({ title: cue, body: cue }),
    speak,
    onStage: (next) => (stage = next),
    reportError: (error) => expect(error).toBeUndefined(),
  });
  await pocketTest.start();
  // As when the rider has pulled down the system's shade.
  await app.recorder.refresh();
  app.phone.moveTo('background');
  const text = () => reportText('Heading', wordsOf(stage.report, t, createFormats('metric', 'en', t)));
  return { ...app, pocketTest, speak, text, report: () => stage.report };
}

test.each(SYSTEMS)('a sound %s phone is cued, passes, and stores nothing', async (system) => {
  const { phone, play, report, text, recorder, speak } = await lockedPhone(system);
  await play(LEFT_FIRST[system]);

  const near = (value: number, digits: number) => expect.closeTo(value, digits);
  expect(report()).toMatchObject({
    streams: { fixes: { rateHz: near(1, 1) }, motion: { rateHz: near(50, -0.5) }, pressure: { verdict: 'good' } },
    turns: { leftDeg: near(360, -2), rightDeg: near(-360, -2) },
  });
  expect(text()).toContain('Ready to ride');
  expect(text()).not.toMatch(/\d\.\d{3}/);
  const cues = phone.native.ExpoNotificationScheduler.scheduleNotificationAsync.mock.calls;
  expect(cues.map(([, { title }, trigger]) => [title, trigger?.seconds])).toEqual([
    ['done', 130],
    ['left', undefined],
    ['right', undefined],
    ['done', undefined],
  ]);
  expect(speak.mock.calls.flat()).toEqual(['left', 'right', 'done']);
  expect([phone.state.task, recorder.status().session]).toEqual([null, null]);
});

test.each([
  ['turns that come out swapped', withCircles(-1), 'They came out swapped'],
  ['a rider who did not turn', withCircles(0), 'No clear circle'],
  ['Battery Saver', withCircles(1, { fixes: [] }), 'GPS fixes: None\n  Battery Saver'],
])('%s fails the test, with the remedy', async (name, events, remedy) => {
  const { phone, play, text } = await lockedPhone('android');
  phone.state.isGpsOffWhenLocked = name === 'Battery Saver';
  await play(events.android);
  expect(text()).toContain('Not ready yet');
  expect(text()).toContain(remedy);
});

test.each([
  [135, 'Motion: 4 Hz\n  Too little arrived'],
  [30, 'The test was cut short'],
])('an app that the system stops after 10 s, and that is opened after %d s, says "%s"', async (openedS, words) => {
  const { phone, play, text } = await lockedPhone('android');
  await play(LEFT_FIRST.android, 0, startT + 10_500);
  clocks.trueT = startT + openedS * 1000;
  phone.moveTo('active');
  await settle();
  expect(text()).toContain(words);
  expect(phone.state.task).toBeNull();
});

test('cancelling a test does not stop a recording that has begun since', async () => {
  const { phone, recorder, pocketTest } = await lockedPhone('ios');
  phone.moveTo('inactive');
  await recorder.start();
  await pocketTest.cancel();
  expect(phone.state.task).not.toBeNull();
});
