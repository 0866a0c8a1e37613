import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootRoutes } from './routes';

/** The web build's URLs. No path may equal a GET route of the API, which shares the origin. */
export const linking: LinkingOptions<RootRoutes> = {
  // On a phone the only deep link is the join link, which startApp handles.
  enabled: Platform.OS === 'web',
  prefixes: [],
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
