import {
  LOOKING_FOR_OPTIONS,
  type LookingFor,
} from '@homefolk/contract/rules/profile';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../ui';
import { toggleValue } from '../shared/toggleValue';

interface LookingForPickerProps {
  value: readonly LookingFor[];
  onChange: (value: LookingFor[]) => void;
}

export function LookingForPicker({ value, onChange }: LookingForPickerProps) {
  const { t } = useTranslation('discovery');
  return (
    <ChipGroup label={t('filters.lookingFor')}>
      {LOOKING_FOR_OPTIONS.map(option => (
        <Chip
          key={option}
          label={t(`lookingFor.${option}`)}
          isSelected={value.includes(option)}
          onPress={() => onChange(toggleValue(value, option))}
        />
      ))}
    </ChipGroup>
  );
}
