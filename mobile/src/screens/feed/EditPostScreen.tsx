import type { Post } from '@homefolk/contract';
import { isMeetupOpen } from '@homefolk/contract/rules/feed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toDraft } from '../../components/feed/composer/postDraft';
import { PostForm } from '../../components/feed/composer/PostForm';
import { useDiscardGuard } from '../../components/feed/composer/useDiscardGuard';
import {
  getVisibleData,
  Header,
  QueryPlaceholder,
  Screen,
} from '../../components/ui';
import { useDevice } from '../../device';
import type { ScreenProps } from '../../navigation';
import type { PostPayload } from '../../queries/feed/outboxSenders';
import { usePost, useUpdatePost } from '../../queries/feed/usePosts';

/** The details of a meetup that has started or is cancelled are final. */
function getEditableMeetup({ meetup }: Post) {
  return meetup && isMeetupOpen(meetup, new Date()) ? meetup : null;
}

function PostEditor({ post }: { post: Post }) {
  const { info } = useDevice();
  const updatePost = useUpdatePost();
  const [initialDraft] = useState(() =>
    toDraft({ ...post, meetup: getEditableMeetup(post) }, info.getTimeZone()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [removedKeys, setRemovedKeys] = useState<string[]>([]);
  const closeAfterSave = useDiscardGuard(
    draft !== initialDraft || removedKeys.length > 0,
  );
  const media = post.media.filter(({ key }) => !removedKeys.includes(key));

  async function savePost({ text, topic, meetup }: PostPayload) {
    await updatePost.mutateAsync({
      params: { id: post.id },
      body: {
        text,
        topic: topic ?? null,
        meetup: meetup ?? undefined,
        mediaKeys: media.map(({ key }) => key),
      },
    });
    closeAfterSave();
  }

  return (
    <PostForm
      isPublished
      draft={draft}
      media={media}
      onChange={setDraft}
      onRemoveMedia={({ key }) => setRemovedKeys([...removedKeys, key])}
      onSubmit={savePost}
    />
  );
}

export function EditPostScreen({ route }: ScreenProps<'EditPost'>) {
  const { t } = useTranslation('feed');
  const postQuery = usePost(route.params.postId);
  const post = getVisibleData(postQuery);

  return post ? (
    <PostEditor post={post} />
  ) : (
    <Screen
      isScrollable
      header={<Header title={t('composer.editTitle')} backButton="close" />}
    >
      <QueryPlaceholder query={postQuery} />
    </Screen>
  );
}
