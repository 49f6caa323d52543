import type { ReactionEmoji } from '@homefolk/contract/rules/chat';

export interface LineExtras {
  /** The index of an earlier line of the script. */
  replyToIndex?: number;
  /** The name of an SVG file in this directory. */
  picture?: string;
  reactions?: Record<string, ReactionEmoji>;
  /** The voters for each option. */
  poll?: Record<string, string[]>;
  pinnedBy?: string;
}

export type ScriptLine = [sender: string, body: string, extras?: LineExtras];

/** Members and channels appear under their `SeedIds` names. A channel's scripts are listed oldest first. */
export interface ConversationScript {
  channel: string;
  /** The age of the last line. */
  ageHours: number;
  lines: ScriptLine[];
  /** How many of the last lines a member has not read. Everyone else has read them all. */
  unreadCounts?: Record<string, number>;
}
