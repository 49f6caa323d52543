import type { Options } from '@dicebear/open-peeps';
import { readFile } from 'node:fs/promises';
import {
  countryCodeSchema,
  cultureTagsSchema,
  languageCodeSchema,
} from '@homefolk/contract';
import { LOOKING_FOR_OPTIONS } from '@homefolk/contract/rules/profile';
import { z } from 'zod';
import { SEED_CITIES, type SeedCityName } from './seedCities';

const wordListSchema = z
  .string()
  .transform(text => text.split(' ').filter(Boolean));

const memberRowSchema = z.object({
  /** The member's key in `SeedIds`. */
  name: z.string(),
  firstName: z.string(),
  age: z.coerce.number(),
  homeCountry: countryCodeSchema,
  city: z.enum(Object.keys(SEED_CITIES) as SeedCityName[]),
  /** From the centre of `city`. */
  distanceKm: z.coerce.number(),
  cultureTags: wordListSchema.pipe(cultureTagsSchema),
  languages: wordListSchema.pipe(z.array(languageCodeSchema)),
  lookingFor: wordListSchema.pipe(z.array(z.enum(LOOKING_FOR_OPTIONS))),
  head: z.custom<NonNullable<Options['head']>[number]>(),
  portraitExtras: wordListSchema.pipe(z.array(z.enum(['beard', 'glasses']))),
  profession: z.string(),
  yearsSinceArrival: z.coerce.number(),
  flags: wordListSchema.pipe(
    z.array(
      z.enum(['verified', 'premium', 'boosted', 'moderator', 'born_here']),
    ),
  ),
  bio: z.string(),
});

export type MemberRow = z.infer<typeof memberRowSchema>;

/** Reads members.tsv, in which every person is fictional. */
export async function readMemberRows(): Promise<MemberRow[]> {
  const table = await readFile(new URL('members.tsv', import.meta.url), 'utf8');
  const [columnNames = [], ...rows] = table
    .trimEnd()
    .split(/\r?\n/)
    .map(line => line.split('\t'));
  return rows.map(values =>
    memberRowSchema.parse(
      Object.fromEntries(
        columnNames.map((name, index) => [name, values[index]]),
      ),
    ),
  );
}
