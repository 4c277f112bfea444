import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Rescoring {
  /** Runs that were scored again, and that the rider has not yet acknowledged. */
  untoldCount: number;
  /** No session is due, so the count is complete. */
  isCaughtUp: boolean;
}

export const useRescoring = create<Rescoring>()(
  persist((): Rescoring => ({ untoldCount: 0, isCaughtUp: false }), {
    name: 'rescoring',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ untoldCount }) => ({ untoldCount }),
    skipHydration: true,
  }),
);
