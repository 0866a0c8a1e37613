export const WARD_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const WARD_CODE_LENGTH = 6;
export const WARD_CODE_PATTERN = /^[A-Z2-9]{6}$/;

/** Ignores case, spaces and hyphens, and reads 0 as O and 1 as I. */
export function normalizeWardCode(input: string): string {
  return input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I');
}
