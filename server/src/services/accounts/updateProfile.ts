import type { Me, ProfileUpdate, ResourceName } from '@homefolk/contract';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { DAY_MS } from '@homefolk/contract/rules/time';
import { ApiError } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { registerCultureTags } from '../discovery/cultureTags';
import { attachMedia, restrictMedia } from '../media/attachments';
import { consumeRollingLimits } from '../rollingLimits';
import { saveDescriptionRevision } from '../safety/evidence/descriptions';
import { getMe, lockMe } from './me';
import { validateProfileDates } from './profileDates';

type Profile = Me & { photoKeys: string[] };
type Field = keyof ProfileUpdate;

/** These fields decide who finds a member, so one account must not cycle through their values. */
const CHANGE_LIMITS = [
  { field: 'birthDate', maxCount: 2, windowMs: 30 * DAY_MS },
  { field: 'homeCountry', maxCount: 2, windowMs: 30 * DAY_MS },
  { field: 'cultureTags', maxCount: 3, windowMs: 7 * DAY_MS },
] as const;

/** These fields decide what the member's Discover and Feed contain. */
const COMMUNITY_FIELDS = [
  'homeCountry',
  'cultureTags',
  'showVerifiedOnly',
  'paused',
] as const;

/** The previous values of these fields stay available to a report. */
const REPORTABLE_FIELDS = [
  'firstName',
  'profession',
  'bio',
  'photoKeys',
] as const;

/** Whether `next[field]` holds a value, or a list item, that `previous[field]` lacks. */
function hasNewValue(previous: Profile, next: Profile, field: Field): boolean {
  const previousValues = [previous[field]].flat();
  return [next[field]].flat().some(value => !previousValues.includes(value));
}

/** Lists are compared without regard to order. */
function hasChanged(previous: Profile, next: Profile, field: Field): boolean {
  return (
    hasNewValue(previous, next, field) || hasNewValue(next, previous, field)
  );
}

function mergeProfile(previous: Profile, update: ProfileUpdate): Profile {
  const merged = { ...previous, ...update };
  const bornHere =
    update.bornHere ?? (previous.bornHere && !update.arrivalYear);
  return {
    ...merged,
    profession: merged.profession || null,
    bornHere,
    arrivalYear: bornHere ? null : merged.arrivalYear,
  };
}

/** Removing a culture tag is never limited, because a member may always reveal less. */
async function consumeChangeLimits(
  transaction: Context,
  previous: Profile,
  next: Profile,
): Promise<void> {
  const limits = CHANGE_LIMITS.filter(({ field }) =>
    hasNewValue(previous, next, field),
  );
  await consumeRollingLimits(
    transaction,
    next.id,
    limits.map(limit => ({
      ...limit,
      name: `${limit.field} change`,
      errorCode: 'change_limit',
    })),
  );
}

async function replacePhotos(
  transaction: Context,
  { photoKeys: previousKeys }: Profile,
  { id, photoKeys }: Profile,
): Promise<void> {
  const addedKeys = photoKeys.filter(key => !previousKeys.includes(key));
  const removedKeys = previousKeys.filter(key => !photoKeys.includes(key));
  await attachMedia(transaction, id, addedKeys, ['image']);
  await restrictMedia(transaction, removedKeys);
}

async function storeProfile({ db }: Context, profile: Profile): Promise<void> {
  await db.execute(sql`
    UPDATE users SET
      first_name = ${profile.firstName},
      folded_first_name = ${foldForSearch(profile.firstName)},
      birth_date = ${profile.birthDate},
      home_country = ${profile.homeCountry},
      culture_tags = ${profile.cultureTags},
      languages = ${profile.languages},
      looking_for = ${profile.lookingFor},
      photo_keys = ${profile.photoKeys},
      bio = ${profile.bio},
      profession = ${profile.profession},
      folded_profession = ${profile.profession && foldForSearch(profile.profession)},
      arrival_year = ${profile.arrivalYear},
      born_here = ${profile.bornHere},
      time_zone = ${profile.timeZone},
      app_locale = ${profile.appLocale},
      paused = ${profile.paused},
      private_browsing = ${profile.privateBrowsing},
      show_verified_only = ${profile.showVerifiedOnly},
      request_policy = ${profile.requestPolicy}
    WHERE id = ${profile.id}`);
}

/** Applies all of `update`, or none of it. */
export function updateProfile(
  context: Context,
  userId: string,
  update: ProfileUpdate,
): Promise<Me> {
  validateProfileDates(update, context.clock.now());

  return runInTransaction(context, async transaction => {
    const me = await lockMe(transaction, userId);
    if (update.privateBrowsing && !me.isPremium) {
      throw new ApiError(
        'premium_required',
        'privateBrowsing requires premium',
      );
    }
    const previous = { ...me, photoKeys: me.photos.map(photo => photo.key) };
    const cultureTags = update.cultureTags
      ? await registerCultureTags(transaction, userId, update.cultureTags)
      : me.cultureTags;
    const next = mergeProfile(previous, { ...update, cultureTags });

    await consumeChangeLimits(transaction, previous, next);
    if (REPORTABLE_FIELDS.some(field => hasChanged(previous, next, field))) {
      await saveDescriptionRevision(transaction, {
        targetType: 'user',
        targetId: userId,
      });
    }
    await storeProfile(transaction, next);
    if (hasChanged(previous, next, 'photoKeys')) {
      await replacePhotos(transaction, previous, next);
    }

    const staleResources: ResourceName[] = ['me', 'profiles'];
    if (COMMUNITY_FIELDS.some(field => hasChanged(previous, next, field))) {
      staleResources.push('discover', 'posts', 'groups');
    }
    transaction.realtime.notifyDataChanged([userId], staleResources);
    return getMe(transaction, userId);
  });
}
