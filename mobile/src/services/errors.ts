import { NetworkError } from '../ports/apiClient';

/** An error whose `message` is written for the user. */
export class DisplayableError extends Error {}

export function getErrorMessage(error: unknown): string {
  const isDisplayable = error instanceof DisplayableError || error instanceof NetworkError;
  return isDisplayable ? error.message : 'That didn’t work. Please try again.';
}
