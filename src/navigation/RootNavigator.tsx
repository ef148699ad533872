import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { OverlayHost } from '../components/ui/Overlay';
import { useTheme } from '../context/ThemeContext';
import { ClubScreen } from '../screens/club/ClubScreen';
import { FiltersScreen } from '../screens/filters/FiltersScreen';
import { MatchDetailScreen } from '../screens/match/MatchDetailScreen';
import { CoverageScreen } from '../screens/settings/CoverageScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { StadiumScreen } from '../screens/stadium/StadiumScreen';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator({ linking }: { linking: LinkingOptions<RootParamList> }) {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, border, primary, text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card: background, border, primary, text },
    };
  }, [scheme, colors]);

  return (
    <NavigationContainer linking={linking} theme={navigationTheme}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* Not a native modal, which iOS would present above the calendar's portal. */}
          <Stack.Screen
            name="Filters"
            component={FiltersScreen}
            options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          />
          <Stack.Screen name="Stadium" component={StadiumScreen} />
          <Stack.Screen name="Club" component={ClubScreen} />
          <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
          <Stack.Screen name="Coverage" component={CoverageScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
