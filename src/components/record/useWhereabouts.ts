import { useFocusEffect } from '@react-navigation/native';
import type { Fix } from '@ski/engine';
import { useCallback, useState } from 'react';
import { device } from '../../app/device';
import { useResortAt } from '../../hooks/useResortAt';
import { useRecording } from '../../app/recordingStore';

interface Whereabouts {
  /** Null while there is no current fix. */
  fix: Fix | null;
  resortName: string | null;
}

/** Where the rider is: by the recording's own fixes, or else by watching for as long as the screen is shown. */
export function useWhereabouts(): Whereabouts {
  const isRecording = useRecording(({ session }) => session?.state === 'recording');
  const recordedFix = useRecording(({ session }) => session?.fix ?? null);
  const [watchedFix, setWatchedFix] = useState<Fix | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (isRecording) return;
      const stopWatching = device.watchPosition(setWatchedFix);
      return () => {
        stopWatching();
        setWatchedFix(null);
      };
    }, [isRecording]),
  );

  // The resort outlasts a lost signal.
  const fix = isRecording ? recordedFix : watchedFix;
  const [lastFix, setLastFix] = useState(fix);
  if (fix && fix !== lastFix) setLastFix(fix);
  return { fix, resortName: useResortAt(lastFix)?.name ?? null };
}
