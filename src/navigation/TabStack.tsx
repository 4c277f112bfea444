import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { NewRecoveryCodeScreen } from '../screens/account/NewRecoveryCodeScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { SignUpScreen } from '../screens/account/SignUpScreen';
import { BestTracksScreen } from '../screens/boards/BestTracksScreen';
import { TopRidersScreen } from '../screens/boards/TopRidersScreen';
import { CardBuilderScreen } from '../screens/cards/CardBuilderScreen';
import { CorrectDayScreen } from '../screens/day/CorrectDayScreen';
import { CorrectRunScreen } from '../screens/day/CorrectRunScreen';
import { DayMapScreen } from '../screens/day/DayMapScreen';
import { DaySummaryScreen } from '../screens/day/DaySummaryScreen';
import { CompareSeasonsScreen } from '../screens/history/CompareSeasonsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ProgressScreen } from '../screens/history/ProgressScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { HomeScreen } from '../screens/record/HomeScreen';
import { ResortMapScreen } from '../screens/resorts/ResortMapScreen';
import { StoredResortsScreen } from '../screens/resorts/StoredResortsScreen';
import { CompareRunsScreen } from '../screens/run/CompareRunsScreen';
import { RunDetailScreen } from '../screens/run/RunDetailScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { PocketTestScreen } from '../screens/settings/PocketTestScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { StackRoutes } from '../app/routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function TabStack({ firstScreen }: { firstScreen: keyof StackRoutes }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={firstScreen} screenOptions={{ headerShown: false, freezeOnBlur: true }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="DaySummary" component={DaySummaryScreen} />
      <Stack.Screen name="DayMap" component={DayMapScreen} />
      <Stack.Screen name="CorrectDay" component={CorrectDayScreen} />
      <Stack.Screen name="CorrectRun" component={CorrectRunScreen} />
      <Stack.Screen name="RunDetail" component={RunDetailScreen} />
      <Stack.Screen name="CompareRuns" component={CompareRunsScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="CompareSeasons" component={CompareSeasonsScreen} />
      <Stack.Screen name="CardBuilder" component={CardBuilderScreen} />
      <Stack.Screen name="TopRiders" component={TopRidersScreen} />
      <Stack.Screen name="BestTracks" component={BestTracksScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="StoredResorts" component={StoredResortsScreen} />
      <Stack.Screen name="ResortMap" component={ResortMapScreen} />
      <Stack.Screen name="PocketTest" component={PocketTestScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="NewRecoveryCode" component={NewRecoveryCodeScreen} />
    </Stack.Navigator>
  );
}
