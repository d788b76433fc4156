import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FilmSummary } from '@/api/generated';
import type { SaveSource } from '@/store/savedFilms/slice';

export type TabParamList = {
  Tonight: undefined;
  MoodSearch: undefined;
  Saved: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Gauntlet: { dateKey: string };
  Result: { dateKey: string };
  Spotlight: { dateKey: string };
  // Summaries rather than ids: offline, a list row may be all that the phone knows of a film.
  HelpMePick: { films: FilmSummary[]; source: SaveSource };
  FilmDetail: { film: FilmSummary; source: SaveSource; isWinner?: boolean };
  History: undefined;
  Paywall: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  CountryPicker: undefined;
  MyServices: undefined;
  About: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type PageProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
