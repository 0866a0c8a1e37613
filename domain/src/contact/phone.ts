const EXTENSION = /[\s,;(]*(?:x|ext\.?|extension|#)\s*\d+\)?$/i;
const PHONE_NUMBER = /^(\(?\+)?[\d\s().\u2010-\u2015/-]+$/;
// An international prefix and its code, or North America's bare "1". No other code starts with 1.
const COUNTRY_CODE = /^\(?(\+|00|011)\D*(1|\d{1,3})|^1\b/;
// Codes 670 to 699, such as Tonga's and Samoa's, whose national numbers can have five digits.
const PACIFIC_COUNTRY_CODE = /^\(?(\+|00|011)\D*6[7-9]\d/;
const ALTERNATE_ENDING = /\/\s*\d{1,3}$/;
// An area code this long starts with the trunk prefix 0, so these digits are a whole number.
const SHORT_NUMBER_BEFORE_SLASH = /^[1-9]\d{4,5}\s*\//;
// Contacts apps wrap a copied number in these invisible direction marks.
const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const MIN_PACIFIC_DIGIT_COUNT = 5;
const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** True for "555-0101 555-0102" and "555-0101/02", whose digits would otherwise pass as one number. */
function hasSecondNumber(text: string): boolean {
  if (ALTERNATE_ENDING.test(text) || SHORT_NUMBER_BEFORE_SLASH.test(text)) return true;
  const minDigitCount = PACIFIC_COUNTRY_CODE.test(text) ? MIN_PACIFIC_DIGIT_COUNT : MIN_DIGIT_COUNT;
  const nationalNumber = text.replace(COUNTRY_CODE, '');
  return Array.from(nationalNumber.matchAll(/\D/g)).some(({ index }) => {
    if (extractDigits(nationalNumber.slice(0, index)).length < minDigitCount) return false;
    return (
      nationalNumber[index] === '/' || extractDigits(nationalNumber.slice(index)).length >= minDigitCount
    );
  });
}

/** The digits to dial, with "+" only if it was typed. Null unless `text` is one number of 7 to 15 digits. */
export function normalizePhone(text: string | null): string | null {
  const number = (text ?? '').normalize('NFKC').replace(DIRECTION_MARKS, '').trim().replace(EXTENSION, '');
  if (!PHONE_NUMBER.test(number) || hasSecondNumber(number)) return null;
  const hasCountryCode = number.includes('+');
  // "+44 (0)20…" shows the trunk prefix, which is not dialled after a country code.
  const digits = extractDigits(hasCountryCode ? number.replace('(0)', '') : number);
  if (digits.length < MIN_DIGIT_COUNT || digits.length > MAX_DIGIT_COUNT) return null;
  return hasCountryCode ? `+${digits}` : digits;
}
