import type { MaxDistance } from '@homefolk/contract/rules/distance';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../ui';

const DISTANCE_OPTIONS: MaxDistance[] = [5, 10, 25, 50, 100, 250, 500, 'any'];

interface DistancePickerProps {
  value: MaxDistance;
  onChange: (distance: MaxDistance) => void;
}

export function DistancePicker({ value, onChange }: DistancePickerProps) {
  const { t } = useTranslation('discovery');
  return (
    <ChipGroup role="radiogroup" label={t('distance.title')}>
      {DISTANCE_OPTIONS.map(distance => (
        <Chip
          key={distance}
          role="radio"
          label={
            distance === 'any'
              ? t('distance.any')
              : t('distance.kilometres', { distance })
          }
          isSelected={distance === value}
          onPress={() => onChange(distance)}
        />
      ))}
    </ChipGroup>
  );
}
