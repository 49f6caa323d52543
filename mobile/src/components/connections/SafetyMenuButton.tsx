import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import type { SafetyTarget } from '../safety/ReportSheet';
import { useSafetyActions } from '../safety/useSafetyActions';
import { IconButton, useSheets, type SheetAction } from '../ui';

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

  return (
    <IconButton
      icon={EllipsisVertical}
      label={t('more')}
      onPress={() => showActions({ actions: [...actions, ...safetyActions] })}
    />
  );
}
