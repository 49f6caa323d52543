export type SafetyParams = {
  RestrictedAccount: undefined;
  BlockedMembers: undefined;
  HiddenMembers: undefined;
  ModerationQueue: undefined;
  ModerationNotice: { noticeId: string };
};
