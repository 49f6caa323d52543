import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { ScreenProps } from '.';
import { Stack, type AppParams } from './navigators';
import type { ScreenName } from './params';

/** The state of the account, which decides the screens that exist. */
export type Gate = 'signedOut' | 'onboarding' | 'restricted' | 'member';

interface ScreenOptions<Name extends ScreenName> {
  /** Defaults to `['member']`, which registers the screen in every tab's stack. */
  gates?: Gate[];
  hasTabBar?: boolean;
  /** With an id, navigating from this screen to the same name with another id pushes a new screen. */
  getId?: (route: { params: Readonly<AppParams[Name]> }) => string | undefined;
  options?: NativeStackNavigationOptions;
}

export interface ScreenDefinition {
  name: ScreenName;
  gates: Gate[];
  hasTabBar: boolean;
  element: ReactElement;
}

export interface TabDefinition {
  component: ComponentType;
  useBadgeCount?: () => number;
}

export interface AreaNavigation {
  screens: ScreenDefinition[];
  /** Mounted over the tabs for as long as an onboarded member is signed in. */
  backgroundComponents?: ComponentType[];
}

export function defineScreen<Name extends ScreenName>(
  name: Name,
  component: ComponentType<ScreenProps<Name>>,
  {
    gates = ['member'],
    hasTabBar = true,
    getId,
    options,
  }: ScreenOptions<Name> = {},
): ScreenDefinition {
  const element = (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      getId={getId}
      options={options}
    />
  );
  return { name, gates, hasTabBar, element };
}
