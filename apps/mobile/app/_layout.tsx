import { PlusJakartaSans_300Light } from '@expo-google-fonts/plus-jakarta-sans/300Light';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppNavigator } from '../components/AppNavigator';
import { ToastProvider } from '../components/ToastProvider';
import { useApp } from '../hooks/useApp';
import { useStoredValue } from '../hooks/useStoredValue';

export { CrashScreen as ErrorBoundary } from '../components/CrashScreen';

/** Puts the tabs beneath a deep-linked screen, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    PlusJakartaSans_300Light,
    PlusJakartaSans_400Regular,
    PlusJakartaSans_600SemiBold,
    PlusJakartaSans_700Bold,
    ...Ionicons.font,
  });
  const settings = useStoredValue(useApp().storage.settings);
  const isReady = (areFontsLoaded || fontError !== null) && settings.isFetched;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <ToastProvider>
        <AppNavigator />
      </ToastProvider>
    </GestureHandlerRootView>
  );
}
