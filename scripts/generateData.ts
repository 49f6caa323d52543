// Writes contract/data/generated/ from GeoNames (CC BY 4.0) and the Unicode CLDR.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { APP_LOCALES } from '@homefolk/contract/rules/locales';
import { buildCityTables } from './referenceData/cities';
import {
  buildCountrySearchKeys,
  buildLanguageSearchKeys,
  buildLanguageSuggestions,
  buildLocaleNames,
} from './referenceData/names';

const OUTPUT_DIRECTORY = 'contract/data/generated';

/** One entry per line keeps both the files and their diffs small. */
function serializeTable(table: object): string {
  if (Array.isArray(table)) {
    return `[\n${table.map(row => JSON.stringify(row)).join(',\n')}\n]\n`;
  }
  const lines = Object.entries(table).map(
    ([key, value]) => `${JSON.stringify(key)}:${JSON.stringify(value)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

async function writeTable(name: string, table: object): Promise<void> {
  const path = join(OUTPUT_DIRECTORY, `${name}.json`);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, serializeTable(table));
}

const { cityRows, citySearchKeys } = buildCityTables();

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await writeTable('cities', cityRows);
await writeTable('citySearchKeys', citySearchKeys);
await writeTable('countrySearchKeys', buildCountrySearchKeys());
await writeTable('languageSearchKeys', buildLanguageSearchKeys());
await writeTable('languageSuggestions', buildLanguageSuggestions());
for (const locale of APP_LOCALES) {
  await writeTable(`names/${locale}`, buildLocaleNames(locale));
}
