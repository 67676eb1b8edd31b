import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Advertisement } from '@haulfinch/tag-client';

export type MainTabParamList = {
  NearbyTab: undefined;
  AlertsTab: undefined;
};

export type AppStackParamList = {
  SignIn: undefined;
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  TagDetail: { tagId: string };
  Setup: { advertisement: Advertisement };
};

export type AppScreenProps<Name extends keyof AppStackParamList> =
  NativeStackScreenProps<AppStackParamList, Name>;

export type AppNavigation = AppScreenProps<
  keyof AppStackParamList
>['navigation'];
