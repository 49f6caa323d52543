import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import type { SafetyTarget } from '../safety/ReportSheet';
import { useSafetyActions } from '../safety/useSafetyActions';
import { IconButton, useSheets, useSurface, type SheetAction } from '../ui';

interface SafetyMenuButtonProps {
  target: SafetyTarget;
  /** Rows that precede Report and Block. */
  actions?: SheetAction[];
}

export function SafetyMenuButton({
  target,
  actions = [],
}: SafetyMenuButtonProps) {
  const { t } = useTranslation();
  const { showActions } = useSheets();
  const safetyActions = useSafetyActions(target);
  const isInCard = useSurface() === 'card';

  return (
    <IconButton
      icon={isInCard ? Ellipsis : EllipsisVertical}
      color={isInCard ? 'inkSoft' : 'ink'}
      label={t('more')}
      onPress={() => showActions({ actions: [...actions, ...safetyActions] })}
    />
  );
}
