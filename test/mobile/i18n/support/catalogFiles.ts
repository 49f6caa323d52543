import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../../..');

export const CATALOG_DIRECTORIES = {
  app: 'mobile/src/i18n/locales',
  shared: 'contract/data/locales',
  server: 'server/src/i18n/locales',
};

/** Messages by `namespace:dotted.key`. */
export type Messages = Record<string, string>;

function flattenMessages(node: object, prefix: string): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

export function readMessages(
  locale: string,
  directory = CATALOG_DIRECTORIES.app,
): Messages {
  const catalog = JSON.parse(
    readFileSync(
      path.join(ROOT_DIRECTORY, directory, `${locale}.json`),
      'utf8',
    ),
  );
  return Object.fromEntries(
    Object.keys(catalog).flatMap(namespace =>
      flattenMessages(catalog[namespace], `${namespace}:`),
    ),
  );
}

export function readSourceFiles(directory: string): Record<string, string> {
  const sourceDirectory = path.join(ROOT_DIRECTORY, directory);
  return Object.fromEntries(
    readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
      .filter(fileName => /\.tsx?$/.test(fileName))
      .map(fileName => [
        fileName,
        readFileSync(path.join(sourceDirectory, fileName), 'utf8'),
      ]),
  );
}
