import type { GroupSummary } from '@homefolk/contract';
import Users from 'lucide-react-native/icons/users';
import { Avatar } from '../ui';

interface GroupAvatarProps {
  group: Pick<GroupSummary, 'name' | 'photo'>;
  size?: number;
}

export function GroupAvatar({
  group: { name, photo },
  size,
}: GroupAvatarProps) {
  return (
    <Avatar name={name} url={photo?.thumbnailUrl} size={size} icon={Users} />
  );
}
