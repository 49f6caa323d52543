export type GroupsParams = {
  NewGroup: undefined;
  NewGroupDetails: { memberIds: string[]; isListed: boolean };
  GroupInfo: { groupId: string };
  AddGroupMembers: { groupId: string };
  OpenGroups: undefined;
};
