import type { Ward } from '@prelude/domain/wards/wardSchemas';
import { sendHttpRequest } from './httpRequest';

export const API_URL = process.env.TEST_API_URL!;
const FIXTURES_URL = process.env.TEST_FIXTURES_URL!;

export interface User {
  token: string;
}

export interface SampleWard {
  ward: Ward & { code: string };
  admin: User;
  editor: User;
  /** Leads the Young Women. */
  auxiliary: User;
  member: User;
}

async function requestJson(method: string, url: string, body?: object, user?: User): Promise<any> {
  const headers = {
    ...(body && { 'content-type': 'application/json' }),
    ...(user && { authorization: `Bearer ${user.token}` }),
  };
  const { status, text } = await sendHttpRequest({ method, url, headers, body: JSON.stringify(body) });
  if (status >= 300) throw new Error(`${method} ${url} returned status ${status}: ${text}`);
  return JSON.parse(text);
}

/** A new ward with the sample content of `npm run dev`. `settings` overrides the ward's. */
export function createSampleWard(settings: object = {}): Promise<SampleWard> {
  return requestJson('POST', `${FIXTURES_URL}/sample-wards`, settings);
}

/** A user who follows no ward. */
export function createNewcomer(): Promise<User> {
  return requestJson('POST', `${FIXTURES_URL}/users`, {});
}

export async function fetchSignInCode(email: string): Promise<string> {
  const [latestMessage] = await requestJson('GET', `${FIXTURES_URL}/mail/${email}`);
  return /\d{6}/.exec(latestMessage.subject)![0];
}

/** Returns and removes the pushes that the API sent to `pushToken`. */
export function takePushes(pushToken: string): Promise<{ title: string; body: string; data: object }[]> {
  return requestJson('GET', `${FIXTURES_URL}/pushes/${pushToken}`);
}

export function fetchAs(user: User, path: string): Promise<any> {
  return requestJson('GET', API_URL + path, undefined, user);
}

export function postAs(user: User, path: string, body: object = {}): Promise<any> {
  return requestJson('POST', API_URL + path, body, user);
}

/** Finds an announcement among those that the ward's editor can read. */
export async function fetchAnnouncement({ editor, ward }: SampleWard, title: string): Promise<any> {
  const announcements = await fetchAs(editor, `/wards/${ward.id}/announcements`);
  return announcements.find((announcement: { title: string }) => announcement.title === title);
}
