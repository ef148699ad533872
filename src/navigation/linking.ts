import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RootParamList } from './routes';

export function createLinking(prefixes: string[]): LinkingOptions<RootParamList> {
  let isLaunchUrlRead = false;
  return {
    prefixes,
    // The default gives up after 150 ms, and would reopen the link whenever the navigator remounts.
    getInitialURL() {
      if (isLaunchUrlRead) return null;
      isLaunchUrlRead = true;
      return Linking.getInitialURL();
    },
    config: {
      // Puts the Map under a linked stadium, so that Back leads there after a cold start.
      initialRouteName: 'Tabs',
      screens: { Stadium: 'stadium/:stadiumId' },
    },
  };
}
