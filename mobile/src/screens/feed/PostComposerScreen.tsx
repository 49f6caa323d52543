import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createEmptyDraft,
  hasTypedText,
} from '../../components/feed/composer/postDraft';
import { PostForm } from '../../components/feed/composer/PostForm';
import { useDraftMedia } from '../../components/feed/composer/useDraftMedia';
import { useConfirmDraftDiscard } from '../../components/feed/useConfirmDraftDiscard';
import { IconButton } from '../../components/ui';
import { useDevice } from '../../device';
import type { ScreenProps } from '../../navigation';
import { useOutbox } from '../../queries';
import {
  POST_QUEUE_KEY,
  postSender,
  type PostPayload,
} from '../../queries/feed/outboxSenders';
import { useDraft } from '../../state/useDraft';

/** Writes a new post. The draft is kept when the screen closes. */
export function PostComposerScreen({
  route,
  navigation,
}: ScreenProps<'PostComposer'>) {
  const requestedKind = route.params?.kind;
  const { t } = useTranslation();
  const { info } = useDevice();
  const { enqueue } = useOutbox(postSender);
  const confirmDraftDiscard = useConfirmDraftDiscard();
  const { media, addMedia, removeMedia, removeAllMedia } = useDraftMedia();
  const [emptyDraft] = useState(() => createEmptyDraft(info.getTimeZone()));
  const [draft, setDraft, clearDraft] = useDraft('post', emptyDraft);

  useLayoutEffect(() => {
    setDraft(saved => ({
      // A blank draft may date from another time zone.
      ...(hasTypedText(saved) ? saved : emptyDraft),
      ...(requestedKind && { kind: requestedKind }),
    }));
  }, [emptyDraft, requestedKind, setDraft]);

  function resetForm() {
    clearDraft();
    removeAllMedia();
  }

  async function discardDraft() {
    if (await confirmDraftDiscard()) {
      resetForm();
      navigation.goBack();
    }
  }

  async function queuePost(payload: PostPayload) {
    await enqueue({ queueKey: POST_QUEUE_KEY, payload, media });
    resetForm();
    // The composer can be open in another tab, where the new post would not show.
    navigation.goBack();
    navigation.navigate('Feed');
  }

  return (
    <PostForm
      draft={draft}
      media={media}
      headerActions={
        (hasTypedText(draft) || media.length > 0) && (
          <IconButton
            icon={Trash}
            label={t('discard')}
            onPress={discardDraft}
          />
        )
      }
      onChange={setDraft}
      onAddMedia={addMedia}
      onRemoveMedia={removeMedia}
      onSubmit={queuePost}
    />
  );
}
