import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  normalizeWardCode,
  WARD_CODE_ALPHABET,
  WARD_CODE_LENGTH,
  WARD_CODE_PATTERN,
} from '../../src/wards/wardCode';

test.each([
  ['lower case', 'cedar7', 'CEDAR7'],
  ['spaces', ' CED AR7\n', 'CEDAR7'],
  ['a hyphen', 'CED-AR7', 'CEDAR7'],
  ['an autocorrected dash', 'CED–AR7', 'CEDAR7'],
  ['full-width characters', 'ＣＥＤＡＲ７', 'CEDAR7'],
  ['0 for O and 1 for I', '0L1VE2', 'OLIVE2'],
])('normalizeWardCode accepts %s', (_description, input, expectedCode) => {
  expect(normalizeWardCode(input)).toBe(expectedCode);
});

test('every code that can be issued is valid, and unchanged by normalization', () => {
  const unit = fc.constantFrom(...WARD_CODE_ALPHABET);
  fc.assert(
    fc.property(fc.string({ unit, minLength: WARD_CODE_LENGTH, maxLength: WARD_CODE_LENGTH }), (code) => {
      expect(code).toMatch(WARD_CODE_PATTERN);
      expect(normalizeWardCode(code)).toBe(code);
    }),
  );
});
