export type GroupsParams = {
  NewGroup: undefined;
  GroupInfo: { groupId: string };
  OpenGroups: undefined;
};
