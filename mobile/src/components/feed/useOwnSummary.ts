import { useMe } from '../../queries';

/** The signed-in member as they appear beside their unsent content. */
export function useOwnSummary() {
  const { firstName, photos, verification } = useMe();
  return {
    firstName,
    avatarUrl: photos[0]?.thumbnailUrl ?? null,
    isVerified: verification === 'approved',
  };
}
