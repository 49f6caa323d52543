import { ChoiceIndicator, type ChoiceRole } from '../controls/ChoiceIndicator';
import { SelectionTouchable } from '../controls/SelectionTouchable';
import { RowContent, type RowContentProps } from './RowContent';

interface ChoiceRowProps extends Omit<RowContentProps, 'trailing'> {
  role: ChoiceRole;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  isSelected,
  isDisabled,
  onPress,
  ...content
}: ChoiceRowProps) {
  return (
    <SelectionTouchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
    >
      <RowContent
        {...content}
        trailing={<ChoiceIndicator shape={role} isSelected={isSelected} />}
      />
    </SelectionTouchable>
  );
}
