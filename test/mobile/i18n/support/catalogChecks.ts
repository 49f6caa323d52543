import type { Messages } from './catalogFiles';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns the keys of `messages` without their plural suffixes. */
export function getBaseKeys(messages: Messages): string[] {
  return [
    ...new Set(
      Object.keys(messages).map(key => key.replace(PLURAL_SUFFIX, '')),
    ),
  ];
}

/** Returns the keys and plural forms that `locale` needs and `messages` lacks. */
export function findMissingKeys(
  english: Messages,
  messages: Messages,
  locale: string,
): string[] {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  return getBaseKeys(english)
    .flatMap(key =>
      key in english
        ? key
        : pluralCategories.map(category => `${key}_${category}`),
    )
    .filter(key => !messages[key]?.trim());
}

export function findExtraKeys(english: Messages, messages: Messages): string[] {
  const englishKeys = new Set(getBaseKeys(english));
  return getBaseKeys(messages).filter(key => !englishKeys.has(key));
}

/** Returns the keys whose placeholders or tags differ from English. Only the `other` form must show the count. */
export function findChangedPlaceholders(
  english: Messages,
  messages: Messages,
): string[] {
  return Object.keys(messages).filter(key => {
    const englishKey = key.replace(PLURAL_SUFFIX, '_other');
    const isCountOptional = key !== englishKey;
    const listPlaceholders = (message = '') =>
      [...new Set(message.match(/\{\{.*?\}\}|<\/?\w+>/g))]
        .filter(
          placeholder => !(isCountOptional && placeholder === '{{count}}'),
        )
        .sort()
        .join();
    return (
      listPlaceholders(messages[key]) !== listPlaceholders(english[englishKey])
    );
  });
}
