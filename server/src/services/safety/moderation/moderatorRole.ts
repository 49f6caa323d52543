import type { MemberRole } from '@homefolk/contract/rules/profile';
import { normalizeEmail } from '@homefolk/contract/rules/signIn';
import type { Context } from '../../../context';
import { sql } from '../../../db/sql';
import { logModerationEvent } from './moderationLog';

/** Gives `role` to the member who signs in with `email`, and logs the change. */
export function setMemberRole(
  { db: pool, clock }: Pick<Context, 'db' | 'clock'>,
  email: string,
  role: MemberRole,
): Promise<'changed' | 'unchanged' | 'not_found'> {
  return pool.runTransaction(async db => {
    const member = await db.queryOptional<{ id: string; role: MemberRole }>(sql`
      SELECT users.id, role
      FROM identities
      JOIN users ON users.id = user_id
      WHERE method = 'email' AND identifier = ${normalizeEmail(email)}
      FOR NO KEY UPDATE OF users`);
    if (!member) {
      return 'not_found';
    }
    if (member.role === role) {
      return 'unchanged';
    }
    await db.execute(
      sql`UPDATE users SET role = ${role} WHERE id = ${member.id}`,
    );
    await logModerationEvent(
      { db, clock },
      {
        event: role === 'moderator' ? 'role_granted' : 'role_revoked',
        moderatorId: null,
        subjectId: member.id,
      },
    );
    return 'changed';
  });
}
