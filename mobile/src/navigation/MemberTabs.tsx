import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  type NavigationAction,
  type NavigationState,
  type Router,
} from '@react-navigation/native';
import {
  useMemo,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Stack, Tabs } from './navigators';
import { listScreens } from './screens';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

const memberScreens = listScreens('member');

function hasTabBar(screenName: string | undefined): boolean {
  return (
    memberScreens.find(screen => screen.name === screenName)?.hasTabBar ?? true
  );
}

/** The tab bar covers the bottom inset, so a screen above it must not pad for it again. */
function AboveTabBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={remainingInsets}>
      {children}
    </SafeAreaInsetsContext>
  );
}

function renderScreenLayout({
  route,
  children,
}: {
  route: { name: string };
  children: ReactElement;
}) {
  return hasTabBar(route.name) ? (
    <AboveTabBar>{children}</AboveTabBar>
  ) : (
    children
  );
}

function TabStack({ rootComponent }: { rootComponent: ComponentType }) {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="TabRoot" component={rootComponent} />
      {memberScreens.map(screen => screen.element)}
    </Stack.Navigator>
  );
}

/** Makes `navigate(tabName)` open the tab's first screen, whatever its stack holds. */
function overrideTabRouter<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const payload = {
        ...action.payload,
        params: { screen: 'TabRoot', pop: true },
      };
      return router.getStateForAction(
        state,
        action.type === 'NAVIGATE' ? { ...action, payload } : action,
        options,
      );
    },
  };
}

function renderTabBar(props: BottomTabBarProps) {
  const tabRoute = props.state.routes[props.state.index];
  const screenName = tabRoute && getFocusedRouteNameFromRoute(tabRoute);
  return hasTabBar(screenName) ? <TabBar {...props} /> : null;
}

export function MemberTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
      UNSTABLE_router={overrideTabRouter}
    >
      {TABS.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabStack rootComponent={component} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
