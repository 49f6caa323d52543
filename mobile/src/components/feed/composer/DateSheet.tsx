import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../i18n';
import { radii, sizes, useTheme } from '../../../theme';
import { IconButton, Row, SelectionTouchable, Sheet, Text } from '../../ui';
import { addMonths, getMonth, listCalendarWeeks } from './calendarMonth';

const MONTH_FORMAT = {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
} as const;
const WEEKDAY_FORMAT = { weekday: 'short', timeZone: 'UTC' } as const;

/** Dates are YYYY-MM-DD. */
interface DateSheetProps {
  selectedDate: string | undefined;
  minDate: string;
  onSelect: (date: string) => void;
}

export function DateSheet({ selectedDate, minDate, onSelect }: DateSheetProps) {
  const { t } = useTranslation('feed');
  const { colors } = useTheme();
  const { formatInstant, formatNumber, formatCalendarDate } = useFormatters();
  const [month, setMonth] = useState(getMonth(selectedDate ?? minDate));
  const weeks = listCalendarWeeks(month);

  function renderDay(date: string) {
    if (getMonth(date) !== month) {
      return <View key={date} style={styles.day} />;
    }
    const isSelected = date === selectedDate;
    return (
      <SelectionTouchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatCalendarDate(date)}
        disabled={date < minDate}
        style={[
          styles.day,
          date === minDate && { backgroundColor: colors.brandWash },
          isSelected && { backgroundColor: colors.brand },
        ]}
        onPress={() => onSelect(date)}
      >
        <Text
          variant="bodyStrong"
          color={isSelected ? 'onBrand' : 'ink'}
          align="center"
        >
          {formatNumber(new Date(date).getUTCDate())}
        </Text>
      </SelectionTouchable>
    );
  }

  return (
    <Sheet title={t('meetupForm.date')}>
      <Row>
        <IconButton
          icon={ChevronLeft}
          label={t('meetupForm.previousMonth')}
          variant="tonal"
          isDisabled={month <= getMonth(minDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text
          variant="rowTitle"
          align="center"
          aria-live="polite"
          style={styles.fill}
        >
          {formatInstant(`${month}-01`, MONTH_FORMAT)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('meetupForm.nextMonth')}
          variant="tonal"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View
        role="radiogroup"
        aria-label={t('meetupForm.date')}
        style={styles.grid}
      >
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map(date => (
            <Text
              key={date}
              variant="caption"
              align="center"
              numberOfLines={1}
              style={styles.fill}
            >
              {formatInstant(date, WEEKDAY_FORMAT)}
            </Text>
          ))}
        </View>
        {weeks.map(dates => (
          <View key={dates[0]} style={styles.week}>
            {dates.map(renderDay)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Seven touch targets fit a 320-point screen only by reaching into the gutters.
  grid: { marginHorizontal: -18 },
  week: { flexDirection: 'row' },
  day: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
  },
});
