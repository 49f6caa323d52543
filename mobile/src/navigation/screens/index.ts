import type { Gate } from '../areaNavigation';
import { accountsNavigation } from './accounts';
import { chatNavigation } from './chat';
import { connectionsNavigation } from './connections';
import { discoveryNavigation } from './discovery';
import { feedNavigation } from './feed';
import { groupsNavigation } from './groups';
import { notificationsNavigation } from './notifications';
import { premiumNavigation } from './premium';
import { privacyNavigation } from './privacy';
import { safetyNavigation } from './safety';
import { verificationNavigation } from './verification';

const areas = [
  accountsNavigation,
  chatNavigation,
  connectionsNavigation,
  discoveryNavigation,
  feedNavigation,
  groupsNavigation,
  notificationsNavigation,
  premiumNavigation,
  privacyNavigation,
  safetyNavigation,
  verificationNavigation,
];

export const backgroundComponents = areas.flatMap(
  area => area.backgroundComponents ?? [],
);

export function listScreens(gate: Gate) {
  return areas
    .flatMap(area => area.screens)
    .filter(screen => screen.gates.includes(gate));
}
