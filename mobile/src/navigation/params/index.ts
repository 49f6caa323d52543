import type { AccountsParams } from './accounts';
import type { ChatParams } from './chat';
import type { ConnectionsParams } from './connections';
import type { DiscoveryParams } from './discovery';
import type { FeedParams } from './feed';
import type { GroupsParams } from './groups';
import type { NotificationsParams } from './notifications';
import type { PremiumParams } from './premium';
import type { PrivacyParams } from './privacy';
import type { SafetyParams } from './safety';
import type { VerificationParams } from './verification';

export type ScreenParams = AccountsParams &
  ChatParams &
  ConnectionsParams &
  DiscoveryParams &
  FeedParams &
  GroupsParams &
  NotificationsParams &
  PremiumParams &
  PrivacyParams &
  SafetyParams &
  VerificationParams;

export type ScreenName = keyof ScreenParams;
