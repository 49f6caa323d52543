import { HOUR_MS, MINUTE_MS } from '@homefolk/contract/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import { Button, Chip, ChipGroup, SectionLabel, Sheet } from '../../ui';

const MINUTES_PER_HOUR = 60;
const DEFAULT_MINUTE_OF_DAY = 14 * MINUTES_PER_HOUR;
/** From 08:00, so that the night hours come last. */
const HOURS = Array.from({ length: 24 }, (_, index) => (index + 8) % 24);
const MINUTES = [0, 15, 30, 45];

interface TimeSheetProps {
  initialMinuteOfDay: number | undefined;
  onSelect: (minuteOfDay: number) => void;
}

export function TimeSheet({
  initialMinuteOfDay = DEFAULT_MINUTE_OF_DAY,
  onSelect,
}: TimeSheetProps) {
  const { t } = useTranslation('feed');
  const { formatInstant, formatNumber, formatTime } = useFormatters();
  const [hour, setHour] = useState(
    Math.floor(initialMinuteOfDay / MINUTES_PER_HOUR),
  );
  const [minute, setMinute] = useState(initialMinuteOfDay % MINUTES_PER_HOUR);
  const minuteOfDay = hour * MINUTES_PER_HOUR + minute;

  return (
    <Sheet
      title={t('meetupForm.time')}
      footer={
        <>
          <NumberChips
            label={t('meetupForm.minutes')}
            options={MINUTES}
            value={minute}
            formatOption={option =>
              formatNumber(option, { minimumIntegerDigits: 2 })
            }
            onChange={setMinute}
          />
          <Button
            label={t('meetupForm.startAt', {
              time: formatTime(minuteOfDay * MINUTE_MS, 'UTC'),
            })}
            onPress={() => onSelect(minuteOfDay)}
          />
        </>
      }
    >
      <NumberChips
        label={t('meetupForm.hour')}
        options={HOURS}
        value={hour}
        formatOption={option =>
          formatInstant(option * HOUR_MS, { hour: 'numeric', timeZone: 'UTC' })
        }
        onChange={setHour}
      />
    </Sheet>
  );
}

interface NumberChipsProps {
  label: string;
  options: number[];
  value: number;
  formatOption: (option: number) => string;
  onChange: (option: number) => void;
}

function NumberChips({
  label,
  options,
  value,
  formatOption,
  onChange,
}: NumberChipsProps) {
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ChipGroup role="radiogroup" label={label}>
        {options.map(option => (
          <View key={option} style={styles.cell}>
            <Chip
              role="radio"
              label={formatOption(option)}
              isSelected={option === value}
              onPress={() => onChange(option)}
            />
          </View>
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '22%' },
});
