import type { Context } from '../server/src/context';
import { sql } from '../server/src/db/sql';
import { getMe } from '../server/src/services/accounts/me';
import type { SimulatedCity } from './preview/panel/simulatedCities';

export interface TestLogin {
  memberId: string;
  email: string;
  firstName: string;
  avatarUrl: string | null;
  description: string;
  city: SimulatedCity;
}

const FEATURED_MEMBERS = [
  { name: 'amara', city: 'Manchester', description: 'Start here. Nigerian' },
  { name: 'tunde', city: 'Manchester', description: 'Nigerian' },
  { name: 'ngozi', city: 'Manchester', description: 'Nigerian' },
  { name: 'layla', city: 'Berlin', description: 'Syrian' },
  { name: 'olena', city: 'Warsaw', description: 'Premium. Ukrainian' },
  { name: 'nusrat', city: 'London', description: 'Bangladeshi' },
  { name: 'mei', city: 'Toronto', description: 'Chinese' },
  { name: 'valentina', city: 'Madrid', description: 'Venezuelan' },
  { name: 'grace', city: 'Manchester', description: 'Moderator' },
] as const;

/** Lists the seeded members whom the dev panel offers, without any whose account was deleted. */
export async function listTestLogins(context: Context): Promise<TestLogin[]> {
  const logins: TestLogin[] = [];
  for (const { name, city, description } of FEATURED_MEMBERS) {
    const email = `${name}@homefolk.example`;
    const member = await context.db.queryOptional<{ id: string }>(sql`
      SELECT users.id FROM identities JOIN users ON users.id = user_id
      WHERE method = 'email' AND identifier = ${email} AND status <> 'deleted'`);
    if (member) {
      const { firstName, photos } = await getMe(context, member.id);
      const avatarUrl = photos[0]?.thumbnailUrl ?? null;
      logins.push({
        memberId: member.id,
        email,
        firstName,
        avatarUrl,
        description,
        city,
      });
    }
  }
  return logins;
}
