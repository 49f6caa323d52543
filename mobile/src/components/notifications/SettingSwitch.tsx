import type { NotificationSettings } from '@homefolk/contract';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { useUpdateNotificationSettings } from '../../queries/notifications/settings';
import { SwitchRow, useToast } from '../ui';

interface SettingSwitchProps {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  isOn: boolean;
  toChanges: (isOn: boolean) => Partial<NotificationSettings>;
}

/** Moves at once, and moves back with an error message if the save fails. */
export function SettingSwitch({
  isOn,
  toChanges,
  ...content
}: SettingSwitchProps) {
  const { showError } = useToast();
  const { mutate: updateSettings } = useUpdateNotificationSettings(showError);
  const [pendingValue, setPendingValue] = useState<boolean>();

  function saveValue(value: boolean) {
    setPendingValue(value);
    updateSettings(
      { body: toChanges(value) },
      { onSettled: () => setPendingValue(undefined) },
    );
  }

  return (
    <SwitchRow {...content} isOn={pendingValue ?? isOn} onChange={saveValue} />
  );
}
