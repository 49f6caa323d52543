export type FeedParams = {
  Post: { postId: string; commentId?: string };
  PostComposer: { kind?: 'post' | 'question' | 'meetup' } | undefined;
  Meetups: undefined;
  SavedPosts: undefined;
};
