import { useMemo } from 'react';
import { useLocale } from '../i18n';
import { useLazyValue } from './lazyValue';
import { ENGLISH_NAMES, TRANSLATED_NAMES, type NameKind } from './nameTables';

/** Names codes in the app's language, or else in English. A member's own culture tag is its own name. */
export function useReferenceNames() {
  const locale = useLocale();
  const names = useLazyValue(
    locale === 'en' ? undefined : TRANSLATED_NAMES[locale],
  );

  return useMemo(() => {
    const createNameGetter = (kind: NameKind) => (code: string) =>
      names?.[kind][code] ?? ENGLISH_NAMES[kind][code] ?? code;
    const getRunningLanguageName = createNameGetter('languages');
    return {
      getCountryName: createNameGetter('countries'),
      // CLDR gives the form for running text, which is lower case in many languages.
      getLanguageName: (code: string) =>
        getRunningLanguageName(code).replace(/^./, initial =>
          initial.toUpperCase(),
        ),
      getCultureTagName: createNameGetter('cultureTags'),
    };
  }, [names]);
}
