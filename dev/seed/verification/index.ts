import { HOUR_MS } from '@homefolk/contract/rules/time';
import { sql } from '../../../server/src/db/sql';
import { issuePose } from '../../../server/src/services/verification/poses';
import { submitSelfie } from '../../../server/src/services/verification/requests';
import { readMemberRows } from '../discovery/memberRows';
import { drawPortrait } from '../discovery/portraits';
import { storeMedia } from '../insertMember';
import { createPastContext, type SeedStep } from '../seedStep';

const APPLICANT_COUNT = 3;

const seedVerifiedPhotos: SeedStep = async ({ db }) => {
  await db.execute(
    sql`UPDATE users SET verified_photo_keys = photo_keys WHERE verification = 'approved'`,
  );
};

const seedPendingSelfies: SeedStep = async (context, ids) => {
  const unverifiedRows = (await readMemberRows()).filter(
    row => !row.flags.includes('verified'),
  );
  for (const [index, row] of unverifiedRows.slice(-APPLICANT_COUNT).entries()) {
    const pastContext = createPastContext(context, (index + 1) * HOUR_MS);
    const memberId = ids.get(row.name);
    const { poseCode } = await issuePose(pastContext, memberId, false);
    const selfie = await storeMedia(
      pastContext,
      memberId,
      await drawPortrait(row, 1),
    );
    await submitSelfie(pastContext, memberId, {
      selfieKey: selfie.key,
      poseCode,
    });
  }
};

export const verificationSeedSteps = [seedVerifiedPhotos, seedPendingSelfies];
