import type { QueueFilter } from '@homefolk/contract';

export type SafetyParams = {
  RestrictedAccount: undefined;
  BlockedMembers: undefined;
  HiddenMembers: undefined;
  ModerationNotice: { noticeId: string };
  ModerationQueue: undefined;
  /** With `queueFilter`, a decision leads to the next report under that filter. */
  ReportReview: { reportId: string; queueFilter?: QueueFilter };
  Sanctions: undefined;
  ModerationLog: undefined;
};
