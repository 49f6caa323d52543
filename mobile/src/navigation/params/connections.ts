export type ConnectionsParams = {
  Profile: { memberId: string };
  Connections: undefined;
};
