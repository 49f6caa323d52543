import type { MemberProfile } from '@homefolk/contract';
import { calculateAge } from '@homefolk/contract/rules/age';
import type { Context } from '../../context';
import { inlineLimit, sql } from '../../db/sql';
import { selectDistanceBand } from '../discovery/distance';
import { selectMediaList, toMediaRef, type MediaRow } from '../media/mediaRefs';
import {
  selectMemberSummary,
  toMemberSummary,
  type MemberSummaryRow,
} from '../members/memberSummary';
import { getPairState, toRelationship } from './relationship';

const MAX_LISTED_MUTUAL_CONNECTIONS = 12;

type MutualConnections = Pick<
  MemberProfile,
  'mutualConnectionCount' | 'mutualConnections'
>;

interface ProfileRow extends Omit<
  MemberProfile,
  'age' | 'photos' | 'relationship' | keyof MutualConnections
> {
  birthDate: string;
  photos: MediaRow[];
}

async function getMutualConnections(
  context: Context,
  viewerId: string,
  memberId: string,
): Promise<MutualConnections> {
  const rows = await context.db.query<{
    member: MemberSummaryRow;
    totalCount: number;
  }>(sql`
    SELECT ${selectMemberSummary(viewerId, sql`listed.member_id`)} AS member, total_count
    FROM (
      SELECT mutual.member_id, count(*) OVER () AS total_count
      FROM (
        SELECT member_id FROM member_connections WHERE user_id = ${viewerId}
        INTERSECT
        SELECT member_id FROM member_connections WHERE user_id = ${memberId} AND user_id <> ${viewerId}
      ) AS mutual
      JOIN member_visibility(${viewerId}, mutual.member_id) AS visibility ON visibility.is_listed
      ORDER BY mutual.member_id
      ${inlineLimit(MAX_LISTED_MUTUAL_CONNECTIONS)}
    ) AS listed`);
  return {
    mutualConnectionCount: rows[0]?.totalCount ?? 0,
    mutualConnections: rows.map(row =>
      toMemberSummary(context, row.member, viewerId),
    ),
  };
}

export async function getMemberProfile(
  context: Context,
  viewerId: string,
  memberId: string,
): Promise<MemberProfile> {
  const pairState = await getPairState(context, viewerId, memberId);
  const { birthDate, photos, ...fields } = await context.db
    .queryOne<ProfileRow>(sql`
    SELECT id, first_name, birth_date, bio, home_country, current_country, culture_tags, languages,
      looking_for, profession, arrival_year, born_here,
      verification = 'approved' AS is_verified,
      ${selectMediaList(sql`users.photo_keys`)} AS photos,
      CASE WHEN id <> ${viewerId} THEN ${selectDistanceBand(viewerId, memberId)} END AS distance_band
    FROM users
    WHERE id = ${memberId}`);
  return {
    ...fields,
    ...(await getMutualConnections(context, viewerId, memberId)),
    age: calculateAge(birthDate, context.clock.now()),
    photos: photos.map(photo => toMediaRef(context, photo, { viewerId })),
    relationship: toRelationship(pairState),
  };
}
