import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon } from '../ui';

const STATUS_ICONS = {
  pending: Clock,
  failed: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

export type DeliveryStatus = keyof typeof STATUS_ICONS;

interface DeliveryMarkProps {
  status: DeliveryStatus;
  color: ColorName;
}

export function DeliveryMark({ status, color }: DeliveryMarkProps) {
  const { t } = useTranslation('chat');
  return (
    <View accessible role="img" aria-label={t(`delivery.${status}`)}>
      <Icon icon={STATUS_ICONS[status]} size={14} color={color} />
    </View>
  );
}
