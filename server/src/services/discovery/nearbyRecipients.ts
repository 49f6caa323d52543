import { EARTH_RADIUS_KM } from '@homefolk/contract/rules/distance';
import { sql, type Sql } from '../../db/sql';
import { MIN_UUID } from '../keyset';
import { selectChord } from './distance';

interface RecipientBatch {
  newcomerId: string;
  /** The last id of the previous batch. */
  afterId?: string | null;
  batchSize: number;
}

/**
 * Selects `(id, is_recipient)` for the next `batchSize` members from the newcomer's home country, in
 * id order. A recipient may see the newcomer, and has the newcomer's cell within their own distance
 * filter. Non-recipients are included so that every batch does a bounded amount of work.
 */
export function selectNearbyRecipientBatch({
  newcomerId,
  afterId,
  batchSize,
}: RecipientBatch): Sql {
  const distanceKm = sql`${2 * EARTH_RADIUS_KM} * asin(least(1, ${selectChord(sql`candidate`, sql`newcomer`)} / 2))`;
  return sql`
    SELECT candidate.id,
      candidate.status = 'active' AND candidate.onboarded_at IS NOT NULL
        AND (candidate.max_distance_km IS NULL OR ${distanceKm} <= candidate.max_distance_km)
        AND (SELECT is_listed FROM member_visibility(candidate.id, newcomer.id))
        AS is_recipient
    FROM users AS newcomer,
    LATERAL (
      SELECT id, status, onboarded_at, max_distance_km, last_lat, last_lng
      FROM users
      WHERE home_country = newcomer.home_country AND id > ${afterId ?? MIN_UUID}
      ORDER BY id
      LIMIT ${batchSize}
    ) AS candidate
    WHERE newcomer.id = ${newcomerId}
    ORDER BY candidate.id`;
}
