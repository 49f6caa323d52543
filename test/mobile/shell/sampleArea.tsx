import { createRef, useImperativeHandle } from 'react';
import { Text } from 'react-native';
import {
  useAppNavigation,
  type AppNavigation,
} from '../../../mobile/src/navigation';
import { defineScreen } from '../../../mobile/src/navigation/areaNavigation';

export const backgroundNavigation = createRef<AppNavigation>();

function NavigationProbe() {
  const navigation = useAppNavigation();
  useImperativeHandle(backgroundNavigation, () => navigation);
  return null;
}

function SampleScreen({ route }: { route: { name: string } }) {
  return <Text>{route.name} screen</Text>;
}

export const backgroundComponents = [NavigationProbe];

export function listScreens() {
  return [
    defineScreen('Settings', SampleScreen),
    defineScreen('NewGroup', SampleScreen, { hasTabBar: false }),
  ];
}
