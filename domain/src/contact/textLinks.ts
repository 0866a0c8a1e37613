import { tokenize } from 'linkifyjs';
import { isOpenableUrl } from './links';

const SCHEME_WWW_OR_PATH = /^mailto:|^www\.|\//i;
const COMMON_DOMAIN_SUFFIX = /\.(com|org|net|edu|gov|(co|com|org)\.[a-z]{2})([:?#]|$)/i;

export interface TextSegment {
  text: string;
  url: string | null;
}

/** False for "dish.Call": many words are top-level domains, so a missing space parses as a host name. */
function isLikelyUrl(text: string): boolean {
  return SCHEME_WWW_OR_PATH.test(text) || COMMON_DOMAIN_SUFFIX.test(text);
}

/** Splits `text` at its web and email addresses. The segments join back into `text`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const { type, value, href } = token.toObject('https');
    const isLink = type === 'email' || (type === 'url' && isLikelyUrl(value));
    return { text: value, url: isLink && isOpenableUrl(href) ? href : null };
  });
}
