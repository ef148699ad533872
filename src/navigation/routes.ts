import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParamList = {
  Map: undefined;
  Search: undefined;
  Trip: undefined;
  Places: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Filters: undefined;
  Stadium: { stadiumId: string };
  Club: { clubId: string };
  MatchDetail: { matchId: string };
  Coverage: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;
