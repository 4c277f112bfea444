import { useFocusEffect } from '@react-navigation/native';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { refreshServerQueries } from '../app/cloud';

/** Asks the server again when the screen or the app comes back into view, and at midnight. Returns when it last did. */
export function useFreshBoards(): number {
  const [askedAt, setAskedAt] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      let midnight: ReturnType<typeof setTimeout> | undefined;
      function refresh(): void {
        setAskedAt(Date.now());
        refreshServerQueries();
        clearTimeout(midnight);
        midnight = setTimeout(refresh, startOfTomorrow().getTime() - Date.now());
      }
      refresh();
      const appState = AppState.addEventListener('change', (state) => state === 'active' && refresh());
      return () => {
        clearTimeout(midnight);
        appState.remove();
      };
    }, []),
  );
  return askedAt;
}
