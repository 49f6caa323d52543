import type { MemberSummary } from '@homefolk/contract';
import { useAppNavigation } from '../../navigation';

/** Returns a function that opens the member's profile, or undefined if the viewer may not. */
export function useProfileLink(
  member: MemberSummary,
): (() => void) | undefined {
  const navigation = useAppNavigation();
  return member.canOpenProfile
    ? () => navigation.navigate('Profile', { memberId: member.id })
    : undefined;
}
