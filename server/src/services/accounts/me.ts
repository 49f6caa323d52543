import type { Me } from '@homefolk/contract';
import { calculateAge } from '@homefolk/contract/rules/age';
import type { Context } from '../../context';
import { sql } from '../../db/sql';
import { selectMediaList, toMediaRef, type MediaRow } from '../media/mediaRefs';
import { lockMembers } from '../members/memberLock';

interface MeRow extends Omit<
  Me,
  'age' | 'photos' | 'premiumUntil' | 'boostUntil' | 'createdAt'
> {
  photos: MediaRow[];
  premiumUntil: Date | null;
  boostUntil: Date | null;
  createdAt: Date;
}

export async function getMe(context: Context, userId: string): Promise<Me> {
  const now = context.clock.now();
  const row = await context.db.queryOne<MeRow>(sql`
    SELECT id, first_name, birth_date, bio, home_country, culture_tags, languages, looking_for,
      profession, arrival_year, born_here, app_locale, time_zone, current_country, city, city_id,
      location_mode, verification, private_browsing, paused, show_verified_only, request_policy,
      role, status, verified_photo_keys, premium_until, boost_until, created_at,
      onboarded_at IS NOT NULL AS is_onboarded,
      coalesce(premium_until > ${now}, false) AS is_premium,
      ${selectMediaList(sql`users.photo_keys`)} AS photos
    FROM users
    WHERE id = ${userId}`);
  return {
    ...row,
    age: row.birthDate ? calculateAge(row.birthDate, now) : null,
    photos: row.photos.map(photo => toMediaRef(context, photo, 'member')),
    premiumUntil: row.premiumUntil?.toISOString() ?? null,
    boostUntil: row.boostUntil?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Returns the member, whose row no other transaction can change until this one ends. */
export async function lockMe(
  transaction: Context,
  userId: string,
): Promise<Me> {
  await lockMembers(transaction, [userId]);
  return getMe(transaction, userId);
}
