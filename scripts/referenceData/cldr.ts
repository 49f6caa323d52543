import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

type NameKind = 'territories' | 'languages';
type NamesByCode = Record<string, string>;

interface NamesFile {
  main: Record<string, { localeDisplayNames: Record<NameKind, NamesByCode> }>;
}

interface LanguageUse {
  _populationPercent: string;
  _officialStatus?: string;
}

interface TerritoryInfoFile {
  supplemental: {
    territoryInfo: Record<
      string,
      { languagePopulation?: Record<string, LanguageUse> }
    >;
  };
}

const require = createRequire(import.meta.url);
const NAMES_DIRECTORY = join(
  dirname(require.resolve('cldr-localenames-full/package.json')),
  'main',
);

function readJsonFile<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { territoryInfo } = readJsonFile<TerritoryInfoFile>(
  require.resolve('cldr-core/supplemental/territoryInfo.json'),
).supplemental;

/** Returns an empty table if the CLDR has no such names in `locale`. */
export function readCldrNames(locale: string, kind: NameKind): NamesByCode {
  const path = join(NAMES_DIRECTORY, locale, `${kind}.json`);
  if (!existsSync(path)) {
    return {};
  }
  const { main } = readJsonFile<NamesFile>(path);
  return main[locale]?.localeDisplayNames[kind] ?? {};
}

/** Returns the locales used in `countryCode`, most widely used first. */
export function listCountryLocales(countryCode: string) {
  return Object.entries(territoryInfo[countryCode]?.languagePopulation ?? {})
    .map(([locale, use]) => ({
      locale: locale.replace('_', '-'),
      populationPercent: Number(use._populationPercent),
      isOfficial: ['official', 'de_facto_official'].includes(
        use._officialStatus ?? '',
      ),
    }))
    .sort((a, b) => b.populationPercent - a.populationPercent);
}
