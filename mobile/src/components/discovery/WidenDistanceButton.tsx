import type { MaxDistance } from '@homefolk/contract/rules/distance';
import { useTranslation } from 'react-i18next';
import { useWiderDistance } from '../../queries/discovery/useDiscover';
import { useUpdateFilters } from '../../queries/discovery/useFilters';
import { Button, useToast } from '../ui';

interface WidenDistanceButtonProps {
  variant?: 'primary' | 'tonal';
  /** The distance to set if no band has a match. Without it, the button is then hidden. */
  fallbackDistance?: MaxDistance;
}

/** Widens the distance filter to the first band that has more people. */
export function WidenDistanceButton({
  variant,
  fallbackDistance,
}: WidenDistanceButtonProps) {
  const { t } = useTranslation('discovery');
  const { showError } = useToast();
  const widerDistance = useWiderDistance();
  const update = useUpdateFilters(showError);
  const maxDistanceKm = widerDistance.data?.maxDistanceKm ?? fallbackDistance;

  if (maxDistanceKm === undefined) {
    return null;
  }
  return (
    <Button
      variant={variant}
      label={t('empty.widenDistance')}
      isLoading={widerDistance.isFetching || update.isPending}
      onPress={() => update.mutate({ body: { maxDistanceKm } })}
    />
  );
}
