import { simulateRide } from '@ski/engine/simulator';
import { expect, test } from 'vitest';
import { storedDay } from '../../tests/support/storedDay';
import { listRiddenSpans } from './riddenSpans';

test('a recording that never had a fix leaves its time free for an import', async () => {
  const { samples, truth } = simulateRide({ segments: [{ kind: 'rest', durationS: 120 }], sensors: { rateHz: 10 } });
  const spansOf = async (fixes: typeof samples.fixes) => {
    const { database } = await storedDay({ samples: { ...samples, fixes } });
    return database.read((db) => listRiddenSpans(db, { startedAt: truth.startT, endedAt: truth.endT }));
  };
  expect([await spansOf(samples.fixes), await spansOf([])]).toMatchObject([[{}], []]);
});
