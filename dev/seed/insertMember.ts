import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LocationInput, Me, MediaRef } from '@homefolk/contract';
import type { MediaKind } from '@homefolk/contract/rules/media';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { systemClock } from '../../server/src/runtime/clock';
import type { Context } from '../../server/src/context';
import { sql } from '../../server/src/db/sql';
import { applyLocation } from '../../server/src/services/discovery/applyLocation';
import { registerCultureTags } from '../../server/src/services/discovery/cultureTags';
import { attachMedia } from '../../server/src/services/media/attachments';
import { storeUpload } from '../../server/src/services/media/uploads';

type ProfileField =
  | 'firstName'
  | 'birthDate'
  | 'bio'
  | 'homeCountry'
  | 'cultureTags'
  | 'languages'
  | 'lookingFor'
  | 'profession'
  | 'arrivalYear'
  | 'bornHere'
  | 'appLocale'
  | 'timeZone'
  | 'verification'
  | 'role'
  | 'paused'
  | 'privateBrowsing'
  | 'requestPolicy';

export interface MemberFields extends Pick<Me, ProfileField> {
  location: LocationInput;
  premiumUntil: Date | null;
  boostUntil: Date | null;
  /** Encoded images. */
  photos: Buffer[];
}

const DEFAULT_FIELDS: MemberFields = {
  firstName: 'Amara',
  birthDate: '1995-03-14',
  bio: '',
  homeCountry: 'NG',
  cultureTags: [],
  languages: ['en'],
  lookingFor: ['friends'],
  profession: null,
  arrivalYear: null,
  bornHere: false,
  appLocale: 'en',
  timeZone: 'Europe/London',
  verification: 'none',
  role: 'member',
  paused: false,
  privateBrowsing: false,
  requestPolicy: 'everyone',
  location: { lat: 53.4808, lng: -2.2426 },
  premiumUntil: null,
  boostUntil: null,
  photos: [],
};

/** Stores `content` as an unattached upload of `ownerId`. */
export function storeMedia(
  context: Context,
  ownerId: string,
  content: Buffer,
  kind: MediaKind = 'image',
): Promise<MediaRef> {
  // With a past clock, the sweep job would delete the upload's scratch directory as stale.
  const presentContext = { ...context, clock: systemClock };
  return storeUpload(presentContext, {
    ownerId,
    kind,
    key: randomUUID(),
    async receiveFile(directory) {
      const path = join(directory, 'upload');
      await writeFile(path, content);
      return path;
    },
  });
}

/** Inserts an onboarded member, by default a Nigerian in Manchester, and returns the id. */
export async function insertMember(
  context: Context,
  overrides: Partial<MemberFields> = {},
): Promise<string> {
  const member = { ...DEFAULT_FIELDS, ...overrides };
  const now = context.clock.now();
  const { id } = await context.db.queryOne<{ id: string }>(sql`
    INSERT INTO users (
      first_name, folded_first_name, birth_date, bio, home_country, culture_tags, languages, looking_for,
      profession, folded_profession, arrival_year, born_here, app_locale, time_zone,
      verification, role, paused, private_browsing, request_policy, premium_until, boost_until,
      created_at, onboarded_at, last_active_at
    ) VALUES (
      ${member.firstName}, ${foldForSearch(member.firstName)},
      ${member.birthDate}, ${member.bio}, ${member.homeCountry},
      ${member.cultureTags}, ${member.languages}, ${member.lookingFor},
      ${member.profession}, ${member.profession && foldForSearch(member.profession)},
      ${member.arrivalYear}, ${member.bornHere}, ${member.appLocale}, ${member.timeZone},
      ${member.verification}, ${member.role}, ${member.paused}, ${member.privateBrowsing},
      ${member.requestPolicy}, ${member.premiumUntil}, ${member.boostUntil},
      ${now}, ${now}, ${now}
    )
    RETURNING id`);
  if (member.cultureTags.length > 0) {
    await registerCultureTags(context, id, member.cultureTags);
  }
  await applyLocation(context, id, member.location);
  if (member.photos.length > 0) {
    const photoKeys = [];
    for (const photo of member.photos) {
      const { key } = await storeMedia(context, id, photo);
      photoKeys.push(key);
    }
    await attachMedia(context, id, photoKeys);
    await context.db.execute(
      sql`UPDATE users SET photo_keys = ${photoKeys} WHERE id = ${id}`,
    );
  }
  return id;
}
