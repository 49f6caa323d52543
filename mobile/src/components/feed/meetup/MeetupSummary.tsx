import type { Meetup } from '@homefolk/contract';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device';
import { useFormatters } from '../../../i18n';
import { radii, spacing, useTheme } from '../../../theme';
import { MemberText, Row, Text } from '../../ui';

interface MeetupSummaryProps {
  meetup: Pick<Meetup, 'title' | 'startsAt' | 'timeZone'>;
}

/** The title and the start, in the meetup's time zone. The zone is named if the phone's clock differs. */
export function MeetupSummary({ meetup }: MeetupSummaryProps) {
  const { title, startsAt, timeZone } = meetup;
  const { colors } = useTheme();
  const { info } = useDevice();
  const { formatInstant, formatDateTime } = useFormatters();
  const isLocalTime =
    formatDateTime(startsAt, timeZone) ===
    formatDateTime(startsAt, info.getTimeZone());
  const month = formatInstant(startsAt, { month: 'short', timeZone });
  const day = formatInstant(startsAt, { day: 'numeric', timeZone });
  const weekdayAndTime = formatInstant(startsAt, {
    weekday: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
    timeZoneName: isLocalTime ? undefined : 'short',
  });

  return (
    <Row gap="md">
      <View style={[styles.dateTile, { backgroundColor: colors.brandWash }]}>
        <Text variant="badge" color="brand" align="center">
          {month}
        </Text>
        <Text variant="heading" color="brand" align="center">
          {day}
        </Text>
      </View>
      <View style={styles.text}>
        <MemberText variant="heading" align="start">
          {title}
        </MemberText>
        <Text variant="secondaryStrong" color="brand">
          {weekdayAndTime}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  dateTile: { minWidth: 56, padding: spacing.sm, borderRadius: radii.field },
  text: { flex: 1, gap: spacing.xxs },
});
