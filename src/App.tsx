import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { ToastHost } from './components/ui/toast';
import { AppContext } from './context/AppContext';
import { FormatterProvider } from './context/FormatterContext';
import { QueryProvider } from './context/QueryProvider';
import { SelectionProvider } from './context/SelectionContext';
import { ThemeProvider } from './context/ThemeContext';
import type { Dependencies } from './dependencies';
import { useAppServices } from './hooks/useAppServices';
import { createLinking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

export function App({ dependencies }: { dependencies: Dependencies }) {
  const services = useAppServices(dependencies);
  const [linking] = useState(() => createLinking(dependencies.linkPrefixes));
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  // The splash screen stays up, so the first frame has the stored theme and the snapshot.
  if (!services || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.root} onLayout={() => void hideAsync()}>
      <SafeAreaProvider>
        <AppContext value={services}>
          <ThemeProvider>
            <FormatterProvider>
              <CrashBoundary>
                <QueryProvider>
                  <SelectionProvider>
                    <RootNavigator linking={linking} />
                    <ToastHost />
                  </SelectionProvider>
                </QueryProvider>
              </CrashBoundary>
            </FormatterProvider>
          </ThemeProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
