import { POST_TEXT_LIMITS } from '@homefolk/contract/rules/feed';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../queries';
import type { PostPayload } from '../../../queries/feed/outboxSenders';
import { isApiError } from '../../../services/apiError';
import type { MediaSource } from '../../media';
import {
  Button,
  ChipGroup,
  Header,
  Notice,
  Screen,
  SectionLabel,
  SegmentedControl,
  TextField,
  useToast,
} from '../../ui';
import { TopicChips } from '../TopicChips';
import { MediaField, type MediaFieldProps } from './MediaField';
import { MeetupFields } from './MeetupFields';
import {
  hasValidContent,
  POST_KINDS,
  toPayload,
  type PostDraft,
} from './postDraft';

interface PostFormProps<
  Media extends MediaSource,
> extends MediaFieldProps<Media> {
  draft: PostDraft;
  /** A published post is saved instead of posted, and cannot change its kind. */
  isPublished?: boolean;
  headerActions?: ReactNode;
  onChange: (draft: PostDraft) => void;
  onSubmit: (payload: PostPayload) => Promise<void>;
}

export function PostForm<Media extends MediaSource>({
  draft,
  isPublished,
  headerActions,
  onChange,
  onSubmit,
  ...mediaProps
}: PostFormProps<Media>) {
  const { t } = useTranslation(['feed', 'common', 'errors']);
  const { showToast, showError } = useToast();
  const { paused, privateBrowsing } = useMe();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function showSubmitError(error: unknown) {
    if (
      isApiError(error) &&
      error.body.fields?.['meetup.limit'] === 'below_guest_count'
    ) {
      showToast(t('meetupForm.limitBelowGuestCount'), { kind: 'error' });
    } else {
      showError(error);
    }
  }

  async function submitDraft() {
    setHasSubmitted(true);
    const payload = toPayload(draft, new Date());
    if (!payload) {
      showToast(t('errors:invalid_input'), { kind: 'error' });
      return;
    }
    setIsSubmitting(true);
    await onSubmit(payload).catch(showSubmitError);
    setIsSubmitting(false);
  }

  return (
    <Screen
      isScrollable
      header={
        <Header
          title={isPublished ? t('composer.editTitle') : t('composer.title')}
          backButton="close"
          actions={headerActions}
        />
      }
      footer={
        <Button
          label={isPublished ? t('common:save') : t('composer.publish')}
          isDisabled={!hasValidContent(draft, mediaProps.media.length)}
          isLoading={isSubmitting}
          onPress={submitDraft}
        />
      }
    >
      {!isPublished && (
        <SegmentedControl
          options={POST_KINDS.map(value => ({
            value,
            label: t(`kinds.${value}`),
          }))}
          value={draft.kind}
          onChange={kind => onChange({ ...draft, kind })}
        />
      )}
      {(paused || privateBrowsing) && (
        <Notice
          tone="gold"
          icon={EyeOff}
          message={t('composer.hiddenAudience')}
        />
      )}
      {draft.kind === 'meetup' && (
        <MeetupFields
          meetup={draft.meetup}
          hasSubmitted={hasSubmitted}
          onChange={changes =>
            onChange({ ...draft, meetup: { ...draft.meetup, ...changes } })
          }
        />
      )}
      <TextField
        label={t(`composer.textLabels.${draft.kind}`)}
        placeholder={t(`composer.placeholders.${draft.kind}`)}
        multiline
        value={draft.text}
        maxCharacters={POST_TEXT_LIMITS.max}
        onChangeText={text => onChange({ ...draft, text })}
      />
      <MediaField {...mediaProps} />
      <SectionLabel>{t('composer.topic')}</SectionLabel>
      <ChipGroup label={t('composer.topic')}>
        <TopicChips
          value={draft.topic}
          onChange={topic => onChange({ ...draft, topic })}
        />
      </ChipGroup>
    </Screen>
  );
}
