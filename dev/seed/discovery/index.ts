import type { AppLocale } from '@homefolk/contract/rules/locales';
import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { sql } from '../../../server/src/db/sql';
import { offsetPoint } from '../../offsetPoint';
import { insertMember, type MemberFields } from '../insertMember';
import { createPastContext, type SeedStep } from '../seedStep';
import { readMemberRows, type MemberRow } from './memberRows';
import { drawPortrait } from './portraits';
import { SEED_CITIES } from './seedCities';

const MEMBERSHIP_AGE_MS = 90 * DAY_MS;
/** Successive multiples of this angle spread members evenly around a city. */
const GOLDEN_ANGLE_RADIANS = 2.4;

const APP_LOCALES_BY_NAME: Record<string, AppLocale> = { layla: 'ar' };
const PHOTO_COUNTS_BY_NAME: Record<string, number> = {
  amara: 2,
  tunde: 3,
  funmi: 3,
  ngozi: 2,
  layla: 2,
  sami: 2,
  olena: 2,
};

async function buildMemberFields(
  row: MemberRow,
  rowIndex: number,
  now: Date,
): Promise<Partial<MemberFields>> {
  const { timeZone, ...cityCentre } = SEED_CITIES[row.city];
  const bearing = rowIndex * GOLDEN_ANGLE_RADIANS;
  const daysSinceBirth = row.age * 365.25 + 10 + rowIndex;
  const bornHere = row.flags.includes('born_here');
  const photos = Array.from(
    { length: PHOTO_COUNTS_BY_NAME[row.name] ?? 1 },
    (_, photoIndex) => drawPortrait(row, photoIndex),
  );
  return {
    firstName: row.firstName,
    birthDate: addMilliseconds(now, -daysSinceBirth * DAY_MS)
      .toISOString()
      .slice(0, 10),
    bio: row.bio,
    homeCountry: row.homeCountry,
    cultureTags: row.cultureTags,
    languages: row.languages,
    lookingFor: row.lookingFor,
    profession: row.profession,
    bornHere,
    arrivalYear: bornHere ? null : now.getUTCFullYear() - row.yearsSinceArrival,
    appLocale: APP_LOCALES_BY_NAME[row.name] ?? 'en',
    timeZone,
    location: offsetPoint(
      cityCentre,
      row.distanceKm * Math.cos(bearing),
      row.distanceKm * Math.sin(bearing),
    ),
    verification: row.flags.includes('verified') ? 'approved' : 'none',
    role: row.flags.includes('moderator') ? 'moderator' : 'member',
    premiumUntil: row.flags.includes('premium')
      ? addMilliseconds(now, 365 * DAY_MS)
      : null,
    boostUntil: row.flags.includes('boosted')
      ? addMilliseconds(now, DAY_MS)
      : null,
    photos: await Promise.all(photos),
  };
}

const seedMembers: SeedStep = async (context, ids) => {
  const now = context.clock.now();
  const pastContext = createPastContext(context, MEMBERSHIP_AGE_MS);
  const rows = await readMemberRows();
  // Portraits are drawn in the background while earlier members are inserted.
  const members = rows.map((row, rowIndex) => ({
    name: row.name,
    pendingFields: buildMemberFields(row, rowIndex, now),
  }));
  for (const { name, pendingFields } of members) {
    ids.set(name, await insertMember(pastContext, await pendingFields));
  }
  await context.db.execute(sql`UPDATE users SET last_active_at = ${now}`);
};

export const discoverySeedSteps: SeedStep[] = [seedMembers];
