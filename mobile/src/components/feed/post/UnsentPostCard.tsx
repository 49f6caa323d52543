import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import {
  postSender,
  type PostPayload,
} from '../../../queries/feed/outboxSenders';
import type { OutboxEntry } from '../../../state/outbox/outboxEntry';
import { MediaGrid } from '../../media';
import { Card, MemberRow, MemberText, ProgressBar } from '../../ui';
import { MeetupSummary } from '../meetup/MeetupSummary';
import { UnsentStatus } from '../UnsentStatus';
import { useOwnSummary } from '../useOwnSummary';
import { PREVIEW_LINE_COUNT } from './PostPreview';

export function UnsentPostCard({ entry }: { entry: OutboxEntry<PostPayload> }) {
  const { t } = useTranslation('media');
  const { formatRelativeTime } = useFormatters();
  const navigation = useAppNavigation();
  const author = useOwnSummary();
  const { payload, media } = entry;

  return (
    <Card role="article">
      <MemberRow
        member={author}
        subtitle={formatRelativeTime(entry.createdAt)}
        avatarSize={42}
      />
      {payload.meetup && <MeetupSummary meetup={payload.meetup} />}
      {payload.text !== '' && (
        <MemberText numberOfLines={PREVIEW_LINE_COUNT}>
          {payload.text}
        </MemberText>
      )}
      <MediaGrid items={media} />
      {entry.status === 'sending' && media.length > 0 && (
        <ProgressBar progress={entry.uploadProgress} label={t('uploading')} />
      )}
      <UnsentStatus
        sender={postSender}
        entry={entry}
        onEdit={() => navigation.navigate('EditUnsentPost', { entry })}
      />
    </Card>
  );
}
