import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  url?: string;
}

const WEB_URL = /^https?:\/\//i;
/** Every address has a dot or a colon inside it. */
const POSSIBLE_LINK = /[.:]\S/;

/** Splits `text` at its links. Only http and https addresses get a `url`. */
export function splitLinks(text: string): TextSegment[] {
  // The first `tokenize` call builds a state machine of every top-level domain.
  if (!POSSIBLE_LINK.test(text)) {
    return [{ text }];
  }
  return tokenize(text).map(token => {
    const url = token.toHref('https');
    return token.isLink && WEB_URL.test(url)
      ? { text: token.toString(), url }
      : { text: token.toString() };
  });
}
