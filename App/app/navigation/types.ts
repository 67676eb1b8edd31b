import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProfileTemplate, User } from '@haulfinch/data';

import type { EventTarget } from '@app/features/events/eventTarget';

export type MainTabParamList = {
  NearbyTab: undefined;
  AllTagsTab: undefined;
  AlertsTab: undefined;
  TemplatesTab: undefined;
  SettingsTab: undefined;
};

export type AppStackParamList = {
  SignIn: undefined;
  Permissions: undefined;
  Main: NavigatorScreenParams<MainTabParamList> | undefined;
  TagDetail: { tagId: string };
  Setup: { deviceId: string };
  Configure: { tagId: string };
  Calibrate: { tagId: string };
  EventDetail: EventTarget;
  Acknowledge: { tagId: string; tagName: string };
  Rename: { tagId: string };
  Uploads: undefined;
  BulkReadOut: undefined;
  NearbyFilter: undefined;
  AllTagsFilter: undefined;
  RemovedTags: undefined;
  AddPhoto: { tagId: string };
  Photo: { tagId: string; photoId: string };
  Template: { template: ProfileTemplate };
  EditTemplate: { template?: ProfileTemplate };
  Team: undefined;
  Member: { user?: User };
  Log: undefined;
};

export type AppScreenProps<Name extends keyof AppStackParamList> =
  NativeStackScreenProps<AppStackParamList, Name>;

export type AppNavigation = AppScreenProps<
  keyof AppStackParamList
>['navigation'];
