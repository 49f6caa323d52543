import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Newspaper from 'lucide-react-native/icons/newspaper';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

export const TARGET_ICONS = {
  user: UserRound,
  post: Newspaper,
  comment: MessageSquareText,
  message: MessageCircle,
  group: Users,
  request: UserPlus,
};

export const ACTION_ICON_PROPS = {
  dismiss: { icon: Check, tone: 'brand' },
  remove_content: { icon: EyeOff, tone: 'gold' },
  warn: { icon: TriangleAlert, tone: 'gold' },
  suspend: { icon: Clock, tone: 'alert' },
  ban: { icon: Ban, tone: 'alert' },
} as const;
