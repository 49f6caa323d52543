import type { PostComment } from '@homefolk/contract';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { FullPostCard } from '../../components/feed/post/PostCard';
import { PostSkeleton } from '../../components/feed/post/PostSkeleton';
import { CommentComposer } from '../../components/feed/thread/CommentComposer';
import { ThreadList } from '../../components/feed/thread/ThreadList';
import { getVisibleData, Header, QueryView, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation';
import { useCommentReplyDraft } from '../../queries/feed/drafts';
import { usePost } from '../../queries/feed/usePosts';
import { spacing } from '../../theme';

export function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { postId, commentId } = route.params;
  const { t } = useTranslation('feed');
  const postQuery = usePost(postId);
  const inputRef = useRef<TextInput>(null);
  const [sentClientId, setSentClientId] = useState<string>();
  const [replyTarget, setReplyTarget, clearReplyTarget] =
    useCommentReplyDraft(postId);

  const replyToComment = useCallback(
    ({ id, threadSeq, authorId, author, text }: PostComment) => {
      setReplyTarget({
        id,
        threadSeq,
        authorId,
        authorName: author.firstName,
        text,
      });
      inputRef.current?.focus();
    },
    [setReplyTarget],
  );

  function handleCommentSent(clientId: string) {
    clearReplyTarget();
    setSentClientId(clientId);
  }

  return (
    <Screen
      barColor="card"
      header={<Header title={t('kinds.post')} />}
      footerStyle={styles.footer}
      footer={
        getVisibleData(postQuery) && (
          <CommentComposer
            inputRef={inputRef}
            postId={postId}
            replyTarget={replyTarget}
            onCancelReply={clearReplyTarget}
            onSent={handleCommentSent}
          />
        )
      }
    >
      <QueryView query={postQuery} skeleton={<PostSkeleton />} hasGutters>
        {post => (
          <ThreadList
            post={post}
            targetCommentId={commentId}
            sentClientId={sentClientId}
            postCard={
              <FullPostCard
                post={post}
                onComment={() => inputRef.current?.focus()}
                onHidden={navigation.goBack}
              />
            }
            onReply={replyToComment}
            onRefreshPost={postQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.sm },
});
