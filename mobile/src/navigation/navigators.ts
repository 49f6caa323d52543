import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ScreenParams } from './params';

export type TabName = 'Discover' | 'Feed' | 'Requests' | 'Chats' | 'Me';

/** `TabRoot` is the first screen of each tab's stack. */
export type StackParams = ScreenParams & { TabRoot: undefined };
export type TabParams = Record<TabName, undefined>;
export type AppParams = StackParams & TabParams;

export const Stack = createNativeStackNavigator<AppParams>();
export const Tabs = createBottomTabNavigator<TabParams>();
