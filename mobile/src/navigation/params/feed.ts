import type { GuestStatus } from '@homefolk/contract/rules/feed';
import type { PostPayload } from '../../queries/feed/outboxSenders';
import type { OutboxEntry } from '../../state/outbox/outboxEntry';

export type FeedParams = {
  Post: { postId: string; commentId?: string };
  PostComposer: { kind?: 'post' | 'question' | 'meetup' } | undefined;
  EditPost: { postId: string };
  EditUnsentPost: { entry: OutboxEntry<PostPayload> };
  Meetups: undefined;
  MeetupGuests: { postId: string; status: GuestStatus };
  SavedPosts: undefined;
};
