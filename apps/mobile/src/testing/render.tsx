import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { Providers } from '../app/Providers';
import { Lane } from '../components/ui';
import { RequireSignIn } from '../features/account/signIn/RequireSignIn';
import { startTestStore, type TestStore, type TestStoreOptions } from './testStore';

const Stack = createNativeStackNavigator();

/** Renders one screen or part as a signed-in person, with the real store over the in-memory server. */
export async function renderPart(part: ReactElement, options?: TestStoreOptions): Promise<TestStore> {
  const app = await startTestStore(options);
  render(
    <Providers store={app.store}>
      <Lane place="page" />
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Part">{() => <RequireSignIn>{part}</RequireSignIn>}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await act(async () => undefined);
  return app;
}
