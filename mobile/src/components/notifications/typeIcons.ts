import type { NotificationType } from '@homefolk/contract/rules/notifications';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';

export const TYPE_ICONS: Record<NotificationType, LucideIcon> = {
  message: MessageCircle,
  request: UserPlus,
  accepted: UserCheck,
  new_nearby_member: MapPin,
  comment: MessageSquareText,
  like: Heart,
  meetup: CalendarDays,
  moderation: ShieldCheck,
  account: UserRound,
};
