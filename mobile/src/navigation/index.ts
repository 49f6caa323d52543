import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AppParams } from './navigators';
import type { ScreenName } from './params';

export type { AppParams, TabName } from './navigators';
export type { ScreenName, ScreenParams } from './params';

export type AppNavigation = NativeStackNavigationProp<AppParams>;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  AppParams,
  Name
>;

/** `navigate` pushes a screen onto the current tab's stack. Given a tab's name, it opens that tab's first screen. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
