import type { PostTopic } from '@homefolk/contract/rules/feed';
import type { PictureName } from './pictures';

/** Members are named by their keys in `SeedIds`. */
export interface SeedComment {
  author: string;
  text: string;
  isHelpful?: boolean;
  replies?: SeedComment[];
}

export interface SeedMeetup {
  title: string;
  place: string;
  /** 0 is Sunday. The meetup falls on the first such day that is at least two days away. */
  weekday: number;
  hour: number;
  limit?: number;
  guests: string[];
  /** Members who wait for approval. Without this list, the meetup needs no approval. */
  requesters?: string[];
}

export interface SeedPost {
  /** Stores the post's id in `SeedIds` for later steps. */
  name?: string;
  author: string;
  ageHours: number;
  text: string;
  topic?: PostTopic;
  isQuestion?: boolean;
  pictures?: PictureName[];
  meetup?: SeedMeetup;
  likeCount: number;
  comments?: SeedComment[];
}
