import type { LocationInput } from '@homefolk/contract';
import { DAY_MS, HOUR_MS } from '@homefolk/contract/rules/time';
import { runInTransaction, type Context } from '../../context';
import { consumeRollingLimits } from '../rollingLimits';
import { applyLocation } from './applyLocation';

/** These limits slow down a member who moves around in order to trilaterate another. */
const POSITION_CHANGE_LIMITS = [
  { name: 'hourly_position_changes', maxCount: 6, windowMs: HOUR_MS },
  { name: 'daily_position_changes', maxCount: 30, windowMs: DAY_MS },
];

/** An unchanged position does not count towards the limits. */
export function changeLocation(
  context: Context,
  userId: string,
  input: LocationInput,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const hasChanged = await applyLocation(transaction, userId, input);
    if (hasChanged) {
      await consumeRollingLimits(transaction, userId, POSITION_CHANGE_LIMITS);
      transaction.realtime.notifyDataChanged([userId], ['me']);
    }
  });
}
