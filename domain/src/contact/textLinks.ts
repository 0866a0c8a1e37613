import { tokenize } from 'linkifyjs';
import { isOpenableUrl } from './links';

export interface TextSegment {
  text: string;
  url: string | null;
}

/** Splits `text` at its web and email addresses. The segments join back into `text`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return { text: token.toString(), url: token.isLink && isOpenableUrl(url) ? url : null };
  });
}
