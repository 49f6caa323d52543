import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../../../mobile/src');
const LOCALES_DIRECTORY = path.join(SOURCE_DIRECTORY, 'i18n/locales');
const NOTIFICATION_TEXT_DIRECTORY = path.resolve(
  SOURCE_DIRECTORY,
  '../../contract/data/notificationText',
);

export const catalogLocales = readdirSync(LOCALES_DIRECTORY);

/** Messages by `namespace:dotted.key`. */
export type Messages = Record<string, string>;

function flattenMessages(node: object, prefix: string): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

function readNamespace(namespace: string, filePath: string) {
  return flattenMessages(
    JSON.parse(readFileSync(filePath, 'utf8')),
    `${namespace}:`,
  );
}

export function readMessages(locale: string): Messages {
  const directory = path.join(LOCALES_DIRECTORY, locale);
  return Object.fromEntries([
    ...readdirSync(directory)
      .filter(fileName => fileName.endsWith('.json'))
      .flatMap(fileName =>
        readNamespace(
          path.basename(fileName, '.json'),
          path.join(directory, fileName),
        ),
      ),
    ...readNamespace(
      'notificationText',
      path.join(NOTIFICATION_TEXT_DIRECTORY, `${locale}.json`),
    ),
  ]);
}

export function readSourceFiles(): Record<string, string> {
  return Object.fromEntries(
    readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .filter(fileName => /\.tsx?$/.test(fileName))
      .map(fileName => [
        fileName,
        readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
      ]),
  );
}
