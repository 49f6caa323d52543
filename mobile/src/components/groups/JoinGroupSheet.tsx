import type { OpenGroup } from '@homefolk/contract';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../queries';
import { NoteSheet, type NoteSheetCallbacks } from '../connections/NoteSheet';
import { useToast } from '../ui';
import { GroupRow } from './GroupRow';

interface JoinGroupSheetProps extends NoteSheetCallbacks {
  group: OpenGroup;
}

export function JoinGroupSheet({ group, ...callbacks }: JoinGroupSheetProps) {
  const { t } = useTranslation('groups');
  const api = useApi();
  const { showToast } = useToast();

  async function sendJoinRequest(note: string) {
    await api.request('POST /groups/:id/join-requests', {
      params: { id: group.id },
      body: { note },
    });
    showToast(t('join.sent'), { kind: 'success' });
  }

  return (
    <NoteSheet
      {...callbacks}
      targetId={group.id}
      title={t('join.action')}
      submitLabel={t('join.send')}
      sendNote={sendJoinRequest}
    >
      <GroupRow group={group} subtitle={t('join.explanation')} />
    </NoteSheet>
  );
}
