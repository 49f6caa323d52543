import { useState } from 'react';
import { toDraft } from '../../components/feed/composer/postDraft';
import { PostForm } from '../../components/feed/composer/PostForm';
import { useDiscardGuard } from '../../components/feed/composer/useDiscardGuard';
import { useDevice } from '../../device';
import type { ScreenProps } from '../../navigation';
import { useOutbox } from '../../queries';
import {
  POST_QUEUE_KEY,
  postSender,
  type PostPayload,
} from '../../queries/feed/outboxSenders';

/** Corrects a post that the server refused, and queues it in place of the failed entry. */
export function EditUnsentPostScreen({ route }: ScreenProps<'EditUnsentPost'>) {
  const { entry } = route.params;
  const { info } = useDevice();
  const { enqueue, discard } = useOutbox(postSender);
  const [initialDraft] = useState(() =>
    toDraft(entry.payload, info.getTimeZone()),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [media, setMedia] = useState(entry.media);
  const closeAfterSave = useDiscardGuard(
    draft !== initialDraft || media !== entry.media,
  );

  async function replaceEntry(payload: PostPayload) {
    await enqueue({ queueKey: POST_QUEUE_KEY, payload, media });
    discard(entry.clientId);
    closeAfterSave();
  }

  return (
    <PostForm
      draft={draft}
      media={media}
      onChange={setDraft}
      onAddMedia={items => setMedia(current => [...current, ...items])}
      onRemoveMedia={item => setMedia(media.filter(other => other !== item))}
      onSubmit={replaceEntry}
    />
  );
}
