import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { LocaleProvider } from '../../i18n';
import type { AppDependencies } from '../../runtime/appDependencies';
import { RuntimeProvider } from '../../runtime/RuntimeProvider';
import { usePreferences } from '../../state/usePreferences';
import { ThemeProvider, useTheme, type Fonts } from '../../theme';
import { DirectionView, ToastProvider } from '../ui';

function Canvas({ children }: { children: ReactNode }) {
  const { colors, isDark } = useTheme();
  return (
    <DirectionView style={[styles.fill, { backgroundColor: colors.canvas }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ToastProvider>{children}</ToastProvider>
    </DirectionView>
  );
}

function PreferredTheme({
  fonts,
  children,
}: {
  fonts: Fonts;
  children: ReactNode;
}) {
  const { appearance } = usePreferences();
  return (
    <ThemeProvider appearance={appearance} fonts={fonts}>
      <Canvas>{children}</Canvas>
    </ThemeProvider>
  );
}

interface AppProvidersProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

export function AppProviders({ dependencies, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <RuntimeProvider dependencies={dependencies}>
            <LocaleProvider>
              <PreferredTheme fonts={dependencies.fonts}>
                {children}
              </PreferredTheme>
            </LocaleProvider>
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
