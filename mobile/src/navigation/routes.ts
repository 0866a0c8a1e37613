import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInRoutes = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Privacy: undefined;
};

export type TabRoutes = {
  /** A changed `openedAt` makes Home show `programId`, or this week without one. */
  Program: { programId?: string; openedAt?: number } | undefined;
  Announcements: undefined;
  Missionaries: undefined;
  Lead: undefined;
  Settings: undefined;
};

export type FindWardRoutes = {
  ScanQr: undefined;
  EnterCode: { unavailable?: 'camera' | 'location' } | undefined;
  Nearby: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  FindWard: NavigatorScreenParams<FindWardRoutes> | undefined;
  JoinWard: { code: string };
  CreateWard: undefined;
  Account: undefined;
  About: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Outbox: undefined;

  Print: { programId: string; view: 'published' | 'working' };
  Announcement: { announcementId: string };
  Missionary: { missionaryId: string };

  AnnouncementEditor: { announcementId?: string; duplicateOfId?: string } | undefined;

  ProgramEditor: { programId: string; startsFilling?: boolean };
  ProgramHistory: { programId: string };
  Conducting: { programId: string };
  Templates: undefined;
  TemplateEditor: { templateId: string };
  WardList: undefined;
  PersonEditor: { personId?: string } | undefined;
  PasteNames: undefined;
  MissionaryEditor: { missionaryId?: string; kind?: 'servingHere' } | undefined;
  DraftsReview: undefined;

  Team: undefined;
  WardSettings: undefined;
  WardCode: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type SignInScreenProps<Name extends keyof SignInRoutes> = NativeStackScreenProps<SignInRoutes, Name>;
export type TabScreenProps<Name extends keyof TabRoutes> = BottomTabScreenProps<TabRoutes, Name>;
export type FindWardScreenProps<Name extends keyof FindWardRoutes> = BottomTabScreenProps<
  FindWardRoutes,
  Name
>;

export function useRootNavigation() {
  return useNavigation<NativeStackNavigationProp<RootRoutes>>();
}
