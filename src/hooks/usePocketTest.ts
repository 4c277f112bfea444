import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { device } from '../app/device';
import { speak } from '../device/speech';
import { LocationOffError } from '../device/types';
import { reportError } from '../device/crashReports';
import { createPocketTest, type PocketStage, type PocketTest } from '../services/pocketTest/pocketTest';
import { showToast } from '../stores/toasts';

interface PocketTestControl {
  /** Null until a test is started. */
  stage: PocketStage | null;
  start(): Promise<void>;
  reset(): void;
}

/** Leaving the screen cancels a test that is under way. */
export function usePocketTest(): PocketTestControl {
  const { t } = useTranslation();
  const [stage, setStage] = useState<PocketStage | null>(null);
  const test = useRef<PocketTest | null>(null);

  const reset = useCallback(() => {
    void test.current?.cancel();
    test.current = null;
    setStage(null);
  }, []);
  useFocusEffect(useCallback(() => reset, [reset]));

  async function start(): Promise<void> {
    if (test.current) return;
    test.current = createPocketTest({
      device,
      noticeFor: (cue) => ({ title: t(`pocketTest.cue.${cue}.title`), body: t(`pocketTest.cue.${cue}.body`) }),
      speak,
      onStage: setStage,
      reportError,
    });
    try {
      await test.current.start();
    } catch (error) {
      reset();
      const isLocationOff = error instanceof LocationOffError;
      if (!isLocationOff) reportError(error);
      showToast(t(`record.refusal.${isLocationOff ? 'locationOff' : 'failed'}`), 'bad');
    }
  }

  return { stage, start, reset };
}
