import { normalizeWardCode, WARD_CODE_PATTERN } from './wardCode';

export function buildQrPayload(code: string): string {
  return `ward:${code}`;
}

export function buildJoinLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join/${code}`;
}

function extractCode(text: string, pattern: RegExp): string | null {
  const code = normalizeWardCode(pattern.exec(text.trim())?.[1] ?? '');
  return WARD_CODE_PATTERN.test(code) ? code : null;
}

/** Reads `https://host/join/CODE` and `prelude://join/CODE`, also inside a shared message. */
export function parseJoinLink(text: string): string | null {
  return extractCode(text, /\/join\/([\w-]+)/i);
}

/** Reads either QR code of a ward's poster. */
export function parseWardQr(payload: string): string | null {
  return extractCode(payload, /^ward:(.+)$/i) ?? parseJoinLink(payload);
}

/** What the code field keeps of typed or pasted `text`. */
export function parseCodeInput(text: string): string {
  return parseWardQr(text) ?? normalizeWardCode(text).replace(/[^A-Z2-9]/g, '');
}
