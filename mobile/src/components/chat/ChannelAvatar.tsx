import type { Channel } from '@homefolk/contract';
import Users from 'lucide-react-native/icons/users';
import { Avatar } from '../ui';

interface ChannelAvatarProps {
  channel: Channel;
  size?: number;
}

export function ChannelAvatar({
  channel: { group, peer },
  size,
}: ChannelAvatarProps) {
  return group ? (
    <Avatar name={group.name} url={group.photoUrl} icon={Users} size={size} />
  ) : (
    <Avatar name={peer?.firstName ?? ''} url={peer?.avatarUrl} size={size} />
  );
}
