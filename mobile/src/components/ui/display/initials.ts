const LETTER = /\p{L}/u;

/** Returns the initials of the first and last word. Caseless scripts get one letter, since two would read as a word. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name
    .split(/\s+/)
    .flatMap(word => LETTER.exec(word)?.[0] ?? []);
  const isCaseless = first.toUpperCase() === first.toLowerCase();
  return isCaseless ? first : `${first}${others.at(-1) ?? ''}`.toUpperCase();
}
