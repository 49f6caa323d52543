import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { parseSettings, settingsSchema } from '../../../server/src/settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://homefolk@127.0.0.1/homefolk',
  APP_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://homefolk.example/',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'hello@homefolk.example',
  MEDIA_DIR: 'media',
};

test('the six required settings are enough', () => {
  expect(parseSettings(REQUIRED_SETTINGS)).toMatchObject({
    PUBLIC_URL: 'https://homefolk.example',
    TRUST_PROXY: 0,
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))(
  'an empty %s is reported as missing',
  name => {
    expect(() => parseSettings({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(
      `${name} is missing`,
    );
  },
);

test('a malformed secret is named without its value', () => {
  const parseShortSecret = () =>
    parseSettings({ ...REQUIRED_SETTINGS, APP_SECRET: 'hunter2' });

  expect(parseShortSecret).toThrow('APP_SECRET is malformed');
  expect(parseShortSecret).not.toThrow('hunter2');
});

test('DATABASE_URL may name a Unix socket', () => {
  const DATABASE_URL = 'postgres:///homefolk?host=/var/run/postgresql';

  expect(parseSettings({ ...REQUIRED_SETTINGS, DATABASE_URL })).toMatchObject({
    DATABASE_URL,
  });
});

test('an incomplete group of settings names what is missing', () => {
  expect(() =>
    parseSettings({ ...REQUIRED_SETTINGS, S3_URL: 'http://127.0.0.1:8333' }),
  ).toThrow('S3_BUCKET is required with S3_URL');
});

test('every setting is documented', async () => {
  const manual = await readFile('docs/settings.md', 'utf8');

  const undocumentedNames = Object.keys(settingsSchema.shape).filter(
    name => !manual.includes(`\`${name}\``),
  );

  expect(undocumentedNames).toEqual([]);
});
