import { SelectionTouchable } from '../controls/SelectionTouchable';
import { SwitchIndicator } from '../controls/SwitchIndicator';
import { RowContent, type RowContentProps } from './RowContent';

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...content
}: SwitchRowProps) {
  return (
    <SelectionTouchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </SelectionTouchable>
  );
}
