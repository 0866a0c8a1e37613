import { LIMITS } from '../limits';

export const HYMN_NUMBER_MESSAGE = `A hymn number is a whole number from 1 to ${LIMITS.hymnNumber}.`;

export function buildHymnUrl(hymnUrlPattern: string | null, hymnNumber: number | null): string | null {
  if (hymnUrlPattern === null || hymnNumber === null) return null;
  return hymnUrlPattern.replaceAll('{n}', String(hymnNumber));
}

/** The pattern that uses the `GET /hymns/:n` redirect of the server at `serverUrl`. */
export function buildDefaultHymnUrlPattern(serverUrl: string): string {
  return `${serverUrl}/hymns/{n}`;
}
