import { StartupError } from '../../server/src/runtime/startupError';
import { settingsSchema } from '../../server/src/settings';

const portSchema = settingsSchema.shape.PORT.unwrap();

const devSettingsSchema = settingsSchema.pick({ HOST: true }).extend({
  PREVIEW_PORT: portSchema.default(5173),
  SMTP_PORT: portSchema.default(0),
});

export function readDevSettings() {
  const result = devSettingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(process.env).filter(([, value]) => value),
    ),
  );
  if (!result.success) {
    const names = result.error.issues.map(issue => issue.path.join());
    throw new StartupError(
      `Set ${names.join(' and ')} to a port from 0 to 65535.`,
    );
  }
  return { ...result.data, isReset: process.argv.includes('--reset') };
}

export type DevSettings = ReturnType<typeof readDevSettings>;

/** Returns the origin at which this machine reaches a server that listens on `host`. */
export function getOrigin(host: string, port: number): string {
  const isWildcard = host === '0.0.0.0' || host === '::';
  return `http://${isWildcard ? '127.0.0.1' : host}:${port}`;
}
