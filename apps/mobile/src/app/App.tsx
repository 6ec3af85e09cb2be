import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { createDeviceServices } from '../services/deviceServices';
import { fonts } from '../theme';
import { launch } from './launch';
import { Root } from './Root';

void SplashScreen.preventAutoHideAsync();

const { store, restored } = launch(createDeviceServices());

// Without its fonts the app still works, in the system's.
const started = Promise.allSettled([
  restored,
  loadAsync({ [fonts.regular]: Inter_400Regular, [fonts.medium]: Inter_500Medium, ...Ionicons.font }),
]);

export function App(): ReactElement | null {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    void started.then(() => {
      setReady(true);
      SplashScreen.hide();
    });
  }, []);
  return ready ? <Root store={store} /> : null;
}
