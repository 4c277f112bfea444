import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../src/i18n';
import { queryClient } from '../../src/hooks/useDbQuery';
import type { StackRoutes } from '../../src/navigation/routes';
import { RunDetailScreen } from '../../src/screens/run/RunDetailScreen';

jest.mock('../../src/components/common/Icon', () => ({ Icon: () => null }));
jest.mock('../../src/components/map/Surface', () => require('../../src/components/map/Surface.web'));

const Stack = createNativeStackNavigator<StackRoutes>();

// A cache timer would keep Jest from exiting.
queryClient.setQueryDefaults(['db'], { gcTime: Infinity });

/** Mounts Run Detail on a stored run, and gives its charts and its map the size that a phone would. */
export async function showRunDetail(runId: string) {
  queryClient.clear();
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="RunDetail" component={RunDetailScreen} initialParams={{ runId }} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await screen.findByTestId('run-g-rank', {}, { timeout: 30_000 });
  for (const view of [...screen.getAllByRole('img'), screen.getByTestId('route-map')]) {
    fireEvent(view, 'layout', { nativeEvent: { layout: { width: 318, height: 300 } } });
  }
}
