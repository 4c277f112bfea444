import { expect, test, vi } from 'vitest';
import { announceRuns } from './runAnnouncer';

function listenTo(firstSession = {}, wantsSpeech = true) {
  let status = { isLoaded: false, session: null };
  let notify;
  const phone = { shown: null, spoken: [], stopSpeaking: vi.fn(async () => {}) };
  announceRuns({
    recorder: { status: () => status, subscribe: (listener) => (notify = listener) },
    notices: { show: async (runId) => void (phone.shown = runId), withdraw: async () => void (phone.shown = null) },
    readLine: async (runId) => ({ result: runId, change: 'Up.', focus: 'Link.', figures: '1 → 2' }),
    wantsSpeech: () => wantsSpeech,
    speak: (text) => phone.spoken.push(text),
    stopSpeaking: phone.stopSpeaking,
    reportError: (error) => expect.unreachable(String(error)),
  });
  async function change(changes) {
    status = { isLoaded: true, session: changes && { runCount: 0, lastRun: null, ...status.session, ...changes } };
    notify();
    await new Promise((resolve) => setTimeout(resolve));
  }
  void change(firstSession);
  return { phone, change };
}

const saved = (runCount) => ({ runCount, lastRun: { id: `run${runCount}` } });

test('each run replaces the last on the lock screen, and is spoken once, on the lift', async () => {
  const { phone, change } = listenTo();
  await change({ ...saved(1), segmentKind: 'rest', speedMps: 6 });
  expect(phone).toMatchObject({ shown: 'run1', spoken: [] });
  await change({ segmentKind: 'lift' });
  await change({ segmentKind: 'rest', speedMps: 0 });
  await change(saved(2));
  expect(phone).toMatchObject({ shown: 'run2', spoken: ['run1 Up. Link.', 'run2 Up. Link.'] });
});

test('nothing is spoken with the switch off', async () => {
  const { phone, change } = listenTo({}, false);
  await change({ ...saved(1), segmentKind: 'lift' });
  expect(phone).toMatchObject({ shown: 'run1', spoken: [] });
});

test('the next run cuts the voice off, and drops a line that is still waiting', async () => {
  const { phone, change } = listenTo();
  await change({ ...saved(1), segmentKind: 'lift' });
  await change({ segmentKind: 'run' });
  expect(phone.stopSpeaking).toHaveBeenCalledOnce();
  await change(saved(2));
  await change({ segmentKind: 'lift' });
  expect(phone.spoken).toHaveLength(1);
});

test('a relaunch does not tell of the last run again', async () => {
  const { phone, change } = listenTo({ ...saved(3), segmentKind: 'lift' });
  await change({ segmentKind: 'rest' });
  expect(phone).toMatchObject({ shown: null, spoken: [] });
});

test.each([
  ['deleting the run', saved(1)],
  ['Stop', null],
])('%s withdraws the notification', async (_, changes) => {
  const { phone, change } = listenTo(saved(1));
  await change(saved(2));
  await change(changes);
  expect(phone.shown).toBeNull();
});
