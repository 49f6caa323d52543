import type { Post } from '@homefolk/contract';
import { useEffect, useRef } from 'react';
import { useOutboxEntries } from '../../queries';
import { commentSender, postSender } from '../../queries/feed/outboxSenders';
import { UnsentPostCard } from './post/UnsentPostCard';
import { UnsentComment } from './thread/UnsentComment';

interface UnsentItemsProps {
  listedPosts: readonly Post[];
  onPostQueued: () => void;
}

/** The member's unsent posts, newest first, and their failed comments, whose post may be gone. */
export function UnsentItems({ listedPosts, onPostQueued }: UnsentItemsProps) {
  const postEntries = useOutboxEntries(postSender)
    .filter(
      entry => !listedPosts.some(post => post.clientId === entry.clientId),
    )
    .reverse();
  const commentEntries = useOutboxEntries(commentSender).filter(
    entry => entry.status === 'failed',
  );
  const previousPostCountRef = useRef(postEntries.length);

  useEffect(() => {
    if (postEntries.length > previousPostCountRef.current) {
      onPostQueued();
    }
    previousPostCountRef.current = postEntries.length;
  }, [postEntries.length, onPostQueued]);

  return (
    <>
      {postEntries.map(entry => (
        <UnsentPostCard key={entry.clientId} entry={entry} />
      ))}
      {commentEntries.map(entry => (
        <UnsentComment key={entry.clientId} entry={entry} />
      ))}
    </>
  );
}
