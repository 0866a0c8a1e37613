import { describe, expect, test } from 'vitest';
import { normalizePhone } from '../../src/contact/phone';

describe('normalizePhone', () => {
  test.each([
    ['+1 555 010 0199', '+15550100199'],
    ['(+676) 555 0199', '+6765550199'],
    ['+676 23456', '+67623456'],
    ['+689 40 12 34 56', '+68940123456'],
    ['+49 6221 54 1234567', '+496221541234567'],
    ['+1 801/555/0199', '+18015550199'],
    ['+49 33203/12345', '+493320312345'],
    ['+44 (0)20 7946 0958', '+442079460958'],
  ])('keeps the typed "+" of %s', (text, expected) => {
    expect(normalizePhone(text)).toBe(expected);
  });

  test.each([
    ['(801) 555-0199', '8015550199'],
    ['1 801 555 0199', '18015550199'],
    ['1 801/555/0199', '18015550199'],
    ['801.555.0199', '8015550199'],
    ['801/555-0199', '8015550199'],
    ['033203/12345', '03320312345'],
    ['98765 43210', '9876543210'],
    ['0044 207 946 0958', '00442079460958'],
  ])('invents no "+" for %s', (text, expected) => {
    expect(normalizePhone(text)).toBe(expected);
  });

  test.each(['0000000', '123456789012345'])('accepts %s, since only the digit count is checked', (text) => {
    expect(normalizePhone(text)).toBe(text);
  });

  test.each(['123456', '1234567890123456', '+44 (0) 1234', '', null])(
    'rejects %j for its digit count',
    (text) => {
      expect(normalizePhone(text)).toBeNull();
    },
  );

  test.each([' x12', 'x12', ' ext. 12', ', Ext 12', ' extension 12', ' #12', ' (ext. 12)'])(
    'does not dial the extension "%s"',
    (extension) => {
      expect(normalizePhone(`801-555-0199${extension}`)).toBe('8015550199');
    },
  );

  test.each([
    '555-0101 555-0102',
    '555-0101, 555-0102',
    '555-0101 or 555-0102',
    '555-0101 / 555-0102',
    '801-555-0101/02',
    '555-0101(555-0102)',
    '+1 555-0101 555-0102',
    '+15550101 5550102',
    '+1 801/555/0101/0102',
    '+676 23456/7',
    '+676 23456/23457',
    '+685 21234 67890',
    '23456/23457',
  ])('rejects the two numbers in "%s"', (text) => {
    expect(normalizePhone(text)).toBeNull();
  });

  test.each(['555-0199 after 5', 'Room 12, 555-0199', '1-800-555-HELP', 'Ask the clerk'])(
    'rejects the words in "%s"',
    (text) => {
      expect(normalizePhone(text)).toBeNull();
    },
  );

  test.each([
    ['direction marks', '\u202a801 555 0199\u202c'],
    ['non-breaking spaces and hyphens', '801\u00a0555\u20110199'],
    ['full-width digits', '８０１－５５５－０１９９'],
  ])('reads a pasted number with %s', (_description, text) => {
    expect(normalizePhone(text)).toBe('8015550199');
  });
});
