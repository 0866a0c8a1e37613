import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootRoutes, TabRoutes } from './routes';

const TAB_BY_FIRST_SEGMENT: Record<string, keyof TabRoutes> = {
  announcement: 'Announcements',
  missionary: 'Missionaries',
  lead: 'Lead',
  settings: 'Settings',
};

/** Selects the tab under a screen that was opened by URL, so that Back leads to the same tab after a reload. */
const getStateWithParentTab: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const [, firstSegment = ''] = path.split('/');
  const tab = TAB_BY_FIRST_SEGMENT[firstSegment];
  const screen = state?.routes[1];
  if (!tab || !screen) return state;
  return { routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, screen] };
};

/**
 * Every sign-in step has the URL "/" and its own history entry. The browser's Back button then works, the email
 * address stays out of the URL, and a new session does not open on the screen where the last one ended.
 */
export const signInLinking: LinkingOptions<RootRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

/** The web build's URLs. No path may equal a GET route of the API, which shares the origin. */
export const linking: LinkingOptions<RootRoutes> = {
  // On a phone the only deep link is the join link, which startApp handles.
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: getStateWithParentTab,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Program: '',
          Announcements: 'announcements',
          Missionaries: 'missionaries',
          Lead: 'lead',
          Settings: 'settings',
        },
      },
      FindWard: { path: 'find', screens: { ScanQr: 'scan', EnterCode: 'code', Nearby: 'nearby' } },
      JoinWard: 'find/ward/:code',
      CreateWard: 'create-ward',
      Account: 'settings/account',
      About: 'about',
      Privacy: 'privacy',
      DeleteAccount: 'settings/delete-account',
      Outbox: 'outbox',
      Print: 'print/:view/:programId',
      Announcement: 'announcement/:announcementId',
      Missionary: 'missionary/:missionaryId',
      AnnouncementEditor: 'lead/announcement/:announcementId?',
      ProgramEditor: 'lead/program/:programId',
      ProgramHistory: 'lead/program/:programId/history',
      Conducting: 'lead/program/:programId/conducting',
      Templates: 'lead/templates',
      TemplateEditor: 'lead/template/:templateId',
      WardList: 'lead/people',
      PersonEditor: 'lead/person/:personId?',
      PasteNames: 'lead/people/paste',
      MissionaryEditor: 'lead/missionary/:missionaryId?',
      DraftsReview: 'lead/drafts',
      Team: 'lead/team',
      WardSettings: 'lead/ward',
      WardCode: 'lead/ward/code',
    },
  },
};
