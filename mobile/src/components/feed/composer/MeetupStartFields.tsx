import { MINUTE_MS } from '@homefolk/contract/rules/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n';
import { SettingsCard, SettingsRow, Text, useSheets } from '../../ui';
import { toWallTime } from '@homefolk/contract/rules/wallTime';
import { DateSheet } from './DateSheet';
import { getStartInstant, type MeetupDraft } from './postDraft';
import { TimeSheet } from './TimeSheet';

interface MeetupStartFieldsProps {
  meetup: MeetupDraft;
  error: string | undefined;
  onChange: (changes: Partial<MeetupDraft>) => void;
}

export function MeetupStartFields({
  meetup,
  error,
  onChange,
}: MeetupStartFieldsProps) {
  const { t } = useTranslation('feed');
  const { formatInstant, formatTime } = useFormatters();
  const { showSheet } = useSheets();
  const { date, minuteOfDay, timeZone } = meetup;

  function formatStartDate() {
    return date === undefined
      ? t('meetupForm.choose')
      : formatInstant(date, {
          weekday: 'long',
          day: 'numeric',
          month: 'long',
          timeZone: 'UTC',
        });
  }

  function formatStartTime() {
    const start = getStartInstant(meetup);
    if (start) {
      return formatInstant(start, {
        hour: 'numeric',
        minute: '2-digit',
        timeZone,
        timeZoneName: 'long',
      });
    }
    return minuteOfDay === undefined
      ? t('meetupForm.choose')
      : formatTime(minuteOfDay * MINUTE_MS, 'UTC');
  }

  function chooseDate() {
    void showSheet(close => (
      <DateSheet
        selectedDate={date}
        minDate={toWallTime(new Date(), timeZone).date}
        onSelect={selectedDate => {
          onChange({ date: selectedDate });
          close();
        }}
      />
    ));
  }

  function chooseTime() {
    void showSheet(close => (
      <TimeSheet
        initialMinuteOfDay={minuteOfDay}
        onSelect={selectedMinute => {
          onChange({ minuteOfDay: selectedMinute });
          close();
        }}
      />
    ));
  }

  return (
    <>
      <SettingsCard>
        <SettingsRow
          icon={Calendar}
          title={t('meetupForm.date')}
          subtitle={formatStartDate()}
          onPress={chooseDate}
        />
        <SettingsRow
          icon={Clock}
          title={t('meetupForm.time')}
          subtitle={formatStartTime()}
          onPress={chooseTime}
        />
      </SettingsCard>
      {error ? (
        <Text variant="secondary" color="alert" role="alert">
          {error}
        </Text>
      ) : null}
    </>
  );
}
