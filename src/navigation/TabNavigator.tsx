import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui/Icon';
import { fontFamilies } from '../config/theme';
import { useSetting } from '../context/AppContext';
import { createThemedStyles, useTheme } from '../context/ThemeContext';
import { useTrip } from '../hooks/useTrip';
import { useTripRefresh } from '../hooks/useTripRefresh';
import { MapScreen } from '../screens/map/MapScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 54;

const TAB_ICONS = {
  Map: 'map',
  Search: 'search',
  Trip: 'ticket',
  Places: 'star',
  Settings: 'settings',
} as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isFirstLaunch = !useSetting('locationPrompted');
  const changeCount = useTrip().changedEntries.length;
  useTripRefresh();

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`tabs.${route.name}`),
        tabBarStyle: isFirstLaunch ? styles.hiddenBar : { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelStyle: styles.label,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={23}
            color={focused ? 'primary' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen
        name="Trip"
        component={TripScreen}
        options={
          changeCount > 0
            ? {
                tabBarBadge: changeCount,
                tabBarBadgeStyle: styles.badge,
                tabBarAccessibilityLabel: t('tabs.tripChanges', { count: changeCount }),
              }
            : {}
        }
      />
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hiddenBar: { display: 'none' },
  label: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14, marginHorizontal: -5 },
  badge: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    color: colors.background,
    backgroundColor: colors.warning,
  },
}));
