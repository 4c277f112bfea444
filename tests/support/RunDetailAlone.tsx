import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import '../../src/i18n';
import { queryClient } from '../../src/hooks/useDbQuery';
import type { StackRoutes } from '../../src/navigation/routes';
import { RunDetailScreen } from '../../src/screens/run/RunDetailScreen';

jest.mock('../../src/components/common/Icon', () => ({ Icon: () => null }));
jest.mock('../../src/components/map/Surface', () => jest.requireActual('../../src/components/map/Surface.web'));

const Stack = createNativeStackNavigator<StackRoutes>();

// A cache timer would keep Jest from exiting.
queryClient.setQueryDefaults(['db'], { gcTime: Infinity });

/** Charts and maps draw nothing until they are sent this. */
export const PHONE_LAYOUT = { nativeEvent: { layout: { width: 318, height: 300 } } };

/** Run Detail without the rest of the app, for Jest. */
export function RunDetailAlone({ runId }: { runId: string }) {
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="RunDetail" component={RunDetailScreen} initialParams={{ runId }} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
