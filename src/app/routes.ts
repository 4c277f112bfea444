import type { BoardPeriod, LatLon } from '@ski/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CardSubject } from '../db/cards';

/** Every tab has its own stack, and any of these can be opened in any of them. */
export type StackRoutes = {
  Home: undefined;
  DaySummary: { dayKey: string };
  /** The view opens on the area of `runId`. */
  DayMap: { dayKey: string; runId: string; isSelected: boolean };
  CorrectDay: { dayKey: string };
  CorrectRun: { runId: string };
  RunDetail: { runId: string };
  /** Without `otherRunId`, the run is compared with the personal best. */
  CompareRuns: { runId: string; otherRunId?: string };
  History: undefined;
  Import: undefined;
  Progress: { seasonKey: string };
  CompareSeasons: { seasonKey: string };
  CardBuilder: CardSubject;
  TopRiders: undefined;
  BestTracks: BoardPeriod & { resortId: string; profileId?: string };
  Settings: undefined;
  StoredResorts: undefined;
  ResortMap: { name: string; corners: LatLon[] };
  PocketTest: undefined;
  About: undefined;
  SignIn: undefined;
  SignUp: { email: string } | undefined;
  ResetPassword: { email: string };
  NewRecoveryCode: { accountId: string };
};

export type TabRoutes = Record<
  'HomeTab' | 'HistoryTab' | 'BoardsTab' | 'SettingsTab',
  NavigatorScreenParams<StackRoutes> | undefined
>;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, TabRoutes {}
  }
}
