import type { Post } from '@homefolk/contract';
import type { ReactNode, Ref } from 'react';
import { PagedList, type PagedListRef, type PagedQuery } from '../../ui';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

interface PostListProps {
  ref?: Ref<PagedListRef<Post>>;
  query: PagedQuery<Post>;
  empty: ReactNode;
  header?: ReactNode;
  hasFloatingButton?: boolean;
}

const getPostId = (post: Post) => post.id;
const renderPost = (post: Post) => <PostCard post={post} />;

export function PostList(props: PostListProps) {
  return (
    <PagedList
      {...props}
      getKey={getPostId}
      renderItem={renderPost}
      skeleton={<PostSkeleton cardCount={3} />}
    />
  );
}
