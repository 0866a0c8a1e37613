const EXTENSION = /[\s,;(]*(?:x|ext\.?|extension|#)\s*\d+\)?$/i;
const PHONE_NUMBER = /^(\(?\+)?[\d\s().\u2010-\u2015/-]+$/;
// Contacts apps wrap a copied number in these invisible direction marks.
const DIRECTION_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const MIN_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** True for "555-0101 555-0102" and "555-0101/02", whose digits would otherwise pass as one number. */
function hasSecondNumber(text: string): boolean {
  const isInternational = /^\(?(\+|00|011)/.test(text);
  return Array.from(text).some((character, index) => {
    if (extractDigits(text.slice(0, index)).length < MIN_DIGIT_COUNT) return false;
    if (character === '/') return true;
    return (
      character === ' ' && !isInternational && extractDigits(text.slice(index)).length >= MIN_DIGIT_COUNT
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
