import type { MemberProfile } from '@homefolk/contract';
import { useAppNavigation } from '../../navigation';
import { SafetyMenuButton } from './SafetyMenuButton';
import { useRemoveConnectionAction } from './useRemoveConnectionAction';

export function ProfileMenuButton({ profile }: { profile: MemberProfile }) {
  const navigation = useAppNavigation();
  const removeAction = useRemoveConnectionAction(profile);

  return (
    <SafetyMenuButton
      target={{
        targetType: 'user',
        targetId: profile.id,
        member: profile,
        onHidden: navigation.goBack,
      }}
      actions={profile.relationship.state === 'connected' ? [removeAction] : []}
    />
  );
}
