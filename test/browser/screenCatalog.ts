import type { Page } from '@playwright/test';
import { getButton, getField, getSheet, getText, openTab } from './pageActions';

export interface CatalogScreen {
  name: string;
  /** A "newcomer" is signed in and follows no ward; a "stranger" is signed out. */
  viewer: 'stranger' | 'newcomer' | 'member' | 'auxiliary' | 'admin';
  path: string;
  /** Buttons to press, in order, after `path` has loaded. */
  buttons?: (string | RegExp)[];
  prepare?: (page: Page, wardCode: string) => Promise<unknown>;
  /** Text that is visible once the screen is ready. */
  readyText: string | RegExp;
}

const EDITOR = ['Continue'];
const EDITOR_MENU = [...EDITOR, 'More actions'];

/** The screens and main sheets, as they appear in the sample ward. */
export const SCREEN_CATALOG: CatalogScreen[] = [
  { name: 'welcome', viewer: 'stranger', path: '/', readyText: 'Send code' },
  {
    name: 'code-entry',
    viewer: 'stranger',
    path: '/',
    prepare: async (page) => {
      await getField(page, 'Email address').fill(`pat${Date.now()}@example.org`);
      await getButton(page, 'Send code').click();
    },
    readyText: 'Check your email',
  },
  {
    name: 'find-ward',
    viewer: 'newcomer',
    path: '/',
    prepare: (page, wardCode) => getField(page, 'Ward code').fill(wardCode),
    readyText: 'Follow',
  },
  {
    name: 'join-ward',
    viewer: 'newcomer',
    path: '/health',
    prepare: (page, wardCode) => page.goto(`/join/${wardCode}`),
    readyText: 'Follow',
  },
  {
    name: 'nearby',
    viewer: 'newcomer',
    path: '/',
    prepare: async (page) => {
      await page.context().grantPermissions(['geolocation']);
      await page.context().setGeolocation({ latitude: -54.8, longitude: -68.3 });
      await openTab(page, 'Nearby');
    },
    readyText: 'No wards within 25 km',
  },
  { name: 'create-ward', viewer: 'newcomer', path: '/create-ward', readyText: 'Create the ward' },
  { name: 'account', viewer: 'newcomer', path: '/settings/account', readyText: 'Sign out' },
  { name: 'program', viewer: 'member', path: '/', readyText: 'The Spirit of God' },
  { name: 'ward-switcher', viewer: 'member', path: '/', buttons: [/Switch ward$/], readyText: 'Your wards' },
  { name: 'print', viewer: 'member', path: '/', buttons: ['Print or share'], readyText: 'Print View' },
  { name: 'announcements', viewer: 'member', path: '/announcements', readyText: 'Ward chili cook-off' },
  {
    name: 'announcement',
    viewer: 'member',
    path: '/',
    buttons: [/Blanket drive$/],
    readyText: 'Announcement',
  },
  { name: 'settings', viewer: 'member', path: '/settings', readyText: 'Followed wards' },
  { name: 'sign-out', viewer: 'member', path: '/settings', buttons: ['Sign out'], readyText: 'Sign out?' },
  { name: 'about', viewer: 'member', path: '/about', readyText: 'Privacy' },
  { name: 'privacy', viewer: 'member', path: '/privacy', readyText: 'What Prelude keeps' },
  {
    name: 'delete-account',
    viewer: 'member',
    path: '/settings/delete-account',
    readyText: 'Delete my account',
  },
  { name: 'auxiliary-lead', viewer: 'auxiliary', path: '/lead', readyText: 'Your announcements' },
  { name: 'missionaries', viewer: 'admin', path: '/missionaries', readyText: 'Sister Mia Kim' },
  {
    name: 'missionary',
    viewer: 'admin',
    path: '/missionaries',
    buttons: [/^Sister Mia Kim/],
    readyText: 'Mailing address',
  },
  { name: 'missionary-editor', viewer: 'admin', path: '/lead/missionary', readyText: 'Dates of service' },
  { name: 'lead', viewer: 'admin', path: '/lead', readyText: 'Next to prepare' },
  {
    name: 'new-program',
    viewer: 'admin',
    path: '/lead',
    buttons: ['New Program'],
    readyText: 'Copy the latest',
  },
  { name: 'editor', viewer: 'admin', path: '/lead', buttons: EDITOR, readyText: '+ Choose a hymn' },
  {
    name: 'hymn-picker',
    viewer: 'admin',
    path: '/lead',
    buttons: [...EDITOR, /^Sacrament hymn/],
    readyText: '1 of 3 to fill',
  },
  {
    name: 'person-picker',
    viewer: 'admin',
    path: '/lead',
    buttons: [...EDITOR, /^Sacrament hymn/, 'Skip'],
    readyText: '2 of 3 to fill',
  },
  {
    name: 'item-sheet',
    viewer: 'admin',
    path: '/lead',
    buttons: [...EDITOR, /^Musical number/],
    readyText: 'Accompanist',
  },
  {
    name: 'add-item',
    viewer: 'admin',
    path: '/lead',
    buttons: [...EDITOR, 'Add item'],
    readyText: 'Quick notes',
  },
  {
    name: 'meeting-details',
    viewer: 'admin',
    path: '/lead',
    buttons: [...EDITOR, /^Meeting details/],
    readyText: 'Stream link',
  },
  { name: 'editor-menu', viewer: 'admin', path: '/lead', buttons: EDITOR_MENU, readyText: 'History' },
  { name: 'conducting', viewer: 'admin', path: '/', buttons: ['Conduct'], readyText: 'Private' },
  {
    name: 'history',
    viewer: 'admin',
    path: '/lead',
    buttons: [...EDITOR_MENU, 'History'],
    readyText: 'Current',
  },
  {
    name: 'print-options',
    viewer: 'admin',
    path: '/',
    buttons: ['Print or share', /^Options/],
    readyText: 'Conductor’s copy',
  },
  { name: 'templates', viewer: 'admin', path: '/lead/templates', readyText: 'Built in' },
  {
    name: 'template-editor',
    viewer: 'admin',
    path: '/lead/templates',
    buttons: [/^Ward conference/, 'Make your own version'],
    prepare: async (page) => {
      await getField(page, 'Template name').fill('Our conference');
      await getButton(page, 'Save template').click();
    },
    readyText: 'Title on the program',
  },
  { name: 'ward-list', viewer: 'admin', path: '/lead/people', readyText: '60 people' },
  { name: 'person', viewer: 'admin', path: '/lead/people', buttons: [/^Adaeze/], readyText: 'History' },
  {
    name: 'paste-names',
    viewer: 'admin',
    path: '/lead/people/paste',
    prepare: (page) => getField(page, 'Names').fill('Tanner, Joy\nWinifred Ashby\nWill Harker, Jr.'),
    readyText: 'Already listed',
  },
  { name: 'drafts-review', viewer: 'admin', path: '/lead/drafts', readyText: 'Temple baptisms' },
  {
    name: 'announcement-editor',
    viewer: 'admin',
    path: '/lead/drafts',
    buttons: ['Review Temple baptisms'],
    readyText: 'Reject',
  },
  { name: 'outbox', viewer: 'admin', path: '/outbox', readyText: 'Everything is sent' },
  { name: 'team', viewer: 'admin', path: '/lead/team', readyText: 'Joy Tanner' },
  {
    name: 'team-member',
    viewer: 'admin',
    path: '/lead/team',
    buttons: [/Linnea Hollowell/],
    readyText: 'Save role',
  },
  {
    name: 'invite',
    viewer: 'admin',
    path: '/lead/team',
    buttons: ['Invite someone'],
    readyText: 'Send invitation',
  },
  { name: 'ward-settings', viewer: 'admin', path: '/lead/ward', readyText: 'Ward Settings' },
  {
    name: 'time-zone',
    viewer: 'admin',
    path: '/lead/ward',
    buttons: [/^Time zone/],
    readyText: /^[\w -]+ Time$/,
  },
  { name: 'ward-code', viewer: 'admin', path: '/lead/ward/code', readyText: 'Foyer poster' },
  {
    name: 'sole-admin',
    viewer: 'admin',
    path: '/settings/delete-account',
    readyText: 'You are the only admin',
  },
];

export async function openCatalogScreen(page: Page, screen: CatalogScreen, wardCode: string): Promise<void> {
  await page.goto(screen.path);
  for (const name of screen.buttons ?? []) await getButton(page, name).click();
  await screen.prepare?.(page, wardCode);
  await getText(page, screen.readyText).first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  // A trial click waits for the sheet's slide-in to end.
  if (await getSheet(page).count()) await getSheet(page).getByRole('button').first().click({ trial: true });
}
