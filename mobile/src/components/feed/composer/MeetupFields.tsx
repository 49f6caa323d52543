import {
  MEETUP_GUEST_LIMITS,
  MEETUP_PLACE_LIMITS,
  MEETUP_TITLE_LIMITS,
} from '@homefolk/contract/rules/feed';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { SettingsCard, SwitchRow, TextField } from '../../ui';
import { MeetupStartFields } from './MeetupStartFields';
import {
  validateMeetup,
  type MeetupDraft,
  type MeetupErrors,
} from './postDraft';

interface MeetupFieldsProps {
  meetup: MeetupDraft;
  /** Errors show only after the member has tried to submit. */
  hasSubmitted: boolean;
  onChange: (changes: Partial<MeetupDraft>) => void;
}

export function MeetupFields({
  meetup,
  hasSubmitted,
  onChange,
}: MeetupFieldsProps) {
  const { t } = useTranslation('feed');
  const errors = hasSubmitted ? validateMeetup(meetup, new Date()) : undefined;

  function getErrorText(field: keyof MeetupErrors) {
    const cause = errors?.[field];
    return cause
      ? t(`meetupForm.errors.${cause}`, MEETUP_GUEST_LIMITS)
      : undefined;
  }

  return (
    <>
      <TextField
        label={t('meetupForm.title')}
        value={meetup.title}
        maxCharacters={MEETUP_TITLE_LIMITS.max}
        error={getErrorText('title')}
        onChangeText={title => onChange({ title })}
      />
      <MeetupStartFields
        meetup={meetup}
        error={getErrorText('startsAt')}
        onChange={onChange}
      />
      <TextField
        label={t('meetupForm.place')}
        hint={t('meetup.placeHidden')}
        value={meetup.place}
        maxCharacters={MEETUP_PLACE_LIMITS.max}
        error={getErrorText('place')}
        onChangeText={place => onChange({ place })}
      />
      <TextField
        label={t('meetupForm.limit')}
        inputMode="numeric"
        value={meetup.limit}
        error={getErrorText('limit')}
        onChangeText={limit => onChange({ limit })}
      />
      <SettingsCard>
        <SwitchRow
          icon={UserCheck}
          title={t('meetupForm.approveGuests')}
          subtitle={
            meetup.approveGuests
              ? t('meetupForm.approvalOn')
              : t('meetupForm.approvalOff')
          }
          isOn={meetup.approveGuests}
          onChange={approveGuests => onChange({ approveGuests })}
        />
      </SettingsCard>
    </>
  );
}
