import { tokenize } from 'linkifyjs';

export interface TextSegment {
  text: string;
  url?: string;
}

const WEB_URL = /^https?:\/\//i;

/** Splits `text` at its links. Only http and https addresses get a `url`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map(token => {
    const url = token.toHref('https');
    return token.isLink && WEB_URL.test(url)
      ? { text: token.toString(), url }
      : { text: token.toString() };
  });
}
