import type { Me } from '@homefolk/contract';
import { useMe } from '..';
import { useUpdateMe } from '../accounts/useUpdateMe';

type PrivacyControls = Pick<
  Me,
  'paused' | 'requestPolicy' | 'showVerifiedOnly'
>;

/** Reads and saves one control. `value` changes only after the save, so nobody is wrongly shown as hidden. */
export function usePrivacyControl<Name extends keyof PrivacyControls>(
  name: Name,
  onError: (error: Error) => void,
) {
  const updateMe = useUpdateMe({ onError });
  return {
    value: useMe()[name],
    isSaving: updateMe.isPending,
    saveValue: (value: PrivacyControls[Name]) =>
      updateMe.mutate({ body: { [name]: value } }),
  };
}
