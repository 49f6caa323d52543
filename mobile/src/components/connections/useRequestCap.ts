import type { RequestAllowance } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation';
import { useMe } from '../../queries';
import { useRequestAllowance } from '../../queries/connections/requests';
import { useToast } from '../ui';

export type RequestCap = 'daily_cap' | 'pending_cap';

function getReachedCap({
  remainingToday,
  isPendingCapReached,
}: RequestAllowance): RequestCap | null {
  if (remainingToday === 0) {
    return 'daily_cap';
  }
  return isPendingCapReached ? 'pending_cap' : null;
}

export function useRequestCap() {
  const { t } = useTranslation('errors');
  const navigation = useAppNavigation();
  const { isPremium } = useMe();
  const { showToast } = useToast();
  const allowance = useRequestAllowance();

  function showCap(cap: RequestCap) {
    if (isPremium) {
      showToast(t(cap), { kind: 'error' });
    } else {
      navigation.navigate('Upgrade', { reason: cap });
    }
  }

  /** Resolves to true if the member may send a request. Otherwise it shows the cap. */
  async function checkAllowance(): Promise<boolean> {
    if (allowance.data && !getReachedCap(allowance.data)) {
      return true;
    }
    // A cached cap may have ended with midnight or a purchase.
    const { data, isSuccess } = await allowance.refetch();
    const cap = isSuccess ? getReachedCap(data) : null;
    if (cap) {
      showCap(cap);
    }
    return cap === null;
  }

  return { checkAllowance, showCap };
}
