import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { SheetProvider } from '../components/ui';
import { useDirection } from '../i18n';
import { useTheme } from '../theme';

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.brand,
        background: colors.canvas,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
        notification: colors.brand,
      },
    }),
    [colors, isDark],
  );
}

interface NavigationRootProps {
  children: ReactNode;
  /** Mounted over the navigator once it can navigate. */
  overlay?: ReactNode;
}

export function NavigationRoot({ children, overlay }: NavigationRootProps) {
  const theme = useNavigationTheme();
  const direction = useDirection();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>
        {children}
        {isReady && overlay}
      </SheetProvider>
    </NavigationContainer>
  );
}
