import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildMailtoUrl, isOpenableUrl } from '../../src/contact/links';
import { splitLinks } from '../../src/contact/textLinks';

function listUrls(text: string): string[] {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

describe('isOpenableUrl', () => {
  test.each([
    'https://example.org',
    'HTTP://example.org',
    'mailto:a@example.org',
    'tel:5550199',
    'sms:+15550199',
  ])('accepts %s', (url) => {
    expect(isOpenableUrl(url)).toBe(true);
  });

  test.each([
    'javascript:void(0)',
    'file:///notes.txt',
    'data:text/html,',
    'intent://scan',
    'sms:5550199?body=x',
  ])('rejects %s', (url) => {
    expect(isOpenableUrl(url)).toBe(false);
  });
});

test('buildMailtoUrl escapes the characters that would start a header', () => {
  expect(buildMailtoUrl('mia?cc=x@example.org')).toBe('mailto:mia%3Fcc%3Dx@example.org');
});

describe('splitLinks', () => {
  test.each([
    ['Sign up at https://example.org/list?day=1.', 'https://example.org/list?day=1'],
    ['Details (http://example.org/a) follow', 'http://example.org/a'],
    ['See www.example.org, then call', 'https://www.example.org'],
    ['See Example.org.', 'https://Example.org'],
    ['See example.co.uk', 'https://example.co.uk'],
    ['See www.example.in', 'https://www.example.in'],
    ['See example.in/list', 'https://example.in/list'],
    ['See https://example.in', 'https://example.in'],
    ['Write to mia@example.in', 'mailto:mia@example.in'],
    ['Write to mia.kim@example.org!', 'mailto:mia.kim@example.org'],
    ['Write to mailto:mia@example.org', 'mailto:mia@example.org'],
  ])('finds the link in "%s"', (text, expected) => {
    expect(listUrls(text)).toEqual([expected]);
  });

  test.each([
    'Meet at 6.30 p.m. in room 2',
    'Bring a dish.Call Mia',
    'Meet at 6 p.m.in the gym',
    'Read D&C 4:2',
    '<b>bold</b>',
    'javascript:void(0)',
    'file:///notes.txt',
    'ftp://example.org',
  ])('finds no link in "%s"', (text) => {
    expect(listUrls(text)).toEqual([]);
  });

  test('loses none of the text', () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('\n', ' ', 'Example.org/A', 'a@example.org'),
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment }), (text) => {
        expect(
          splitLinks(text)
            .map((segment) => segment.text)
            .join(''),
        ).toBe(text);
      }),
    );
  });
});
