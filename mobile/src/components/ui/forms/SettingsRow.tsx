import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface SettingsRowProps extends RowContentProps {
  /** Shows a lock in place of the chevron. The row stays pressable, to lead to Upgrade. */
  isLocked?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  isLocked,
  isDisabled,
  onPress,
  ...content
}: SettingsRowProps) {
  if (!onPress) {
    return <RowContent {...content} />;
  }
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()}>
      <RowContent
        {...content}
        trailing={
          content.trailing ?? (
            <Icon
              icon={isLocked ? Lock : ChevronRight}
              size={18}
              color="inkSoft"
            />
          )
        }
      />
    </Touchable>
  );
}
