import { parseArgs } from 'node:util';
import { APP_LOCALES } from '@homefolk/contract/rules/locales';
import { z } from 'zod';
import { StartupError } from '../../server/src/runtime/startupError';

const optionsSchema = z.object({
  locale: z.enum(APP_LOCALES).default('en'),
  appearance: z.enum(['light', 'dark']).default('light'),
  width: z.coerce.number().int().min(280).max(800).default(390),
  height: z.coerce.number().int().min(480).max(2000).default(844),
  'text-scale': z.coerce.number().min(1).max(2).default(1),
  scene: z.string().default(''),
  readme: z.boolean().default(false),
});

export type Options = z.infer<typeof optionsSchema>;

export function readOptions(): Options {
  const { values } = parseArgs({
    options: {
      locale: { type: 'string' },
      appearance: { type: 'string' },
      width: { type: 'string' },
      height: { type: 'string' },
      'text-scale': { type: 'string' },
      scene: { type: 'string' },
      readme: { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    throw new StartupError(z.prettifyError(result.error));
  }
  return result.data;
}
