import type { GuestStatus } from '@homefolk/contract/rules/feed';

export type FeedParams = {
  Post: { postId: string; commentId?: string };
  PostComposer: { kind?: 'post' | 'question' | 'meetup' } | undefined;
  EditPost: { postId: string };
  EditUnsentPost: { clientId: string };
  Meetups: undefined;
  MeetupGuests: { postId: string; status: GuestStatus };
  SavedPosts: undefined;
};
