import type { MemberProfile } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useApi, useMe } from '../../queries';
import { useToast } from '../ui';
import { NoteSheet, type NoteSheetCallbacks } from './NoteSheet';
import { getCommonTraits, useTraitLabels } from './profileTraits';
import { TagList } from './TagList';

interface ConnectSheetProps extends NoteSheetCallbacks {
  profile: MemberProfile;
  /** Called if the other member had already sent a request. */
  onConnected: (channelId: string) => void;
}

export function ConnectSheet({
  profile,
  onConnected,
  ...callbacks
}: ConnectSheetProps) {
  const { t } = useTranslation('connections');
  const api = useApi();
  const me = useMe();
  const { showToast } = useToast();
  const { origin, languages, lookingFor } = useTraitLabels(
    getCommonTraits(profile, me),
  );

  async function sendIntroduction(note: string) {
    const { chatChannelId } = await api.request('POST /requests', {
      body: { toId: profile.id, note },
    });
    if (chatChannelId) {
      onConnected(chatChannelId);
    } else {
      showToast(t('connect.sent'), { kind: 'success' });
    }
  }

  return (
    <NoteSheet
      {...callbacks}
      targetId={profile.id}
      title={t('connect.title', { name: profile.firstName })}
      submitLabel={t('connect.send')}
      sendNote={sendIntroduction}
    >
      <TagList labels={[...origin, ...languages, ...lookingFor]} />
    </NoteSheet>
  );
}
