import { simulateRide } from '@ski/engine/simulator';
import { expect, test } from 'vitest';
import { storedDay } from '../../tests/support/storedDay';
import { getExportSources } from './exportSources';

test('a day of practice alone has its recording to export, with motion', async () => {
  const rest = { kind: 'rest', durationS: 60 } as const;
  const descent = { kind: 'descent', level: 'beginner', verticalM: 22, grade: 0.15 } as const;
  const day = await storedDay(simulateRide({ segments: [rest, descent, rest], sensors: { rateHz: 20 } }));
  const { dayKey } = (await day.timeline()).find(({ kind }) => kind === 'practice')!;
  expect(await day.database.read((db) => getExportSources(db, { dayKey }))).toMatchObject({
    runs: [],
    recorded: [{ sessionId: day.sessionId }],
    hasMotion: true,
  });
});
