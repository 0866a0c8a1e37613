import { describe, expect, test } from 'vitest';
import {
  buildJoinLink,
  buildQrPayload,
  parseCodeInput,
  parseJoinLink,
  parseWardQr,
} from '../../src/wards/wardLinks';

test('the QR payload has the form ward:<code>', () => {
  expect(buildQrPayload('CEDAR7')).toBe('ward:CEDAR7');
});

describe('parseJoinLink', () => {
  test.each([
    buildJoinLink('https://prelude.example', 'CEDAR7'),
    'prelude://join/CEDAR7',
    'https://prelude.example/join/cedar7/?source=poster',
    'Follow us on Prelude: https://prelude.example/join/CEDAR7.',
  ])('reads %s', (text) => {
    expect(parseJoinLink(text)).toBe('CEDAR7');
  });

  test.each([
    'https://prelude.example/',
    'prelude://join/',
    'prelude://join/CEDAR',
    'prelude://join/CEDAR77',
  ])('rejects %s', (text) => {
    expect(parseJoinLink(text)).toBeNull();
  });
});

describe('parseWardQr', () => {
  test.each(['ward:CEDAR7', ' WARD:cedar7\n', 'https://prelude.example/join/CEDAR7'])(
    'reads %j',
    (payload) => {
      expect(parseWardQr(payload)).toBe('CEDAR7');
    },
  );

  test.each(['', 'CEDAR7', 'ward:', 'ward:CEDAR77', 'ward:CED@R7', 'reward:CEDAR7', 'WIFI:S:Guests;;'])(
    'rejects %j',
    (payload) => {
      expect(parseWardQr(payload)).toBeNull();
    },
  );
});

test.each([
  ['a partial code', 'ce-d', 'CED'],
  ['only code characters', '“CEDAR7”!', 'CEDAR7'],
  ['the code of a pasted link', 'https://prelude.example/join/CEDAR7', 'CEDAR7'],
])('parseCodeInput keeps %s', (_description, text, expectedText) => {
  expect(parseCodeInput(text)).toBe(expectedText);
});
