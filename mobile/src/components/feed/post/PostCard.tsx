import type { Post } from '@homefolk/contract';
import { memo } from 'react';
import { useAppNavigation } from '../../../navigation';
import { MediaGrid } from '../../media';
import { Card, MemberText } from '../../ui';
import { MeetupAttendance } from '../meetup/MeetupAttendance';
import { MeetupDetails } from '../meetup/MeetupDetails';
import { MeetupSummary } from '../meetup/MeetupSummary';
import { AnswerPreview } from './AnswerPreview';
import { PostBadges } from './PostBadges';
import { PostHeader } from './PostHeader';
import { PostPreview } from './PostPreview';
import { PostToolbar } from './PostToolbar';

function PostAttachments({ post: { id, media, meetup } }: { post: Post }) {
  return (
    <>
      {media.length > 0 && <MediaGrid items={media} />}
      {meetup && <MeetupDetails postId={id} meetup={meetup} />}
      {/* The key resets a pending request's state when the list recycles the card. */}
      {meetup && <MeetupAttendance key={id} postId={id} meetup={meetup} />}
    </>
  );
}

/** A post in a list. */
export const PostCard = memo(function PostListCard({ post }: { post: Post }) {
  const navigation = useAppNavigation();
  const openPost = () => navigation.navigate('Post', { postId: post.id });

  return (
    <Card role="article">
      <PostHeader post={post} />
      <PostBadges post={post} />
      <PostPreview post={post} onPress={openPost} />
      <PostAttachments post={post} />
      {post.helpfulComment && (
        <AnswerPreview comment={post.helpfulComment} onPress={openPost} />
      )}
      <PostToolbar post={post} onComment={openPost} />
    </Card>
  );
});

interface FullPostCardProps {
  post: Post;
  onComment: () => void;
  onHidden: () => void;
}

/** A post above its thread, with all of its text. */
export function FullPostCard({ post, onComment, onHidden }: FullPostCardProps) {
  return (
    <Card role="article">
      <PostHeader post={post} onHidden={onHidden} />
      <PostBadges post={post} />
      {post.meetup && <MeetupSummary meetup={post.meetup} />}
      {post.text !== '' && <MemberText hasLinks>{post.text}</MemberText>}
      <PostAttachments post={post} />
      <PostToolbar post={post} onComment={onComment} />
    </Card>
  );
}
