import type { MemberProfile } from '@homefolk/contract';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { IconButton, useSheets } from '../ui';
import { useRemoveConnectionAction } from './useRemoveConnectionAction';

export function ProfileMenuButton({ profile }: { profile: MemberProfile }) {
  const { t } = useTranslation();
  const { showActions } = useSheets();
  const removeAction = useRemoveConnectionAction(profile);
  const connectionActions =
    profile.relationship.state === 'connected' ? [removeAction] : [];

  return (
    <IconButton
      icon={EllipsisVertical}
      label={t('more')}
      onPress={() => showActions({ actions: [...connectionActions] })}
    />
  );
}
