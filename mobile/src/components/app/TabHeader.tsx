import type { ReactNode } from 'react';
import { NotificationBell } from '../notifications/NotificationBell';
import { LargeHeader } from '../ui';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  /** Buttons that precede the notification bell. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  return (
    <LargeHeader
      title={title}
      subtitle={subtitle}
      actions={
        <>
          {actions}
          <NotificationBell />
        </>
      }
    />
  );
}
