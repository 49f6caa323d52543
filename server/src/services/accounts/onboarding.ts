import type { Me, Onboarding } from '@homefolk/contract';
import { ADULT_AGE, calculateAge } from '@homefolk/contract/rules/age';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { applyLocation } from '../discovery/applyLocation';
import { registerCultureTags } from '../discovery/cultureTags';
import { attachMedia } from '../media/attachments';
import { announceNewcomer } from '../notifications/nearbyAlerts';
import { getMe, lockMe } from './me';
import { validateProfileDates } from './profileDates';

export function completeOnboarding(
  context: Context,
  userId: string,
  profile: Onboarding,
): Promise<Me> {
  const now = context.clock.now();
  validateProfileDates(profile, now);
  const isAdult = calculateAge(profile.birthDate, now) >= ADULT_AGE;

  return runInTransaction(context, async transaction => {
    const account = await lockMe(transaction, userId);
    if (account.isOnboarded) {
      throw new ApiError('conflict', 'Onboarding is already complete');
    }
    await attachMedia(transaction, userId, profile.photoKeys, ['image']);
    await applyLocation(transaction, userId, profile.location);
    const cultureTags = await registerCultureTags(
      transaction,
      userId,
      profile.cultureTags,
    );
    await transaction.db.execute(sql`
      UPDATE users SET
        first_name = ${profile.firstName},
        folded_first_name = ${foldForSearch(profile.firstName)},
        birth_date = ${profile.birthDate},
        home_country = ${profile.homeCountry},
        culture_tags = ${cultureTags},
        languages = ${profile.languages},
        looking_for = ${profile.lookingFor},
        photo_keys = ${profile.photoKeys},
        bio = ${profile.bio},
        time_zone = ${profile.timeZone},
        app_locale = ${profile.appLocale ?? account.appLocale},
        announces_join = ${profile.announcesJoin ?? isAdult},
        request_policy = ${isAdult ? 'everyone' : 'verified'},
        consented_at = ${now},
        onboarded_at = ${now}
      WHERE id = ${userId}`);
    await announceNewcomer(transaction, userId);
    return getMe(transaction, userId);
  });
}
