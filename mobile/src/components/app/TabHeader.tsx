import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons that precede the notification bell. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <View>
      <Text role="heading">{title}</Text>
      <Text>{subtitle}</Text>
      {actions}
    </View>
  );
}
