import type {
  Page,
  VerificationCase,
  VerificationDecision,
  VerificationSummary,
} from '@homefolk/contract';
import type { PoseCode } from '@homefolk/contract/rules/verification';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { inlineLimit, sql } from '../../db/sql';
import { getCreationPosition, isAfterPosition, type Position } from '../keyset';
import {
  selectMedia,
  selectMediaList,
  toMediaRef,
  type MediaRow,
} from '../media/mediaRefs';
import { deleteMedia } from '../media/sweep';
import { createNotification } from '../notifications/createNotification';
import { createPaginator } from '../pagination';
import {
  logModerationEvent,
  logModeratorView,
} from '../safety/moderation/moderationLog';

const PAGE_SIZE = 30;

const paginator = createPaginator<Position>('verifications');

interface SummaryRow {
  id: string;
  firstName: string;
  createdAt: Date;
}

interface RequestRow extends SummaryRow {
  userId: string;
  poseCode: PoseCode;
  selfie: MediaRow | null;
  photos: MediaRow[];
}

function toSummary({
  id,
  firstName,
  createdAt,
}: SummaryRow): VerificationSummary {
  return { id, firstName, createdAt: createdAt.toISOString() };
}

export async function listVerificationRequests(
  context: Context,
  moderatorId: string,
  cursor?: string,
): Promise<Page<VerificationSummary>> {
  const position = paginator.decodeCursor(context, cursor);
  const rows = await context.db.query<SummaryRow>(sql`
    SELECT request.id, first_name, request.created_at
    FROM verification_requests AS request
    JOIN users ON users.id = request.user_id AND users.status = 'active'
    WHERE request.status = 'pending' AND user_id <> ${moderatorId}
      AND ${isAfterPosition(sql`request.created_at, request.id`, position)}
    ORDER BY request.created_at, request.id
    ${inlineLimit(PAGE_SIZE + 1)}`);
  return paginator.createPage(context, {
    rows,
    pageSize: PAGE_SIZE,
    getPosition: row => getCreationPosition(row),
    toItem: toSummary,
  });
}

/** Inside a transaction the row stays locked, so two moderators cannot both decide. */
async function loadPendingRequest(
  { db }: Context,
  moderatorId: string,
  requestId: string,
) {
  const row = await db.queryOptional<RequestRow>(sql`
    SELECT request.id, user_id, first_name, pose_code, request.created_at,
      ${selectMedia(sql`request.selfie_key`)} AS selfie,
      ${selectMediaList(sql`reviewed.keys`)} AS photos
    FROM verification_requests AS request
    JOIN users ON users.id = request.user_id AND users.status <> 'deleted',
    LATERAL (
      SELECT array_agg(photo_key) AS keys FROM unnest(users.photo_keys) AS photo_key
      WHERE photo_key = ANY (request.photo_keys)
    ) AS reviewed
    WHERE request.id = ${requestId}
    FOR UPDATE OF request`);
  const { selfie, ...request } = requireFound(row, 'verification request');
  if (request.userId === moderatorId) {
    throw new ApiError(
      'own_case',
      'A moderator cannot review their own verification',
    );
  }
  if (!selfie) {
    throw new ApiError(
      'already_resolved',
      'The verification request is already decided',
    );
  }
  return { ...request, selfie };
}

export async function getVerificationCase(
  context: Context,
  moderatorId: string,
  requestId: string,
): Promise<VerificationCase> {
  const request = await loadPendingRequest(context, moderatorId, requestId);
  await logModeratorView(context, {
    event: 'verification_viewed',
    moderatorId,
    subjectId: request.userId,
  });
  return {
    ...toSummary(request),
    poseCode: request.poseCode,
    selfie: toMediaRef(context, request.selfie, 'moderator'),
    photos: request.photos.map(photo =>
      toMediaRef(context, photo, 'moderator'),
    ),
  };
}

export async function decideVerification(
  context: Context,
  moderatorId: string,
  requestId: string,
  decision: VerificationDecision,
): Promise<void> {
  const { status } = decision;
  const event = `verification_${status}` as const;
  await runInTransaction(context, async transaction => {
    const { userId, selfie, photos } = await loadPendingRequest(
      transaction,
      moderatorId,
      requestId,
    );
    if (status === 'approved' && photos.length === 0) {
      throw new ApiError(
        'conflict',
        'No photo from the time of the request is left on the profile',
      );
    }
    const { photoKeys } = await transaction.db.queryOne<{
      photoKeys: string[];
    }>(sql`
      UPDATE verification_requests
      SET status = ${status}, reason = ${status === 'rejected' ? decision.reason : null}, selfie_key = NULL
      WHERE id = ${requestId}
      RETURNING photo_keys`);
    await transaction.db.execute(sql`
      UPDATE users SET verification = ${status}, verified_photo_keys = ${status === 'approved' ? photoKeys : []}
      WHERE id = ${userId}`);
    await deleteMedia(transaction, selfie.key);
    await logModerationEvent(transaction, {
      event,
      moderatorId,
      subjectId: userId,
    });
    await createNotification(transaction, {
      recipientIds: [userId],
      event,
      targetId: requestId,
    });
    transaction.realtime.notifyDataChanged([userId], ['me']);
  });
}
