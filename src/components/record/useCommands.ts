import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { haptics } from '../../device/haptics';
import { recorder } from '../../app/recorder';
import { usePermissions } from '../../hooks/usePermissions';
import type { Refusal } from '../../recorder/types';
import { showToast } from '../../stores/toasts';

export interface Commands {
  isStarting: boolean;
  start(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

/** The recorder's commands, with what the rider feels and sees of each. */
export function useCommands(): Commands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions, ask } = usePermissions();
  const [isStarting, setIsStarting] = useState(false);

  function confirm(refusal: Refusal | null): void {
    if (refusal) showToast(t(`record.refusal.${refusal}`), 'bad');
    else haptics.thud();
  }

  return {
    isStarting,
    async start() {
      setIsStarting(true);
      // Onboarding can be skipped, and without notifications a recording would stop in silence.
      if (permissions?.notifications === 'undetermined') await ask('notifications');
      confirm(await recorder.start());
      setIsStarting(false);
    },
    pause() {
      haptics.tick();
      return recorder.pause();
    },
    resume: async () => confirm(await recorder.resume()),
    async stop() {
      haptics.thud();
      const dayKey = await recorder.stop();
      if (dayKey) navigation.navigate('DaySummary', { dayKey });
      else if (recorder.status().session) showToast(t('common.saveFailed'), 'bad');
    },
  };
}
