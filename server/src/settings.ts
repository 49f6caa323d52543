import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from './runtime/startupError';

const httpUrl = z.url({ protocol: /^https?$/ });
const port = z.coerce.number().int().min(0).max(65_535);
const positiveInteger = z.coerce.number().int().positive();
const commaSeparatedList = z
  .string()
  .transform(value => value.split(',').map(item => item.trim()));

/** Every setting is documented in docs/settings.md. */
export const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  APP_SECRET: z.string().min(32),
  PUBLIC_URL: httpUrl.transform(url => url.replace(/\/+$/, '')),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIR: z.string(),

  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(4000),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: commaSeparatedList.default([]),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),

  MESSAGES_PER_MINUTE: positiveInteger.default(600),
  RATE_LIMIT_MULTIPLIER: positiveInteger.default(1),

  OPERATOR_NAME: z.string().default('Homefolk'),
  OPERATOR_EMAIL: z.email().optional(),
  MODERATION_TERMS_FILE: z.string().optional(),

  S3_URL: httpUrl.optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),

  SMS_RELAY_URL: httpUrl.optional(),
  SMS_RELAY_TOKEN: z.string().optional(),
  SMS_PER_DAY: positiveInteger.default(1000),
  PUSH_RELAY_URL: httpUrl.optional(),
  PUSH_RELAY_TOKEN: z.string().optional(),

  GOOGLE_CLIENT_IDS: commaSeparatedList.optional(),
  APPLE_CLIENT_IDS: commaSeparatedList.optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_FILE: z.string().optional(),

  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: positiveInteger.optional(),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string().optional(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
});

export type Settings = z.output<typeof settingsSchema>;
type SettingName = keyof Settings;

/** Each group configures one optional feature, and is given either whole or not at all. */
const SETTING_GROUPS: SettingName[][] = [
  ['S3_URL', 'S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'],
  [
    'APP_STORE_BUNDLE_ID',
    'APP_STORE_APP_ID',
    'APP_STORE_ROOT_CERTIFICATE_FILE',
  ],
  ['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE'],
  [
    'APPLE_CLIENT_IDS',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY_FILE',
  ],
];

function findIncompleteGroups(values: Record<string, unknown>): string[] {
  return SETTING_GROUPS.flatMap(group => {
    const givenName = group.find(name => name in values);
    const missingNames = group.filter(name => !(name in values));
    return givenName
      ? missingNames.map(name => `${name} is required with ${givenName}`)
      : [];
  });
}

/** Validates `environment`. Error messages name settings and never include their values. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = settingsSchema.safeParse(values);
  const problems = [
    ...(result.error?.issues ?? []).map(issue => {
      const name = String(issue.path[0]);
      return name in values
        ? `${name} is malformed (${issue.message})`
        : `${name} is missing`;
    }),
    ...findIncompleteGroups(values),
  ];
  if (!result.success || problems.length > 0) {
    throw new StartupError(`Invalid settings: ${problems.join('; ')}.`);
  }
  return result.data;
}

/** Returns what `parseContent` makes of the file that the setting `name` points to, or undefined if it is unset. */
export function loadSettingFile<Result>(
  settings: Settings,
  name: Extract<SettingName, `${string}_FILE`>,
  parseContent: (content: Buffer) => Result,
): Result | undefined {
  const path = settings[name];
  try {
    return path ? parseContent(readFileSync(path)) : undefined;
  } catch {
    throw new StartupError(
      `Invalid settings: ${name} names a file that is unreadable or malformed.`,
    );
  }
}
