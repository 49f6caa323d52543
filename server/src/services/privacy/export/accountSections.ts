import { sql } from '../../../db/sql';
import type { ExportSections } from './exportSection';

/** Session, push, purchase and Apple tokens are credentials, and stay out of the file. */
export function selectAccountSections(userId: string): ExportSections {
  return {
    account: sql`
      SELECT id AS page_key, id, role, status, status_reason, suspended_until, premium_until, boost_until,
        created_at, onboarded_at, consented_at, last_active_at
      FROM users WHERE id = ${userId}`,
    profile: sql`
      SELECT id AS page_key, first_name, birth_date, bio, home_country, culture_tags, languages, looking_for,
        photo_keys, profession, arrival_year, born_here, verification, verified_photo_keys
      FROM users WHERE id = ${userId}`,
    location: sql`
      SELECT id AS page_key, current_country, city, city_id, location_mode, last_lat, last_lng, geohash5,
        cell_lat, cell_lng
      FROM users WHERE id = ${userId}`,
    settings: sql`
      SELECT id AS page_key, app_locale, time_zone, paused, private_browsing, request_policy, announces_join,
        show_verified_only, home_country_only, max_distance_km, discover_filters, notification_types,
        shows_previews
      FROM users WHERE id = ${userId}`,
    signInMethods: sql`
      SELECT id AS page_key, method, identifier, created_at FROM identities WHERE user_id = ${userId}`,
    devices: sql`
      SELECT id AS page_key, device_name, platform AS push_platform, created_at, last_used_at
      FROM sessions
      LEFT JOIN device_tokens ON session_id = sessions.id
      WHERE sessions.user_id = ${userId}`,
    subscriptions: sql`
      SELECT md5(store || subscription_id)::uuid AS page_key, store, product_id, state, expires_at
      FROM entitlements WHERE user_id = ${userId}`,
    verificationPoses: sql`
      SELECT md5(is_hands_free::text)::uuid AS page_key, pose_code, is_hands_free, issued_at AS created_at
      FROM verification_poses WHERE user_id = ${userId}`,
    verificationRequests: sql`
      SELECT id AS page_key, pose_code, photo_keys, status, reason, created_at
      FROM verification_requests WHERE user_id = ${userId}`,
    notifications: sql`
      SELECT id AS page_key, event, read, created_at
      FROM notifications
      WHERE user_id = ${userId}
        AND (actor_id IS NULL OR (SELECT shows_content FROM member_visibility(${userId}, actor_id)))`,
  };
}
