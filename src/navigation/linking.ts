import type { LinkingOptions } from '@react-navigation/native';
import type { RootParamList } from './routes';

export function createLinking(prefixes: string[]): LinkingOptions<RootParamList> {
  return {
    prefixes,
    config: {
      // Puts the Map under a linked stadium, so that Back leads there after a cold start.
      initialRouteName: 'Tabs',
      screens: { Stadium: 'stadium/:stadiumId' },
    },
  };
}
