import type { Post } from '@homefolk/contract';
import { useMe } from '../../../queries';
import { useSafetyActions } from '../../safety/useSafetyActions';
import { useCopyActions } from '../../shared/useCopyActions';
import { ActionSheet } from '../../ui';
import { useOwnPostActions } from './useOwnPostActions';
import { useSaveAction } from './useSaveAction';

export interface PostMenuProps {
  post: Post;
  /** Called after the viewer deletes the post, or reports or blocks its author. */
  onHidden?: () => void;
}

export function PostMenu({ post, onHidden }: PostMenuProps) {
  const isOwn = useMe().id === post.authorId;
  const saveAction = useSaveAction(post);
  const copyActions = useCopyActions(post.text);
  const ownActions = useOwnPostActions(post, onHidden);
  const safetyActions = useSafetyActions({
    targetType: 'post',
    targetId: post.id,
    member: post.author,
    onHidden,
  });
  const finalActions = isOwn ? ownActions : safetyActions;

  return (
    <ActionSheet actions={[saveAction, ...copyActions, ...finalActions]} />
  );
}
