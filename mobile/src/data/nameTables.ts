import englishTagNames from '@homefolk/contract/data/cultureTags/names/en.json';
import englishCldrNames from '@homefolk/contract/data/generated/names/en.json';
import type { AppLocale } from '@homefolk/contract/rules/locales';
import { createLazyValue, type LazyValue } from './lazyValue';

type NamesByCode = Partial<Record<string, string>>;
type JsonLoader<Content> = () => Promise<{ default: Content }>;

export type NameKind = 'countries' | 'languages' | 'cultureTags';
export type NameTables = Record<NameKind, NamesByCode>;

export const ENGLISH_NAMES: NameTables = {
  ...englishCldrNames,
  cultureTags: englishTagNames,
};

function createLazyNames(
  loadCldrNames: JsonLoader<Omit<NameTables, 'cultureTags'>>,
  loadTagNames: JsonLoader<NamesByCode>,
): LazyValue<NameTables> {
  return createLazyValue(async () => {
    const [cldrNames, tagNames] = await Promise.all([
      loadCldrNames(),
      loadTagNames(),
    ]);
    return { ...cldrNames.default, cultureTags: tagNames.default };
  });
}

// Metro resolves only literal import paths.
export const TRANSLATED_NAMES: Record<
  Exclude<AppLocale, 'en'>,
  LazyValue<NameTables>
> = {
  es: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/es.json'),
    () => import('@homefolk/contract/data/cultureTags/names/es.json'),
  ),
  ar: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/ar.json'),
    () => import('@homefolk/contract/data/cultureTags/names/ar.json'),
  ),
  fr: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/fr.json'),
    () => import('@homefolk/contract/data/cultureTags/names/fr.json'),
  ),
  hi: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/hi.json'),
    () => import('@homefolk/contract/data/cultureTags/names/hi.json'),
  ),
  zh: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/zh.json'),
    () => import('@homefolk/contract/data/cultureTags/names/zh.json'),
  ),
  uk: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/uk.json'),
    () => import('@homefolk/contract/data/cultureTags/names/uk.json'),
  ),
  ru: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/ru.json'),
    () => import('@homefolk/contract/data/cultureTags/names/ru.json'),
  ),
  bn: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/bn.json'),
    () => import('@homefolk/contract/data/cultureTags/names/bn.json'),
  ),
  fa: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/fa.json'),
    () => import('@homefolk/contract/data/cultureTags/names/fa.json'),
  ),
  fil: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/fil.json'),
    () => import('@homefolk/contract/data/cultureTags/names/fil.json'),
  ),
  ur: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/ur.json'),
    () => import('@homefolk/contract/data/cultureTags/names/ur.json'),
  ),
  pt: createLazyNames(
    () => import('@homefolk/contract/data/generated/names/pt.json'),
    () => import('@homefolk/contract/data/cultureTags/names/pt.json'),
  ),
};
