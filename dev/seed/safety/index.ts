import { DAY_MS, HOUR_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../../server/src/context';
import { getReportDetail } from '../../../server/src/services/safety/moderation/reportDetail';
import { resolveReport } from '../../../server/src/services/safety/moderation/resolveReport';
import {
  createAppeal,
  findSanctionNotice,
} from '../../../server/src/services/safety/notices';
import { createReport } from '../../../server/src/services/safety/reports';
import { createPastContext, type SeedIds, type SeedStep } from '../seedStep';
import { SEED_CASES, type SeedCase } from './cases';
import { createTarget } from './createTarget';
import { seedReportedMembers } from './reportedMembers';

/** The content, its reports, the decision and the appeal follow one another an hour apart. */
async function seedCase(
  context: Context,
  ids: SeedIds,
  {
    author,
    ageHours,
    targetAgeDays,
    target,
    reports,
    resolution,
    appeal,
  }: SeedCase,
): Promise<void> {
  const getContextAt = (hour: number) =>
    createPastContext(context, (ageHours - hour) * HOUR_MS);
  const authorId = ids.get(author);
  const targetContext = targetAgeDays
    ? createPastContext(context, targetAgeDays * DAY_MS)
    : getContextAt(0);
  const targetId = await createTarget(targetContext, ids, authorId, target);

  const reportIds = [];
  for (const [reporter, reason, comment = ''] of reports) {
    const { id } = await createReport(getContextAt(1), ids.get(reporter), {
      targetType: target.type,
      targetId,
      reason,
      comment,
      alsoBlock: false,
    });
    reportIds.push(id);
  }

  const [reportId] = reportIds;
  if (reportId && resolution) {
    await getReportDetail(getContextAt(2), ids.get('grace'), reportId, {});
    await resolveReport(
      getContextAt(2),
      ids.get('grace'),
      reportId,
      resolution,
    );
  }

  const notice = await findSanctionNotice(context, authorId);
  if (notice && appeal) {
    await createAppeal(getContextAt(3), authorId, notice.id, appeal);
  }
}

const seedCases: SeedStep = async (context, ids) => {
  for (const seed of SEED_CASES) {
    await seedCase(context, ids, seed);
  }
};

export const safetySeedSteps: SeedStep[] = [seedReportedMembers, seedCases];
