import { AddGroupMembersScreen } from '../../screens/groups/AddGroupMembersScreen';
import { GroupInfoScreen } from '../../screens/groups/GroupInfoScreen';
import { NewGroupDetailsScreen } from '../../screens/groups/NewGroupDetailsScreen';
import { NewGroupScreen } from '../../screens/groups/NewGroupScreen';
import { OpenGroupsScreen } from '../../screens/groups/OpenGroupsScreen';
import { defineScreen, type AreaNavigation } from '../areaNavigation';

export const groupsNavigation: AreaNavigation = {
  screens: [
    defineScreen('NewGroup', NewGroupScreen, { hasTabBar: false }),
    defineScreen('NewGroupDetails', NewGroupDetailsScreen, {
      hasTabBar: false,
    }),
    defineScreen('GroupInfo', GroupInfoScreen, { hasTabBar: false }),
    defineScreen('AddGroupMembers', AddGroupMembersScreen, {
      hasTabBar: false,
    }),
    defineScreen('OpenGroups', OpenGroupsScreen),
  ],
};
