import { beforeAll, expect, test } from '@jest/globals';
import type { FindWardRoutes, RootRoutes, SignInRoutes, TabRoutes } from '../../src/navigation/routes';
import { screens } from '../../src/navigation/screens';
import { createNewcomer, createSampleWard, type SampleWard } from '../support/backend';
import { device, receiveUrl, SAFE_AREA_INSETS, setOnline } from '../support/device';
import { launchApp, launchAppAs } from '../support/launchApp';
import { enterText, findText, getStyle, listAncestors, pressControls } from '../support/screenActions';
import { requestCode, signInByMail } from '../support/signInActions';

interface ScreenRow {
  /** A "newcomer" is signed in and follows no ward; a "stranger" is signed out. */
  viewer: 'stranger' | 'newcomer' | 'member' | 'admin';
  /** Controls to press, in order, after launch. */
  controls?: (string | RegExp)[];
  /** Runs after `controls`. */
  prepare?: () => Promise<unknown>;
  expectedText: string | RegExp;
}

type RouteName = keyof (RootRoutes & TabRoutes & FindWardRoutes & SignInRoutes & typeof screens);

let sample: SampleWard;

async function openJoinLink(): Promise<void> {
  await findText('Find your ward');
  receiveUrl(`prelude://join/${sample.ward.code}`);
}

async function searchNearby(): Promise<void> {
  device.coordinates = { latitude: -60, longitude: 0 };
  await pressControls('Nearby');
}

async function saveTemplate(): Promise<void> {
  await enterText('Template name', 'Our fast Sunday');
  await pressControls('Save template');
}

async function openOutbox(): Promise<void> {
  setOnline(false);
  await enterText('Name', 'Elder Ian Roe');
  await enterText('Mission or area', 'Chile Osorno Mission');
  await pressControls('Save', '1 change waiting to send');
}

const LEAD = /^Lead/;
const EDITOR = [LEAD, 'Continue'];

const ROWS_BY_ROUTE: Record<RouteName, ScreenRow> = {
  Welcome: { viewer: 'stranger', expectedText: 'Send code' },
  CodeEntry: { viewer: 'stranger', prepare: requestCode, expectedText: 'Check your email' },
  DisplayName: { viewer: 'stranger', prepare: signInByMail, expectedText: 'Your name' },

  FindWard: { viewer: 'newcomer', expectedText: 'Find your ward' },
  EnterCode: { viewer: 'newcomer', expectedText: 'Ward code' },
  ScanQr: { viewer: 'newcomer', controls: ['Scan QR'], expectedText: /^Point the camera/ },
  Nearby: { viewer: 'newcomer', prepare: searchNearby, expectedText: 'No wards within 25 km' },
  JoinWard: { viewer: 'newcomer', prepare: openJoinLink, expectedText: 'Follow' },
  CreateWard: { viewer: 'newcomer', controls: [/^Create a ward/], expectedText: 'Create the ward' },
  Account: { viewer: 'newcomer', controls: ['Account'], expectedText: 'Sign out' },

  Tabs: { viewer: 'member', expectedText: 'Cedar Hollow Ward' },
  Program: { viewer: 'member', expectedText: 'The Spirit of God' },
  Print: { viewer: 'member', controls: ['Print or share'], expectedText: 'Print View' },
  Announcements: { viewer: 'member', controls: [/^Announcements/], expectedText: 'Earlier' },
  Announcement: { viewer: 'member', controls: [/Blanket drive$/], expectedText: 'Announcement' },
  Missionaries: { viewer: 'member', controls: ['Missionaries'], expectedText: 'Peru Lima North Mission' },
  Missionary: {
    viewer: 'member',
    controls: ['Missionaries', /^Sister Mia Kim/],
    expectedText: 'Mailing address',
  },
  Settings: { viewer: 'member', controls: ['Settings'], expectedText: 'Followed wards' },
  About: { viewer: 'member', controls: ['Settings', 'About Prelude'], expectedText: 'Credits' },
  Privacy: {
    viewer: 'member',
    controls: ['Settings', 'About Prelude', /^Privacy/],
    expectedText: 'What Prelude keeps',
  },
  DeleteAccount: {
    viewer: 'member',
    controls: ['Settings', 'Delete Account'],
    expectedText: 'Delete my account',
  },

  Lead: { viewer: 'admin', controls: [LEAD], expectedText: 'Next to prepare' },
  ProgramEditor: { viewer: 'admin', controls: EDITOR, expectedText: '+ Choose a hymn' },
  ProgramHistory: {
    viewer: 'admin',
    controls: [...EDITOR, 'More actions', 'History'],
    expectedText: 'Current',
  },
  Conducting: { viewer: 'admin', controls: ['Conduct'], expectedText: /Release Hazel Pennywell/ },
  Templates: { viewer: 'admin', controls: [LEAD, 'Templates'], expectedText: 'Built in' },
  TemplateEditor: {
    viewer: 'admin',
    controls: [LEAD, 'Templates', /^Fast/, 'Make your own version'],
    prepare: saveTemplate,
    expectedText: 'Edit template',
  },
  WardList: { viewer: 'admin', controls: [LEAD, 'Ward List'], expectedText: '60 people' },
  PersonEditor: { viewer: 'admin', controls: [LEAD, 'Ward List', /^Ana López/], expectedText: 'History' },
  PasteNames: { viewer: 'admin', controls: [LEAD, 'Ward List', /^Paste/], expectedText: 'Names' },
  MissionaryEditor: {
    viewer: 'admin',
    controls: ['Missionaries', 'Add a missionary'],
    expectedText: 'Dates of service',
  },
  DraftsReview: { viewer: 'admin', controls: [LEAD, /^Drafts Review/], expectedText: 'Temple baptisms' },
  AnnouncementEditor: {
    viewer: 'admin',
    controls: [/^Announcements/, 'New announcement'],
    expectedText: 'Who it’s for',
  },
  Outbox: {
    viewer: 'admin',
    controls: ['Missionaries', 'Add a missionary'],
    prepare: openOutbox,
    expectedText: 'Send now',
  },
  Team: { viewer: 'admin', controls: [LEAD, 'Team'], expectedText: 'Joy Tanner' },
  WardSettings: { viewer: 'admin', controls: [LEAD, 'Ward Settings'], expectedText: 'Ward name' },
  WardCode: { viewer: 'admin', controls: [LEAD, 'Ward code and poster'], expectedText: 'Foyer poster' },
};

beforeAll(async () => {
  sample = await createSampleWard();
});

test('every registered screen has a row', () => {
  expect(Object.keys(screens).filter((routeName) => !(routeName in ROWS_BY_ROUTE))).toEqual([]);
});

test.each(Object.entries(ROWS_BY_ROUTE))('%s renders below the status bar', async (_routeName, row) => {
  if (row.viewer === 'stranger') launchApp();
  else await launchAppAs(row.viewer === 'newcomer' ? await createNewcomer() : sample[row.viewer]);

  await pressControls(...(row.controls ?? []));
  await row.prepare?.();

  const text = await findText(row.expectedText);
  expect(listAncestors(text).map((view) => getStyle(view).paddingTop)).toContain(SAFE_AREA_INSETS.top);
});
