import { createHmac, hash } from 'node:crypto';

/** A token has 256 random bits, so an unsalted hash is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function computeHmac(appSecret: string, text: string): string {
  return createHmac('sha256', appSecret).update(text).digest('base64url');
}
